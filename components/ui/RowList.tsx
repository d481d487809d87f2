import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { ScrollArea } from './ScrollArea';
import { SectionTitle } from './SectionTitle';

type Pagination = Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetching' | 'isFetchingNextPage'>;

interface ListQuery extends Partial<Pagination> {
  refetch: () => Promise<unknown>;
  fetchNextPage?: () => Promise<unknown>;
}

interface RowListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Gives the list pull to refresh and, for a paginated query, loading at its end. */
  query?: ListQuery;
  /** Consecutive items with one title form a section. */
  getSectionTitle?: (item: Item) => string;
  /** Pass true when each row draws its own card. */
  hasSeparateCards?: boolean;
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

/** A virtualized list that looks like a RowGroup. Put it in a Screen that is not scrollable. */
export function RowList<Item>({
  items,
  getKey,
  renderRow,
  query,
  getSectionTitle,
  hasSeparateCards,
  header,
  footer,
}: RowListProps<Item>): ReactElement {
  const { tw, colors } = useTheme();

  function getSectionTitleAt(index: number): string | undefined {
    const item = items[index];
    return item === undefined ? undefined : (getSectionTitle?.(item) ?? '');
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = getSectionTitleAt(index);
    const isFirst = sectionTitle !== getSectionTitleAt(index - 1);
    const isLast = sectionTitle !== getSectionTitleAt(index + 1);
    const groupedClassNames = [
      'overflow-hidden border border-border bg-surface',
      isFirst ? 'rounded-t-card' : 'border-t-0',
      isLast && 'mb-3 rounded-b-card',
    ];
    return (
      <View style={tw('gap-3')}>
        {isFirst && sectionTitle ? <SectionTitle title={sectionTitle} /> : null}
        <View style={tw(hasSeparateCards ? 'mb-3' : groupedClassNames)}>{renderRow(item)}</View>
      </View>
    );
  }

  function loadNextPage(): void {
    if (query?.hasNextPage && !query.isFetching) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <ScrollArea onRefresh={query?.refetch}>
      {(scrollProps) => (
        <FlatList
          {...scrollProps}
          data={items}
          keyExtractor={getKey}
          renderItem={renderItem}
          onEndReached={loadNextPage}
          ListHeaderComponent={header && <View style={tw('gap-3 pb-3')}>{header}</View>}
          ListFooterComponent={
            query?.isFetchingNextPage ? <ActivityIndicator color={colors.link} /> : footer
          }
        />
      )}
    </ScrollArea>
  );
}
