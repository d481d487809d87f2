import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/use-locale';
import { createReceiptPdf, sharePdf } from '@/services/payment-receipt-pdf';
import { showToast } from '@/stores/toast-store';
import type { Schema } from '@/types/api';

/** Not an ActionButton: the PDF is made on the phone, so sharing works offline. */
export function ShareReceiptButton({ payment }: { payment: Schema<'Payment'> }): ReactElement {
  const locale = useLocale();
  const { t } = locale;

  function showFailure(): void {
    showToast(t('payments.receipt.shareUnavailable'), 'danger');
  }

  const { mutate: shareReceipt, isPending } = useMutation({
    mutationFn: () => createReceiptPdf(payment, locale),
    // Not awaited: on iOS the promise never settles if the user picks an app and then cancels.
    onSuccess: (uri) => void sharePdf(uri, t('payments.receipt.title')).catch(showFailure),
    onError: showFailure,
  });

  return (
    <Button
      variant="secondary"
      icon="ios-share"
      label={t('payments.receipt.share')}
      isPending={isPending}
      onPress={shareReceipt}
    />
  );
}
