import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Receipt } from '@/components/payments/Receipt';
import { ShareReceiptButton } from '@/components/payments/ShareReceiptButton';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCheckoutCompletion } from '@/hooks/payments/use-checkout-completion';
import { usePayment } from '@/hooks/payments/use-payment';
import { useLocale } from '@/hooks/use-locale';
import { goBack } from '@/services/navigation';

export default function ReceiptScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const paymentQuery = usePayment(id);
  useCheckoutCompletion(paymentQuery.data);

  return (
    <Screen
      footer={
        <>
          {paymentQuery.data?.status === 'succeeded' && (
            <ShareReceiptButton payment={paymentQuery.data} />
          )}
          <Button label={t('common.done')} onPress={goBack} />
        </>
      }
    >
      <QueryView query={paymentQuery}>{(payment) => <Receipt payment={payment} />}</QueryView>
    </Screen>
  );
}
