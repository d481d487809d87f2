import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { EmiratePlate } from '@/utils/plates';

export function NumberPlate({ emirate, plate }: EmiratePlate): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  return (
    <View
      accessible
      style={tw('min-w-48 items-center rounded-control border-2 border-text px-4 py-1.5')}
    >
      <Typography variant="caption" weight="semibold" color="textMuted">
        {t(`vehicles.emirates.${emirate}`)}
      </Typography>
      <Typography variant="amount" className="text-center">
        {t('vehicles.plateNumber', { plate })}
      </Typography>
    </View>
  );
}
