import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountField } from '@/components/ui/AmountField';
import { useBillAmountValidation } from '@/hooks/bills/use-bill-amount-validation';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';
import { getMinimumPaymentFils } from '@/utils/bills';
import { parseAmount } from '@/utils/parse-number';

interface PartialAmountFieldProps {
  bill: Schema<'Bill'>;
  amountText: string;
  onChangeText: (text: string) => void;
}

export function PartialAmountField({
  bill,
  amountText,
  onChangeText,
}: PartialAmountFieldProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const validateBillAmount = useBillAmountValidation();
  return (
    <View style={tw('px-3.5 pb-3')}>
      <AmountField
        label={t('bills.amountToPay')}
        value={amountText}
        onChangeText={onChangeText}
        error={validateBillAmount(bill, amountText)}
        hint={t('bills.partialHint', {
          minimumFils: getMinimumPaymentFils(bill),
          remainingFils: bill.amountDueFils - (parseAmount(amountText).value ?? 0),
        })}
      />
    </View>
  );
}
