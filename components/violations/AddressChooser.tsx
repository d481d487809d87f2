import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AddressRows } from '@/components/addresses/AddressRows';
import { AddressSearchView } from '@/components/addresses/AddressSearchView';
import { SearchField } from '@/components/ui/SearchField';
import { useAddressSearch } from '@/hooks/addresses/use-address-search';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';

const MAX_RESULT_COUNT = 5;

export function AddressChooser({
  onSelect,
}: {
  onSelect: (address: Schema<'Address'>) => void;
}): ReactElement {
  const { t } = useLocale();
  const [text, setText] = useState('');
  const addressesQuery = useAddressSearch(text);

  function selectAddress(address: Schema<'Address'>): void {
    Keyboard.dismiss();
    setText('');
    onSelect(address);
  }

  return (
    <>
      <SearchField label={t('violations.searchAddress')} value={text} onChangeText={setText} />
      {text.trim() !== '' && (
        <AddressSearchView query={addressesQuery}>
          {(addresses) => (
            <AddressRows
              addresses={addresses.slice(0, MAX_RESULT_COUNT)}
              onSelect={selectAddress}
            />
          )}
        </AddressSearchView>
      )}
    </>
  );
}
