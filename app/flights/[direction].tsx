import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FlightBoard } from '@/components/flights/FlightBoard';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { Screen } from '@/components/ui/Screen';
import { FLIGHT_DIRECTIONS } from '@/constants/flights';
import { useLocale } from '@/hooks/use-locale';

const MAX_FLIGHT_NUMBER_LENGTH = 8;

export default function FlightsScreen(): ReactElement {
  const { t } = useLocale();
  const params = useLocalSearchParams();
  const direction = FLIGHT_DIRECTIONS.find((candidate) => `${candidate}s` === params.direction);
  const flightNumber = String(params.number ?? '').slice(0, MAX_FLIGHT_NUMBER_LENGTH);

  if (!direction) {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={t('flights.title')} isScrollable={false}>
      <FlightBoard
        key={flightNumber}
        initialSearchText={flightNumber}
        direction={direction}
        onDirectionChange={(nextDirection) => router.setParams({ direction: `${nextDirection}s` })}
      />
    </Screen>
  );
}
