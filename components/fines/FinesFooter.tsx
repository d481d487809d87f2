import type { ReactElement } from 'react';
import { CheckoutButton } from '@/components/payments/CheckoutButton';
import { LookupButton } from '@/components/ui/LookupButton';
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

  if (lookup.query?.data?.items.some((fine) => fine.status === 'open')) {
    const items = selectedFines.map(createFineCheckoutItem);
    const payLabel = t('fines.pay', { count: items.length, totalFils: sumAmountsFils(items) });
    return <CheckoutButton items={items} label={items.length > 0 ? payLabel : t('fines.select')} />;
  }
  return <LookupButton lookup={lookup} label={t('fines.search')} />;
}
