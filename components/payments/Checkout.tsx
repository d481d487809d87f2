import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useCheckout } from '@/hooks/payments/use-checkout';
import { useLocale } from '@/hooks/use-locale';
import { goBack } from '@/services/navigation';
import { checkoutStore } from '@/stores/checkout-store';
import { joinDetails } from '@/utils/characters';
import { sumAmountsFils } from '@/utils/checkout-items';
import { CardSheet } from './CardSheet';
import { ConfirmingPayment } from './ConfirmingPayment';
import { PaymentItems } from './PaymentItems';
import { PaymentItemSelector } from './PaymentItemSelector';

export function Checkout({ paymentId }: { paymentId: string }): ReactElement {
  const { t } = useLocale();
  const { items, selectableItems, omittedAgencies } = useStore(checkoutStore);
  const { payAction, isConfirming, isConnectionLost, failure } = useCheckout(paymentId);
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  const mustChangeItems = failure?.isRetryable === false;
  const isPayable = !isConfirming && !mustChangeItems;
  const omittedNames = joinDetails(...omittedAgencies.map((agency) => t(`agencies.${agency}`)));

  return (
    <Screen
      title={t('payments.title')}
      footer={
        isPayable ? (
          <Button
            icon="credit-card"
            label={t('payments.payByCard')}
            isDisabled={items.length === 0}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <Button variant="secondary" label={t('payments.goBack')} onPress={goBack} />
        )
      }
    >
      {isConfirming && <ConfirmingPayment isConnectionLost={isConnectionLost} />}
      {failure && (mustChangeItems || !isSheetOpen) && (
        <Notice tone="danger" message={failure.message} />
      )}
      {omittedAgencies.length > 0 && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message={t('home.leftOut', { agencies: omittedNames })}
        />
      )}
      {isPayable && selectableItems.length > 1 ? (
        <PaymentItemSelector />
      ) : (
        <PaymentItems items={items} />
      )}
      <CardSheet
        isOpen={isSheetOpen && isPayable}
        onClose={() => setIsSheetOpen(false)}
        totalFils={sumAmountsFils(items)}
        payAction={{ ...payAction, errorMessage: isPayable && failure ? failure.message : null }}
      />
    </Screen>
  );
}
