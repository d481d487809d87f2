import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useScreenInsets } from '@/hooks/use-screen-insets';
import { useTheme } from '@/hooks/use-theme';

/** Holds a screen's primary action, below the content and above the keyboard or the tab bar. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const { contentBottom } = useScreenInsets();
  return <View style={[tw('gap-2 pt-3'), { paddingBottom: contentBottom }]}>{children}</View>;
}
