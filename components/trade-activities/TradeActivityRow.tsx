import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';
import { joinDetails } from '@/utils/characters';

type TradeActivity = Schema<'TradeActivity'>;

const LICENCE_TYPE_ICONS: Record<TradeActivity['licenceType'], IconName> = {
  commercial: 'storefront',
  professional: 'work-outline',
  industrial: 'factory',
  tourism: 'luggage',
};

interface TradeActivityRowProps extends Pick<ListRowProps, 'onPress' | 'control'> {
  activity: TradeActivity;
}

export function TradeActivityRow({ activity, ...rowProps }: TradeActivityRowProps): ReactElement {
  const { t, language } = useLocale();
  const { code, name, licenceType } = activity;
  return (
    <ListRow
      {...rowProps}
      icon={LICENCE_TYPE_ICONS[licenceType]}
      title={name[language]}
      subtitle={joinDetails(t(`tradeActivities.licenceTypes.${licenceType}`), code)}
    />
  );
}
