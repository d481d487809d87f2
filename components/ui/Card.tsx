import type { ClassValue } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';

export function Card({
  className,
  children,
}: PropsWithChildren<{ className?: ClassValue }>): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('overflow-hidden rounded-card border border-border bg-surface', className)}>
      {children}
    </View>
  );
}
