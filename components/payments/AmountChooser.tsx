import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountField } from '@/components/ui/AmountField';
import { TileGrid } from '@/components/ui/TileGrid';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { ChosenAmount } from '@/hooks/payments/use-chosen-amount';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import { formatDirhams } from '@/utils/format-number';

interface AmountChooserProps {
  options: Schema<'AmountOptions'>;
  amount: ChosenAmount;
}

/** Preset amounts above a field that takes any other. */
export function AmountChooser({ options, amount }: AmountChooserProps): ReactElement {
  const { t, formatAmount } = useLocale();
  const { presetsFils, ...limits } = options;

  function renderPreset(presetFils: number): ReactElement {
    const isSelected = presetFils === amount.amountFils;
    return (
      <Touchable
        key={presetFils}
        role="radio"
        aria-checked={isSelected}
        onPress={() => amount.setText(formatDirhams(presetFils))}
        className={[
          'min-h-12 grow items-center justify-center rounded-control border p-2',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        ]}
      >
        <Typography
          weight="semibold"
          color={isSelected ? 'onPrimary' : 'text'}
          className="text-center"
        >
          {formatAmount(presetFils)}
        </Typography>
      </Touchable>
    );
  }

  return (
    <>
      {presetsFils.length > 0 && (
        <View role="radiogroup" aria-label={t('payments.amount.presets')}>
          <TileGrid columnCount={2}>{presetsFils.map(renderPreset)}</TileGrid>
        </View>
      )}
      <AmountField
        label={t('common.amount')}
        hint={t(`payments.amount.${limits.stepFils > 1 ? 'rangeInSteps' : 'range'}`, limits)}
        error={amount.error}
        value={amount.text}
        onChangeText={amount.setText}
        onSubmitEditing={amount.showError}
        autoComplete="off"
        maxLength={24}
      />
    </>
  );
}
