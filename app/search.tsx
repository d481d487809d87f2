import { useState, type ReactElement } from 'react';
import { ServiceSearchResults } from '@/components/catalog/ServiceSearchResults';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useLocale } from '@/hooks/use-locale';

export default function SearchScreen(): ReactElement {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  return (
    <Screen title={t('common.search')}>
      <SearchField
        autoFocus
        label={t('catalog.searchServices')}
        value={query}
        onChangeText={setQuery}
      />
      <ServiceSearchResults query={query.trim()} />
    </Screen>
  );
}
