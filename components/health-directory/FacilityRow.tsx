import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { FACILITY_ICONS } from '@/constants/health-directory';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';

interface FacilityRowProps {
  facility: Schema<'Doctor'>['facility'] & { open24h?: boolean };
}

export function FacilityRow({ facility }: FacilityRowProps): ReactElement {
  const { t, language } = useLocale();
  const { id, name, facilityType, area, open24h } = facility;
  return (
    <ListRow
      icon={FACILITY_ICONS[facilityType]}
      title={name[language]}
      subtitle={joinDetails(
        t(`healthDirectory.facilityTypes.${facilityType}`),
        area.name[language],
      )}
      trailing={open24h && <Badge tone="success" label={t('healthDirectory.open24h')} />}
      onPress={() => router.navigate({ pathname: '/health-facilities/[id]', params: { id } })}
    />
  );
}
