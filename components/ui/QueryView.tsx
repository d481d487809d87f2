import type { ReactElement, ReactNode } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocale } from '@/hooks/use-locale';
import { getErrorCode, getErrorMessage } from '@/services/api-error';
import type { QueryState } from '@/types/query-state';
import { LoadingRows } from './LoadingRows';
import { Notice } from './Notice';
import { StateMessage } from './StateMessage';

/** Says why the data on screen may be out of date, and since when. */
export function StaleDataNotice({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t, formatRecentTime } = useLocale();
  const isOnline = useIsOnline();
  if (isOnline && !query.error) {
    return null;
  }

  const isUnavailable = getErrorCode(query.error) === 'agency_unavailable';
  const errorReason = isUnavailable ? t('states.unavailable') : t('states.notRefreshed');
  const reason = isOnline ? errorReason : t('states.offline');
  const time = formatRecentTime(query.dataUpdatedAt);
  return (
    <Notice
      tone="warning"
      icon={isOnline ? 'cloud-off' : 'wifi-off'}
      message={query.data === undefined ? reason : t('states.lastUpdated', { reason, time })}
      button={isOnline ? { label: t('common.retry'), onPress: query.refetch } : undefined}
    />
  );
}

/** The state of a query that has no data yet: offline, loading, unavailable or failed. */
function MissingDataView({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <StateMessage
        icon="wifi-off"
        tone="warning"
        title={t('states.offline')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (!query.error) {
    return <LoadingRows />;
  }

  const isUnavailable = getErrorCode(query.error) === 'agency_unavailable';
  return (
    <StateMessage
      icon={isUnavailable ? 'cloud-off' : 'error-outline'}
      tone={isUnavailable ? 'warning' : 'danger'}
      title={isUnavailable ? t('states.unavailable') : t('states.failed')}
      message={isUnavailable ? t('states.unavailableMessage') : getErrorMessage(query.error, t)}
      button={{
        label: t('common.retry'),
        variant: 'secondary',
        icon: 'refresh',
        onPress: query.refetch,
      }}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Shown instead of the children when the data is a list whose `items` is empty. */
  emptyState?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders any query's loading, empty, error, unavailable and offline states around its data. */
export function QueryView<Data extends object>({
  query,
  emptyState,
  children: renderData,
}: QueryViewProps<Data>): ReactElement {
  const { data } = query;
  if (data === undefined) {
    return <MissingDataView query={query} />;
  }
  const isEmpty = 'items' in data && Array.isArray(data.items) && data.items.length === 0;
  return (
    <>
      <StaleDataNotice query={query} />
      {isEmpty && emptyState ? emptyState : renderData(data)}
    </>
  );
}
