import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { showToast } from '@/stores/toast-store';
import { isolateLeftToRight } from '@/utils/characters';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface DetailRowProps {
  label: string;
  value: string;
  /** A reference number stays left to right and has a copy button. */
  isReference?: boolean;
}

export function DetailRow({ label, value, isReference }: DetailRowProps): ReactElement {
  const { tw } = useTheme();
  const { t, direction } = useLocale();

  async function copyValue(): Promise<void> {
    await setStringAsync(value);
    showToast(t('common.copied'));
  }

  return (
    <View
      style={tw('min-h-11 flex-row items-center', isReference ? 'pe-1' : 'pe-3', 'ps-3 mx-0.5')}
    >
      <View style={tw('flex-1 flex-row flex-wrap items-center justify-between gap-x-3 py-2.5')}>
        <Typography variant="caption" color="textMuted">
          {label}
        </Typography>
        <Typography weight="semibold" className="shrink">
          {isReference && direction === 'rtl' ? isolateLeftToRight(value) : value}
        </Typography>
      </View>
      {isReference && (
        <IconButton
          icon="content-copy"
          color="link"
          label={t('common.copy', { label })}
          onPress={copyValue}
        />
      )}
    </View>
  );
}
