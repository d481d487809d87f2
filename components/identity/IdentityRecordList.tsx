import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { useUser } from '@/hooks/home/use-home';
import { IdentityGuard } from './IdentityGuard';

interface IdentityRecordListProps<Item> {
  query: UseQueryResult<{ items: Item[] }, unknown>;
  emptyState: ReactElement;
  renderCard: (item: Item) => ReactElement;
}

/** The user's own records at an agency. Every other state is the list's header, so it scrolls too. */
export function IdentityRecordList<Item extends { id: string }>({
  query,
  emptyState,
  renderCard,
}: IdentityRecordListProps<Item>): ReactElement {
  const isVerified = useUser()?.isIdentityVerified;
  return (
    <RowList
      hasSeparateCards
      items={isVerified && query.data ? query.data.items : []}
      getKey={(item) => item.id}
      renderRow={renderCard}
      query={query}
      header={
        <IdentityGuard>
          <QueryView query={query} emptyState={emptyState}>
            {() => null}
          </QueryView>
        </IdentityGuard>
      }
    />
  );
}
