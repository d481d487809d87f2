import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import type { DirectorySearch } from '@/hooks/directory/use-directory-search';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { ActiveFilterChips } from './ActiveFilterChips';
import { FilterButton } from './FilterButton';
import { ResultsHeader } from './ResultsHeader';

interface DirectoryScreenProps<Entry> {
  title: string;
  searchLabel: string;
  search: DirectorySearch<Entry>;
  renderRow: (entry: Entry) => ReactElement;
}

export function DirectoryScreen<Entry extends { id: string }>({
  title,
  searchLabel,
  search: { searchText, setSearchText, filters, sort, resultsQuery },
  renderRow,
}: DirectoryScreenProps<Entry>): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const resultCount = resultsQuery.data?.totalCount;

  function clearFilters(): void {
    filters.forEach((filter) => filter.onChange(''));
  }

  function clearSearchAndFilters(): void {
    setSearchText('');
    clearFilters();
  }

  const emptyState = (
    <StateMessage
      icon="search-off"
      title={t('directory.emptyTitle')}
      message={t('directory.emptyMessage')}
      button={{
        variant: 'secondary',
        label: t('directory.showAll'),
        onPress: clearSearchAndFilters,
      }}
    />
  );

  return (
    <Screen title={title} isScrollable={false}>
      <View style={tw('gap-2', !isNarrow && 'flex-row')}>
        <View style={tw(!isNarrow && 'flex-1')}>
          <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
        </View>
        <FilterButton filters={filters} resultCount={resultCount} onClear={clearFilters} />
      </View>
      <RowList
        items={resultsQuery.data?.items ?? []}
        getKey={(entry) => entry.id}
        renderRow={renderRow}
        query={resultsQuery}
        header={
          <>
            <ActiveFilterChips filters={filters} />
            <ResultsHeader resultCount={resultCount} sort={sort} />
            <QueryView query={resultsQuery} emptyState={emptyState}>
              {() => null}
            </QueryView>
          </>
        }
      />
    </Screen>
  );
}
