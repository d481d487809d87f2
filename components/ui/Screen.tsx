import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useScreenInsets } from '@/hooks/use-screen-insets';
import { useTheme } from '@/hooks/use-theme';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ScreenHeader } from './ScreenHeader';
import { ScrollArea } from './ScrollArea';

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  headerTrailing?: ReactNode;
  /** The primary action. It stays below the content, above the keyboard or the tab bar. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Pass false when the content is a RowList, which scrolls by itself. */
  isScrollable?: boolean;
}

export function Screen({
  title,
  headerTrailing,
  footer,
  onRefresh,
  isScrollable = true,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const { tw } = useTheme();
  const { top, contentBottom } = useScreenInsets();

  return (
    <KeyboardAvoidingArea
      keyboardVerticalOffset={footer ? SCREEN_MARGIN - contentBottom : 0}
      style={[tw('flex-1 bg-background'), { paddingTop: top }]}
    >
      {title !== undefined && <ScreenHeader title={title} trailing={headerTrailing} />}
      <View style={tw('flex-1 px-4')}>
        {isScrollable ? (
          <ScrollArea onRefresh={onRefresh}>
            {(scrollProps) => (
              <ScrollView {...scrollProps}>
                <View style={tw('grow gap-3', title === undefined && 'pt-2')}>{children}</View>
              </ScrollView>
            )}
          </ScrollArea>
        ) : (
          <View style={tw('flex-1 gap-3')}>{children}</View>
        )}
        {footer ? (
          <View style={[tw('gap-2 pt-3'), { paddingBottom: contentBottom }]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingArea>
  );
}
