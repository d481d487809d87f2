import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocale } from '@/hooks/use-locale';
import type { LoanRepayment } from '@/utils/loan';

export function LoanResult({ repayment }: { repayment: LoanRepayment }): ReactElement {
  const { t, formatAmount } = useLocale();
  const { monthlyFils, interestFils, totalFils } = repayment;
  const label = t('calculators.loan.monthlyPayment');
  const value = formatAmount(monthlyFils);
  useAnnouncement(`${label}: ${value}`);

  return (
    <>
      <HighlightCard icon="event-repeat" label={label} value={value} />
      <RowGroup>
        <DetailRow label={t('calculators.loan.totalInterest')} value={formatAmount(interestFils)} />
        <DetailRow label={t('calculators.loan.total')} value={formatAmount(totalFils)} />
      </RowGroup>
    </>
  );
}
