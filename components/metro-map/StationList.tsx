import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { RowList } from '@/components/ui/RowList';
import { METRO_LINES } from '@/constants/metro-lines';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';

const STOPS = METRO_LINES.flatMap((line) => line.stations.map((station) => ({ line, station })));

export function StationList(): ReactElement {
  const { tw } = useTheme();
  const { t, language } = useLocale();
  return (
    <RowList
      items={STOPS}
      getKey={({ line, station }) => `${line.id}:${station.name.en}`}
      getSectionTitle={({ line }) => t(`metroMap.lines.${line.id}`)}
      renderRow={({ line, station }) => (
        <ListRow
          leading={
            <View style={[tw('h-5 w-5 rounded-full border-4'), { borderColor: line.color }]} />
          }
          title={station.name[language]}
          subtitle={station.connection && t(`metroMap.connections.${station.connection}`)}
        />
      )}
    />
  );
}
