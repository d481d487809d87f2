import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

interface TradeActivitySheetProps extends Omit<SheetProps, 'title'> {
  activity: Schema<'TradeActivity'>;
}

export function TradeActivitySheet({
  activity,
  isOpen,
  onClose,
}: TradeActivitySheetProps): ReactElement {
  const { t, language } = useLocale();

  function openTradeNameForm(): void {
    onClose();
    router.navigate({ pathname: '/trade-names/new', params: { activityCode: activity.code } });
  }

  return (
    <Sheet title={activity.name[language]} isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        <DetailRow isReference label={t('tradeActivities.code')} value={activity.code} />
        <DetailRow label={t('tradeActivities.sector')} value={activity.sector[language]} />
        <DetailRow
          label={t('tradeActivities.licenceType')}
          value={t(`tradeActivities.licenceTypes.${activity.licenceType}`)}
        />
      </RowGroup>
      <Button label={t('tradeNames.reserve')} onPress={openTradeNameForm} />
    </Sheet>
  );
}
