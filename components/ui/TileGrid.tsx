import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';

interface TileGridProps {
  columnCount: number;
  children: ReactElement[];
}

export function TileGrid({ columnCount, children: tiles }: TileGridProps): ReactElement {
  const { tw } = useTheme();
  const rowCount = Math.ceil(tiles.length / columnCount);
  return (
    <View style={tw('gap-2')}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={tw('flex-row gap-2')}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={tw('flex-1')}>
              {tiles[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
