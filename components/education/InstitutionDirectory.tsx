import type { ReactElement } from 'react';
import { DirectoryScreen } from '@/components/directory/DirectoryScreen';
import { useInstitutionSearch } from '@/hooks/education/use-institution-search';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { InstitutionRow } from './InstitutionRow';

export function InstitutionDirectory({
  institutionType,
}: {
  institutionType: Schema<'InstitutionType'>;
}): ReactElement {
  const { t } = useLocale();
  const search = useInstitutionSearch(institutionType);
  return (
    <DirectoryScreen
      title={t(`education.titles.${institutionType}`)}
      searchLabel={t('education.search')}
      search={search}
      renderRow={(institution) => <InstitutionRow institution={institution} />}
    />
  );
}
