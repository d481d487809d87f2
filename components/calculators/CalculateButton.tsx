import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useLocale } from '@/hooks/use-locale';

/** Also dismisses the keyboard, which covers the result. */
export function CalculateButton({
  onPress,
  isDisabled,
}: Pick<ButtonProps, 'onPress' | 'isDisabled'>): ReactElement {
  const { t } = useLocale();
  return (
    <Button
      label={t('calculators.calculate')}
      isDisabled={isDisabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    />
  );
}
