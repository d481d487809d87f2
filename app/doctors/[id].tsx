import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DirectoryEntryScreen } from '@/components/directory/DirectoryEntryScreen';
import { DoctorDetails } from '@/components/health-directory/DoctorDetails';
import { useDoctor } from '@/hooks/health-directory/use-health-entries';
import { useLocale } from '@/hooks/use-locale';

export default function DoctorScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const doctorQuery = useDoctor(id);
  return (
    <DirectoryEntryScreen
      title={t('healthDirectory.doctor')}
      query={doctorQuery}
      site={doctorQuery.data?.facility}
    >
      {(doctor) => <DoctorDetails doctor={doctor} />}
    </DirectoryEntryScreen>
  );
}
