import type { ReactElement } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { useScreenInsets } from '@/hooks/use-screen-insets';
import { useTheme } from '@/hooks/use-theme';
import { PullToRefresh } from './PullToRefresh';

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

interface ScrollAreaProps {
  onRefresh?: () => Promise<unknown>;
  children: (scrollProps: ScrollProps) => ReactElement;
}

/** Lets a scroll view or list reach the screen's edges, with its content inside the margins. */
export function ScrollArea({
  onRefresh,
  children: renderScrollView,
}: ScrollAreaProps): ReactElement {
  const { tw } = useTheme();
  const { contentBottom } = useScreenInsets();
  return (
    <View style={tw('-mx-4 flex-1')}>
      {renderScrollView({
        contentContainerStyle: [tw('grow px-4'), { paddingBottom: contentBottom }],
        keyboardShouldPersistTaps: 'handled',
        refreshControl: onRefresh && <PullToRefresh onRefresh={onRefresh} />,
      })}
    </View>
  );
}
