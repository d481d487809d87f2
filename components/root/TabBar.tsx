import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { FLOATING_SHADOW, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useHome } from '@/hooks/home/use-home';
import { useScreenInsets } from '@/hooks/use-screen-insets';
import { useTheme } from '@/hooks/use-theme';
import { TAB_NAMES, TabButton } from './TabButton';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { tw, scheme } = useTheme();
  const { safeBottom } = useScreenInsets();
  const unreadCount = useHome().data?.unreadCount;
  // Android's blur is experimental and slow, so its bar is nearly opaque instead.
  const hasBlur = Platform.OS === 'ios';

  return (
    <View
      style={[
        tw('absolute inset-x-3.5 rounded-full'),
        { bottom: safeBottom, height: TAB_BAR_HEIGHT, boxShadow: FLOATING_SHADOW },
      ]}
    >
      {hasBlur && (
        <BlurView tint={scheme} style={tw('absolute inset-0 overflow-hidden rounded-full')} />
      )}
      <View
        role="tablist"
        style={tw(
          'flex-1 flex-row rounded-full border border-border p-1',
          hasBlur ? 'bg-surface/80' : 'bg-surface/98',
        )}
      >
        {TAB_NAMES.map((name) => (
          <TabButton
            key={name}
            name={name}
            isSelected={name === state.routeNames[state.index]}
            unreadCount={name === 'inbox' ? unreadCount : 0}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}
