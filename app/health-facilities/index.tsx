import type { ReactElement } from 'react';
import { DirectoryScreen } from '@/components/directory/DirectoryScreen';
import { FacilityRow } from '@/components/health-directory/FacilityRow';
import { useFacilitySearch } from '@/hooks/health-directory/use-health-searches';
import { useLocale } from '@/hooks/use-locale';

export default function FacilitiesScreen(): ReactElement {
  const { t } = useLocale();
  const search = useFacilitySearch();
  return (
    <DirectoryScreen
      title={t('healthDirectory.facilities')}
      searchLabel={t('healthDirectory.search')}
      search={search}
      renderRow={(facility) => <FacilityRow facility={facility} />}
    />
  );
}
