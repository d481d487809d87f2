import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Schema } from '@/types/api';
import { useAddressSearch } from './use-address-search';

interface AddressLookup {
  text: string;
  changeText: (text: string) => void;
  query: ReturnType<typeof useAddressSearch>;
  /** The chosen result, or the only one. */
  address: Schema<'Address'> | null;
  /** Null returns to the list of results. */
  selectAddress: (address: Schema<'Address'> | null) => void;
}

export function useAddressLookup(): AddressLookup {
  const [text, setText] = useState('');
  const [selectedAddress, setSelectedAddress] = useState<Schema<'Address'> | null>(null);
  const query = useAddressSearch(text);
  const onlyAddress = query.data?.items.length === 1 ? query.data.items[0] : undefined;
  return {
    text,
    query,
    address: selectedAddress ?? onlyAddress ?? null,
    changeText: (newText) => {
      setText(newText);
      setSelectedAddress(null);
    },
    selectAddress: (address) => {
      Keyboard.dismiss();
      setSelectedAddress(address);
    },
  };
}
