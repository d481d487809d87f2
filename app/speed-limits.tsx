import { useState, type ReactElement } from 'react';
import { CurrentStreet } from '@/components/roads/CurrentStreet';
import { StreetRow } from '@/components/roads/StreetRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import { useStreets } from '@/hooks/roads/use-streets';
import { useLocale } from '@/hooks/use-locale';

export default function SpeedLimitsScreen(): ReactElement {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const streetsQuery = useStreets(searchText);
  const emptyState = (
    <StateMessage
      icon="search-off"
      title={t('roads.noStreetsTitle')}
      message={t('roads.noStreetsMessage')}
    />
  );

  return (
    <Screen title={t('roads.speedLimits')} isScrollable={false}>
      <SearchField label={t('roads.search')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={streetsQuery} emptyState={emptyState}>
        {({ items }) => (
          <RowList
            items={items}
            query={streetsQuery}
            getKey={({ id }) => id}
            getSectionTitle={() => t('roads.streets')}
            renderRow={(street) => <StreetRow street={street} />}
            header={searchText === '' ? <CurrentStreet /> : null}
          />
        )}
      </QueryView>
    </Screen>
  );
}
