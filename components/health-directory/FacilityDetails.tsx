import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FACILITY_ICONS } from '@/constants/health-directory';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

export function FacilityDetails({
  facility,
}: {
  facility: Schema<'HealthFacility'>;
}): ReactElement {
  const { t, language } = useLocale();
  return (
    <>
      <HighlightCard
        icon={FACILITY_ICONS[facility.facilityType]}
        label={t(`healthDirectory.facilityTypes.${facility.facilityType}`)}
        value={facility.name[language]}
        detail={facility.openingHours[language]}
      />
      <SectionTitle title={t('healthDirectory.specialties')} />
      <Card className="flex-row flex-wrap gap-2 p-3.5">
        {facility.specialties.map(({ id, name }) => (
          <Badge key={id} tone="primary" label={name[language]} />
        ))}
      </Card>
    </>
  );
}
