import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 800;

/** A skeleton list. Reanimated skips its pulse when the phone asks for reduced motion. */
export function LoadingRows({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { tw } = useTheme();
  const { t } = useLocale();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={tw('flex-row items-center gap-3 p-3.5')}>
            <View style={tw('h-10 w-10 rounded-control bg-surfaceSunken')} />
            <View style={tw('flex-1 gap-2')}>
              <View style={tw('h-3.5 w-3/5 rounded-full bg-surfaceSunken')} />
              <View style={tw('h-3 w-2/5 rounded-full bg-surfaceSunken')} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}
