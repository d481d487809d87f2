import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { FLIGHT_ICONS, FLIGHT_STATUSES } from '@/constants/flights';
import { useLocale } from '@/hooks/use-locale';
import type { Flight } from '@/utils/flights';

interface FlightRowProps {
  flight: Flight;
  onPress?: () => void;
}

export function FlightRow({ flight, onPress }: FlightRowProps): ReactElement {
  const { t, language, formatTime } = useLocale();
  const { number, terminal, scheduled, estimated, status } = flight;
  const { tone } = FLIGHT_STATUSES[status];
  const details: string[] = [t('flights.numberAndTerminal', { number, terminal })];
  if (estimated && estimated !== scheduled) {
    details.push(t('flights.scheduledAt', { scheduled }));
  }

  return (
    <ListRow
      icon={FLIGHT_ICONS[flight.direction]}
      tone={tone}
      title={flight.city[language]}
      subtitle={details.join('\n')}
      onPress={onPress}
      trailing={
        <>
          <Typography weight="bold">{formatTime(estimated ?? scheduled)}</Typography>
          <Badge tone={tone} label={t(`flights.statuses.${status}`)} />
        </>
      }
    />
  );
}
