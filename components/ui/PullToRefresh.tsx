import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing'> {
  onRefresh: () => Promise<unknown>;
}

/** A scroll view passes its own children and style through this element, so both are forwarded. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...controlProps}
      // A refetch without a network stays paused until the network returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );
}
