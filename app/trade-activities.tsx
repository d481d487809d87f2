import { useState, type ReactElement } from 'react';
import { TradeActivityResults } from '@/components/trade-activities/TradeActivityResults';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useLocale } from '@/hooks/use-locale';

export default function TradeActivitiesScreen(): ReactElement {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen title={t('tradeActivities.title')} isScrollable={false}>
      <SearchField
        label={t('tradeActivities.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <TradeActivityResults searchText={searchText} />
    </Screen>
  );
}
