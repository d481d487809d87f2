import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { useAddressSearch } from '@/hooks/addresses/use-address-search';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';

const MAX_RESULT_COUNT = 5;

export function AddressSearch({
  onSelect,
}: {
  onSelect: (address: Schema<'Address'>) => void;
}): ReactElement {
  const { t, language } = useLocale();
  const [text, setText] = useState('');
  const addressesQuery = useAddressSearch(text);

  function renderAddress(address: Schema<'Address'>): ReactElement {
    return (
      <ListRow
        key={address.buildingCode}
        icon="place"
        title={address.name[language]}
        subtitle={joinDetails(address.street[language], address.area[language])}
        onPress={() => {
          Keyboard.dismiss();
          setText('');
          onSelect(address);
        }}
      />
    );
  }

  return (
    <>
      <SearchField label={t('violations.searchAddress')} value={text} onChangeText={setText} />
      {text.trim() !== '' && (
        <QueryView
          query={addressesQuery}
          emptyState={<Notice message={t('violations.noAddress')} />}
        >
          {({ items }) => (
            <RowGroup>{items.slice(0, MAX_RESULT_COUNT).map(renderAddress)}</RowGroup>
          )}
        </QueryView>
      )}
    </>
  );
}
