import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Checkout } from '@/components/payments/Checkout';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocale } from '@/hooks/use-locale';
import { checkoutStore } from '@/stores/checkout-store';

export default function PaymentScreen(): ReactElement {
  const { t } = useLocale();
  const paymentId = useStore(checkoutStore, (checkout) => checkout.paymentId);

  if (paymentId) {
    return <Checkout paymentId={paymentId} />;
  }
  return (
    <Screen title={t('payments.title')}>
      <StateMessage
        icon="credit-card"
        title={t('payments.emptyTitle')}
        message={t('payments.emptyMessage')}
        button={{ label: t('states.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
