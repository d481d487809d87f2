import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { formatBuildingCode, formatStreetAddress } from '@/utils/addresses';

export function AddressDetails({ address }: { address: Schema<'Address'> }): ReactElement {
  const { t, language } = useLocale();
  return (
    <RowGroup>
      <ListRow
        icon="apartment"
        title={address.name[language]}
        subtitle={formatStreetAddress(address, language)}
      />
      <DetailRow
        isReference
        label={t('addresses.buildingCode')}
        value={formatBuildingCode(address.buildingCode)}
      />
    </RowGroup>
  );
}
