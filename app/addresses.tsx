import type { ReactElement } from 'react';
import { AddressDetails } from '@/components/addresses/AddressDetails';
import { AddressMap } from '@/components/addresses/AddressMap';
import { AddressRows } from '@/components/addresses/AddressRows';
import { AddressSearchView } from '@/components/addresses/AddressSearchView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAddressLookup } from '@/hooks/addresses/use-address-lookup';
import { useExternalApps } from '@/hooks/use-external-apps';
import { useLocale } from '@/hooks/use-locale';

export default function AddressesScreen(): ReactElement {
  const { t } = useLocale();
  const { openDirections } = useExternalApps();
  const { text, changeText, query, address, selectAddress } = useAddressLookup();

  const routeButton = address && (
    <Button icon="directions" label={t('common.route')} onPress={() => openDirections(address)} />
  );
  return (
    <Screen title={t('addresses.title')} footer={routeButton}>
      <SearchField label={t('addresses.search')} value={text} onChangeText={changeText} />
      {text.trim() === '' ? (
        <StateMessage
          icon="pin-drop"
          title={t('addresses.introductionTitle')}
          message={t('addresses.introduction')}
        />
      ) : (
        <AddressSearchView query={query}>
          {(addresses) => (
            <>
              <AddressMap addresses={address ? [address] : addresses} onSelect={selectAddress} />
              {address ? (
                <AddressDetails address={address} />
              ) : (
                <AddressRows addresses={addresses} onSelect={selectAddress} />
              )}
              {address && addresses.length > 1 && (
                <Button
                  variant="link"
                  label={t('addresses.showAll')}
                  onPress={() => selectAddress(null)}
                />
              )}
            </>
          )}
        </AddressSearchView>
      )}
    </Screen>
  );
}
