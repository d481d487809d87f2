import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';
import { FacilityRow } from './FacilityRow';

export function DoctorDetails({ doctor }: { doctor: Schema<'Doctor'> }): ReactElement {
  const { t, language } = useLocale();
  return (
    <>
      <HighlightCard
        icon="person"
        label={doctor.specialty.name[language]}
        value={doctor.name[language]}
      />
      <RowGroup>
        <DetailRow
          label={t('healthDirectory.experience')}
          value={t('healthDirectory.years', { count: doctor.experienceYears })}
        />
        <DetailRow
          label={t('healthDirectory.languages')}
          value={joinDetails(...doctor.spokenLanguages.map((name) => name[language]))}
        />
        <FacilityRow facility={doctor.facility} />
      </RowGroup>
    </>
  );
}
