import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';

export function DoctorRow({ doctor }: { doctor: Schema<'Doctor'> }): ReactElement {
  const { t, language } = useLocale();
  const { id, name, specialty, experienceYears, facility } = doctor;
  const duration = t('healthDirectory.years', { count: experienceYears });
  const subtitleLines = [
    joinDetails(specialty.name[language], t('healthDirectory.practisingFor', { duration })),
    joinDetails(facility.name[language], facility.area.name[language]),
  ];
  return (
    <ListRow
      icon="person"
      title={name[language]}
      subtitle={subtitleLines.join('\n')}
      onPress={() => router.navigate({ pathname: '/doctors/[id]', params: { id } })}
    />
  );
}
