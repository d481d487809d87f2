import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/hooks/use-locale';
import { getErrorCode, getErrorMessage } from '@/services/api-error';
import type { Schema } from '@/types/api';

interface AddressSearchViewProps {
  query: UseQueryResult<{ items: Schema<'Address'>[] }, unknown>;
  children: (addresses: Schema<'Address'>[]) => ReactNode;
}

/** Renders the states of `useAddressSearch`. A refused code gets its cause, and no Retry. */
export function AddressSearchView({
  query,
  children: renderAddresses,
}: AddressSearchViewProps): ReactElement {
  const { t } = useLocale();
  const errorCode = getErrorCode(query.error);
  if (errorCode === 'building_code_invalid' || errorCode === 'building_code_not_found') {
    return <Notice tone="warning" message={getErrorMessage(query.error, t)} />;
  }
  const emptyState = (
    <StateMessage
      icon="search-off"
      title={t('addresses.emptyTitle')}
      message={t('addresses.emptyMessage')}
    />
  );
  return (
    <QueryView query={query} emptyState={emptyState}>
      {({ items }) => renderAddresses(items)}
    </QueryView>
  );
}
