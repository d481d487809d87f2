import type { ReactElement } from 'react';
import { LandTotalsList } from '@/components/land-transactions/LandTotalsList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLandTotals } from '@/hooks/land-transactions/use-land-totals';
import { useLocale } from '@/hooks/use-locale';

export default function LandTransactionsScreen(): ReactElement {
  const { t } = useLocale();
  const totalsQuery = useLandTotals();
  return (
    <Screen title={t('landTransactions.title')} isScrollable={false}>
      <QueryView query={totalsQuery}>
        {(totals) => <LandTotalsList totals={totals} onRefresh={totalsQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
