import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { StateMessage } from '@/components/ui/StateMessage';
import type { FineSearch } from '@/hooks/fines/use-fine-search';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

/** Says what a search found, unless the list of open fines already does. */
export function FineSearchStatus({ search }: { search: FineSearch }): ReactElement {
  const { t } = useLocale();
  const { query } = search.lookup;

  function renderResult({ isRegistered, items }: Schema<'FineList'>): ReactNode {
    if (!isRegistered) {
      return (
        <StateMessage
          icon="search-off"
          title={t(`fines.notFound.${search.mode}.title`)}
          message={t(`fines.notFound.${search.mode}.message`)}
        />
      );
    }
    return (
      items.every((fine) => fine.status === 'paid') && (
        <StateMessage
          icon="verified"
          tone="success"
          title={t('fines.noFinesTitle')}
          message={t('fines.noFinesMessage')}
        />
      )
    );
  }

  if (!query) {
    return (
      <StateMessage
        icon="receipt-long"
        title={t('fines.introductionTitle')}
        message={t('fines.introduction')}
      />
    );
  }
  return <QueryView query={query}>{renderResult}</QueryView>;
}
