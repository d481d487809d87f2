import { useState, type ReactElement } from 'react';
import { AmountField } from '@/components/ui/AmountField';
import { IntroductionCard } from '@/components/ui/IntroductionCard';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useCalculatorField } from '@/hooks/calculators/use-calculator-field';
import { useLocale } from '@/hooks/use-locale';
import { calculateLoanRepayment, parseAnnualRate, parseMonthCount } from '@/utils/loan';
import { parseAmount } from '@/utils/parse-number';
import { CalculateButton } from './CalculateButton';
import { LoanResult } from './LoanResult';

export function LoanCalculator(): ReactElement {
  const { t } = useLocale();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const principal = useCalculatorField({
    label: t('calculators.loan.principal'),
    parseText: parseAmount,
    isSubmitted,
  });
  const annualRate = useCalculatorField({
    label: t('calculators.loan.annualRate'),
    parseText: parseAnnualRate,
    initialText: '0',
    isSubmitted,
  });
  const monthCount = useCalculatorField({
    label: t('calculators.loan.monthCount'),
    parseText: parseMonthCount,
    initialText: '300',
    isSubmitted,
  });

  const repayment =
    principal.value !== null && annualRate.value !== null && monthCount.value !== null
      ? calculateLoanRepayment(principal.value, annualRate.value, monthCount.value)
      : null;

  return (
    <Screen
      title={t('calculators.loan.title')}
      footer={<CalculateButton onPress={() => setIsSubmitted(true)} />}
    >
      <AmountField {...principal.fieldProps} />
      <TextField
        {...annualRate.fieldProps}
        hint={t('calculators.loan.annualRateHint')}
        isLeftToRight
        keyboardType="decimal-pad"
      />
      <TextField
        {...monthCount.fieldProps}
        hint={t('calculators.loan.monthCountHint')}
        isLeftToRight
        keyboardType="number-pad"
      />
      {repayment && <LoanResult repayment={repayment} />}
      <IntroductionCard icon="account-balance" message={t('calculators.loan.introduction')} />
    </Screen>
  );
}
