import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/use-locale';
import { checkoutStore } from '@/stores/checkout-store';

export function PendingPaymentNotice(): ReactElement | null {
  const { t } = useLocale();
  const isAwaitingResult = useStore(checkoutStore, (checkout) => checkout.isAwaitingResult);
  if (!isAwaitingResult) {
    return null;
  }
  return (
    <Notice
      icon="hourglass-top"
      message={t('payments.statusTitles.pending')}
      button={{ label: t('common.view'), onPress: () => router.navigate('/payments/new') }}
    />
  );
}
