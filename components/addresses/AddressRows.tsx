import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { formatStreetAddress } from '@/utils/addresses';

export interface AddressListProps {
  addresses: Schema<'Address'>[];
  onSelect: (address: Schema<'Address'>) => void;
}

export function AddressRows({ addresses, onSelect }: AddressListProps): ReactElement {
  const { language } = useLocale();
  return (
    <RowGroup>
      {addresses.map((address) => (
        <ListRow
          key={address.buildingCode}
          icon="apartment"
          title={address.name[language]}
          subtitle={formatStreetAddress(address, language)}
          onPress={() => onSelect(address)}
        />
      ))}
    </RowGroup>
  );
}
