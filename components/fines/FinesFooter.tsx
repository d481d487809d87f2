import type { ReactElement } from 'react';
import { CheckoutButton } from '@/components/payments/CheckoutButton';
import { Button } from '@/components/ui/Button';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocale } from '@/hooks/use-locale';
import type { Lookup } from '@/hooks/use-lookup';
import type { Schema } from '@/types/api';
import { sumAmountsFils } from '@/utils/checkout-items';
import { createFineCheckoutItem } from '@/utils/fines';

interface FinesFooterProps {
  lookup: Lookup<Schema<'FineList'>>;
  selectedFines: Schema<'Fine'>[];
}

/** Searches until there are open fines on screen, and then pays the selected ones. */
export function FinesFooter({ lookup, selectedFines }: FinesFooterProps): ReactElement {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { query, text, submitNumber } = lookup;

  if (query?.data?.items.some((fine) => fine.status === 'open')) {
    const items = selectedFines.map(createFineCheckoutItem);
    const payLabel = t('fines.pay', { count: items.length, totalFils: sumAmountsFils(items) });
    return <CheckoutButton items={items} label={items.length > 0 ? payLabel : t('fines.select')} />;
  }
  return (
    <>
      {!isOnline && <OfflineNotice />}
      <Button
        icon="search"
        label={t('fines.search')}
        onPress={() => submitNumber(text)}
        isPending={query?.isFetching}
        isDisabled={!isOnline}
      />
    </>
  );
}
