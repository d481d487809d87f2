import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { getCardBrandName } from '@/services/payment-text';
import {
  formatCardExpiry,
  formatCardNumber,
  inspectCardNumber,
  isCardExpired,
  isCardExpiryComplete,
  parseCardExpiry,
} from '@/utils/card';
import { extractDigits } from '@/utils/characters';

export interface CardValues {
  number: string;
  expiry: string;
  cvc: string;
}

export function CardFields({ control }: { control: Control<CardValues> }): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const today = useToday();
  const isNarrowLayout = useIsNarrowLayout();
  const { brand } = inspectCardNumber(useWatch({ control, name: 'number' }));

  function validateExpiry(expiry: string): string | undefined {
    if (!isCardExpiryComplete(expiry)) {
      return t('payments.card.expiryInvalid');
    }
    return isCardExpired(parseCardExpiry(expiry), today) ? t('payments.card.expired') : undefined;
  }

  function validateCvc(cvc: string, { number }: CardValues): string | undefined {
    const { cvcLength } = inspectCardNumber(number);
    if (cvc.length === cvcLength) {
      return undefined;
    }
    return cvcLength === 4 ? t('payments.card.cvcOnFront') : t('payments.card.cvcOnBack');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="number"
        rules={{
          validate: (text) => inspectCardNumber(text).isValid || t('errors.card_number_invalid'),
        }}
        formatText={formatCardNumber}
        label={t('payments.card.number')}
        isLeftToRight
        keyboardType="number-pad"
        autoComplete="cc-number"
        textContentType="creditCardNumber"
        leading={<Icon name="credit-card" color="textMuted" />}
        trailing={
          brand &&
          !isNarrowLayout && (
            <Typography variant="caption" color="textMuted">
              {getCardBrandName(brand, t)}
            </Typography>
          )
        }
      />
      <View style={tw('flex-row gap-3')}>
        <View style={tw('flex-1')}>
          <FormTextField
            control={control}
            name="expiry"
            rules={{ validate: validateExpiry }}
            formatText={formatCardExpiry}
            label={t('common.expiryDate')}
            placeholder={t('payments.card.expiryPlaceholder')}
            isLeftToRight
            keyboardType="number-pad"
            autoComplete="cc-exp"
            textContentType="creditCardExpiration"
          />
        </View>
        <View style={tw('flex-1')}>
          <FormTextField
            control={control}
            name="cvc"
            rules={{ validate: validateCvc }}
            formatText={(text) => extractDigits(text).slice(0, 4)}
            label={t('payments.card.cvc')}
            isLeftToRight
            secureTextEntry
            keyboardType="number-pad"
            autoComplete="cc-csc"
            textContentType="creditCardSecurityCode"
          />
        </View>
      </View>
    </>
  );
}
