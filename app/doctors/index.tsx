import type { ReactElement } from 'react';
import { DirectoryScreen } from '@/components/directory/DirectoryScreen';
import { DoctorRow } from '@/components/health-directory/DoctorRow';
import { useDoctorSearch } from '@/hooks/health-directory/use-health-searches';
import { useLocale } from '@/hooks/use-locale';

export default function DoctorsScreen(): ReactElement {
  const { t } = useLocale();
  const search = useDoctorSearch();
  return (
    <DirectoryScreen
      title={t('healthDirectory.doctors')}
      searchLabel={t('healthDirectory.search')}
      search={search}
      renderRow={(doctor) => <DoctorRow doctor={doctor} />}
    />
  );
}
