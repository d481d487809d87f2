import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconBubble } from '@/components/ui/IconBubble';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { PAYMENT_STATUS_STYLES } from '@/constants/payment-status';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { listItemDetails, listPaymentDetails } from '@/services/payment-details';
import type { Schema } from '@/types/api';
import { PaymentItems } from './PaymentItems';

export function Receipt({ payment }: { payment: Schema<'Payment'> }): ReactElement {
  const { tw } = useTheme();
  const locale = useLocale();
  const { t, formatAmount } = locale;
  const { status, failureCode } = payment;
  const { icon, tone } = PAYMENT_STATUS_STYLES[status];
  const title = t(`payments.statusTitles.${status}`);
  useAnnouncement(title);

  return (
    <>
      <View style={tw('items-center gap-1 pt-6')}>
        <IconBubble isLarge name={icon} tone={tone} />
        <Typography variant="section" role="heading" className="pt-2 text-center">
          {title}
        </Typography>
        <Typography variant="amount" className="text-center">
          {formatAmount(payment.totalFils)}
        </Typography>
      </View>
      {status === 'pending' && <Notice tone={tone} message={t('payments.confirmingMessage')} />}
      {failureCode && <Notice tone={tone} message={t(`payments.failures.${failureCode}`)} />}
      <PaymentItems items={payment.items} listDetails={(item) => listItemDetails(item, locale)} />
      <RowGroup>
        {listPaymentDetails(payment, locale).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </RowGroup>
    </>
  );
}
