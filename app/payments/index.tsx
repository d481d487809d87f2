import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PaymentHistoryRow } from '@/components/payments/PaymentHistoryRow';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { usePaymentHistory } from '@/hooks/payments/use-payment-history';
import { useLocale } from '@/hooks/use-locale';
import { getCityDate } from '@/utils/city-date';

export default function PaymentHistoryScreen(): ReactElement {
  const { t, formatDate } = useLocale();
  const historyQuery = usePaymentHistory();
  const emptyState = (
    <StateMessage
      icon="receipt-long"
      title={t('payments.history.emptyTitle')}
      message={t('payments.history.emptyMessage')}
      button={{ label: t('payments.history.viewBills'), onPress: () => router.dismissTo('/bills') }}
    />
  );

  return (
    <Screen title={t('payments.history.title')} isScrollable={false}>
      <QueryView query={historyQuery} emptyState={emptyState}>
        {({ items }) => (
          <RowList
            items={items}
            query={historyQuery}
            getKey={(payment) => payment.id}
            getSectionTitle={(payment) => formatDate(getCityDate(payment.createdAt), 'MMMM yyyy')}
            renderRow={(payment) => <PaymentHistoryRow payment={payment} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
