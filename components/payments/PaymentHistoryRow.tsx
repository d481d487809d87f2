import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { IconBubble } from '@/components/ui/IconBubble';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { AGENCY_ICONS } from '@/constants/agencies';
import { PAYMENT_STATUS_STYLES } from '@/constants/payment-status';
import { usePayment } from '@/hooks/payments/use-payment';
import { useLocale } from '@/hooks/use-locale';
import { getPaymentTitle } from '@/services/payment-text';
import type { Schema } from '@/types/api';

interface PaymentRowProps {
  payment: Schema<'Payment'>;
}

function PaymentRow({ payment }: PaymentRowProps): ReactElement {
  const { t, formatAmount, formatDateTime } = useLocale();
  const { status, items } = payment;
  return (
    <ListRow
      leading={items[0] && <IconBubble name={AGENCY_ICONS[items[0].agency]} />}
      tone={status === 'succeeded' ? undefined : PAYMENT_STATUS_STYLES[status].tone}
      title={getPaymentTitle(items, t)}
      subtitle={formatDateTime(payment.createdAt)}
      onPress={() => router.navigate(`/payments/${payment.id}`)}
      trailing={
        <>
          <Typography weight="semibold">{formatAmount(payment.totalFils)}</Typography>
          {status !== 'succeeded' && (
            <Badge
              label={t(`payments.history.statuses.${status}`)}
              tone={PAYMENT_STATUS_STYLES[status].tone}
            />
          )}
        </>
      }
    />
  );
}

/** Polls its own payment, so that the list does not reload every page for one result. */
function PendingPaymentRow({ payment }: PaymentRowProps): ReactElement {
  return <PaymentRow payment={usePayment(payment.id).data ?? payment} />;
}

export function PaymentHistoryRow({ payment }: PaymentRowProps): ReactElement {
  const Row = payment.status === 'pending' ? PendingPaymentRow : PaymentRow;
  return <Row payment={payment} />;
}
