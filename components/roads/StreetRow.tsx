import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { SpeedLimitSign } from './SpeedLimitSign';

export function StreetRow({ street }: { street: Schema<'Street'> }): ReactElement {
  const { language } = useLocale();
  return (
    <ListRow
      leading={<SpeedLimitSign speedLimitKph={street.speedLimitKph} diameter={52} />}
      title={street.name[language]}
      subtitle={street.area[language]}
    />
  );
}
