import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DirectoryEntryScreen } from '@/components/directory/DirectoryEntryScreen';
import { InstitutionDetails } from '@/components/education/InstitutionDetails';
import { useInstitution } from '@/hooks/education/use-institution';
import { useLocale } from '@/hooks/use-locale';

export default function InstitutionScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const institutionQuery = useInstitution(id);
  return (
    <DirectoryEntryScreen
      title={t('education.details')}
      query={institutionQuery}
      site={institutionQuery.data}
    >
      {(institution) => <InstitutionDetails institution={institution} />}
    </DirectoryEntryScreen>
  );
}
