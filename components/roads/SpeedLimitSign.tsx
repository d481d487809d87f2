import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';

/** Those of the sign at the roadside, in both themes. */
const SIGN_COLORS = { ring: '#C8202A', face: '#FFFFFF', digits: '#111111' };

interface SpeedLimitSignProps {
  speedLimitKph: number;
  diameter: number;
}

export function SpeedLimitSign({ speedLimitKph, diameter }: SpeedLimitSignProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={t('roads.speedLimit', { speedLimitKph })}
      style={[
        tw('items-center justify-center rounded-full'),
        {
          width: diameter,
          height: diameter,
          borderWidth: diameter * 0.1,
          borderColor: SIGN_COLORS.ring,
          backgroundColor: SIGN_COLORS.face,
        },
      ]}
    >
      <Typography
        weight="bold"
        allowFontScaling={false}
        style={{
          color: SIGN_COLORS.digits,
          fontSize: diameter * 0.33,
          lineHeight: diameter * 0.54,
        }}
      >
        {speedLimitKph}
      </Typography>
    </View>
  );
}
