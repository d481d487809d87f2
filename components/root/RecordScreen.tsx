import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { LoadingRows } from '@/components/ui/LoadingRows';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { getErrorCode } from '@/services/api-error';
import type { ErrorCode } from '@/types/api';
import { NotFoundScreen } from './NotFoundScreen';

const UNKNOWN_ID_ERROR_CODES: ErrorCode[] = ['not_found', 'validation_failed'];

interface RecordScreenProps<Item> {
  title: string;
  /** Reads the record itself, or a list that holds it. */
  query: UseQueryResult<object, unknown>;
  record: Item | undefined;
  headerTrailing?: ReactNode;
  footer?: ReactNode;
  children: (record: Item) => ReactNode;
}

/** The screen of one record. A deep link can hold any id, so the record may not exist. */
export function RecordScreen<Item>({
  query,
  record,
  children: renderRecord,
  ...screenProps
}: RecordScreenProps<Item>): ReactElement {
  // A cached list lacks a record that was added elsewhere until its refetch ends.
  const isMissingFromList = query.data && !record && !query.isFetching;
  if (isMissingFromList || UNKNOWN_ID_ERROR_CODES.includes(getErrorCode(query.error))) {
    return <NotFoundScreen />;
  }
  return (
    <Screen {...screenProps} onRefresh={query.refetch}>
      <QueryView query={query}>{() => (record ? renderRecord(record) : <LoadingRows />)}</QueryView>
    </Screen>
  );
}
