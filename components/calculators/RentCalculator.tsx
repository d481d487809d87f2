import { useState, type ReactElement } from 'react';
import { AmountField } from '@/components/ui/AmountField';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCalculatorField } from '@/hooks/calculators/use-calculator-field';
import { useRentBands } from '@/hooks/calculators/use-rent-bands';
import { useLocale } from '@/hooks/use-locale';
import { parseAmount } from '@/utils/parse-number';
import { calculateRentIncrease } from '@/utils/rent-increase';
import { CalculateButton } from './CalculateButton';
import { RentBandTable } from './RentBandTable';
import { RentResult } from './RentResult';

export function RentCalculator({ initialRentText }: { initialRentText: string }): ReactElement {
  const { t } = useLocale();
  const bandsQuery = useRentBands();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const currentRent = useCalculatorField({
    label: t('calculators.rent.currentRent'),
    parseText: parseAmount,
    initialText: initialRentText,
    isSubmitted,
  });
  const averageRent = useCalculatorField({
    label: t('calculators.rent.averageRent'),
    parseText: parseAmount,
    isSubmitted,
  });

  const bands = bandsQuery.data?.items ?? [];
  const increase =
    currentRent.value !== null && averageRent.value !== null
      ? calculateRentIncrease(currentRent.value, averageRent.value, bands)
      : null;

  return (
    <Screen
      title={t('calculators.rent.title')}
      footer={
        <CalculateButton isDisabled={bands.length === 0} onPress={() => setIsSubmitted(true)} />
      }
    >
      <AmountField {...currentRent.fieldProps} />
      <AmountField {...averageRent.fieldProps} hint={t('calculators.rent.averageRentHint')} />
      {increase && <RentResult increase={increase} />}
      <QueryView query={bandsQuery}>
        {() => <RentBandTable bands={bands} applicableBand={increase?.band} />}
      </QueryView>
    </Screen>
  );
}
