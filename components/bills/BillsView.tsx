import { useState, type ReactElement, type ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { BILL_PROVIDERS } from '@/constants/agencies';
import { useBills } from '@/hooks/bills/use-bills';
import { useToday } from '@/hooks/use-now';
import { createBillSelectionStore } from '@/stores/bill-selection-store';
import type { Provider } from '@/types/api';
import { isBillPayable } from '@/utils/bills';
import { BillCard } from './BillCard';
import { NoBills } from './NoBills';
import { PayBillsButton } from './PayBillsButton';
import { UnavailableProviders } from './UnavailableProviders';

interface BillsViewProps {
  title: string;
  headerTrailing: ReactNode;
  /** Limits the list to one provider. */
  provider?: Provider;
}

export function BillsView({ title, headerTrailing, provider }: BillsViewProps): ReactElement {
  const today = useToday();
  const billsQuery = useBills(provider ? [provider] : BILL_PROVIDERS);
  const [selectionStore] = useState(createBillSelectionStore);
  const { items: bills = [], unavailableAgencies = [] } = billsQuery.data ?? {};
  const payableBills = bills.filter((bill) => isBillPayable(bill, unavailableAgencies));

  return (
    <Screen
      title={title}
      headerTrailing={headerTrailing}
      isScrollable={false}
      footer={
        payableBills.length > 0 && (
          <PayBillsButton bills={payableBills} selectionStore={selectionStore} />
        )
      }
    >
      <QueryView
        query={billsQuery}
        emptyState={
          unavailableAgencies.length === 0 ? (
            <NoBills provider={provider} onRefresh={billsQuery.refetch} />
          ) : undefined
        }
      >
        {() => (
          <RowList
            hasSeparateCards
            items={bills}
            query={billsQuery}
            getKey={(bill) => bill.id}
            renderRow={(bill) => (
              <BillCard
                bill={bill}
                today={today}
                isPayable={payableBills.includes(bill)}
                selectionStore={selectionStore}
              />
            )}
            footer={
              <UnavailableProviders
                agencies={unavailableAgencies}
                bills={bills}
                onRetry={billsQuery.refetch}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
