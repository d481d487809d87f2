import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { Card } from './Card';

/** A card of a few rows with dividers. For a list that can grow, use RowList. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <View key={row.key} style={tw(index > 0 && 'border-t border-border')}>
          {row}
        </View>
      ))}
    </Card>
  );
}
