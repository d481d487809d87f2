import type { ReactElement } from 'react';
import { RowList } from '@/components/ui/RowList';
import { Sheet } from '@/components/ui/Sheet';
import { useDayTitle } from '@/hooks/use-day-title';
import { useLocale } from '@/hooks/use-locale';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { getFlightKey, type Flight } from '@/utils/flights';
import { FlightDetails } from './FlightDetails';
import { FlightRow } from './FlightRow';

interface FlightListProps {
  flights: Flight[];
  onRefresh: () => Promise<unknown>;
}

export function FlightList({ flights, onRefresh }: FlightListProps): ReactElement {
  const { t } = useLocale();
  const getDayTitle = useDayTitle();
  // The sheet holds a key, so that it shows a status change that arrives while it is open.
  const sheet = useSheetItem<string>();
  const selectedFlight = flights.find((flight) => getFlightKey(flight) === sheet.item);

  return (
    <>
      <RowList
        items={flights}
        query={{ refetch: onRefresh }}
        getKey={getFlightKey}
        getSectionTitle={({ followed, scheduled }) =>
          followed ? t('flights.following') : getDayTitle(scheduled)
        }
        renderRow={(flight) => (
          <FlightRow flight={flight} onPress={() => sheet.open(getFlightKey(flight))} />
        )}
      />
      {selectedFlight && (
        <Sheet
          title={t('flights.flightTitle', { number: selectedFlight.number })}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        >
          <FlightDetails flight={selectedFlight} />
        </Sheet>
      )}
    </>
  );
}
