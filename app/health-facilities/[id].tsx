import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DirectoryEntryScreen } from '@/components/directory/DirectoryEntryScreen';
import { FacilityDetails } from '@/components/health-directory/FacilityDetails';
import { useFacility } from '@/hooks/health-directory/use-health-entries';
import { useLocale } from '@/hooks/use-locale';

export default function FacilityScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const facilityQuery = useFacility(id);
  return (
    <DirectoryEntryScreen
      title={t('healthDirectory.facility')}
      query={facilityQuery}
      site={facilityQuery.data}
    >
      {(facility) => <FacilityDetails facility={facility} />}
    </DirectoryEntryScreen>
  );
}
