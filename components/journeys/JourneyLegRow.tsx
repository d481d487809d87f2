import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { TRAVEL_MODE_ICONS } from '@/constants/journey-icons';
import { useDistanceFormat } from '@/hooks/location/use-distance-format';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';

interface JourneyLegRowProps {
  leg: Schema<'JourneyLeg'>;
  nextLeg: Schema<'JourneyLeg'> | undefined;
}

export function JourneyLegRow({ leg, nextLeg }: JourneyLegRowProps): ReactElement {
  const { tw, colors } = useTheme();
  const { t, language, formatTime } = useLocale();
  const formatDistance = useDistanceFormat();
  const { mode, metroRide } = leg;

  const station = (metroRide?.toStation ?? nextLeg?.metroRide?.fromStation)?.[language];
  const target = station ? t('journeys.stationName', { station }) : t('journeys.yourDestination');
  const modeName = metroRide?.lineName[language] ?? t(`journeys.modes.${mode}`);
  const modeColor = mode === 'taxi' ? colors.primary : colors.inputBorder;

  return (
    <View accessible style={tw('flex-row items-center gap-3')}>
      <View
        style={[
          tw('w-1.5 self-stretch rounded-full'),
          { backgroundColor: metroRide?.lineColor ?? modeColor },
        ]}
      />
      <Icon name={TRAVEL_MODE_ICONS[mode]} color="textMuted" />
      <View style={tw('flex-1 py-1')}>
        <Typography weight="semibold">{t('journeys.leg', { modeName, target })}</Typography>
        {metroRide && (
          <Typography variant="caption">
            {t('journeys.boarding', {
              station: metroRide.fromStation[language],
              terminus: metroRide.terminus[language],
            })}
          </Typography>
        )}
        <Typography variant="caption" color="textMuted">
          {joinDetails(
            formatTime(leg.departsAt),
            t('journeys.minutes', { count: leg.durationMinutes }),
            metroRide
              ? t('journeys.stops', { count: metroRide.stopCount })
              : formatDistance(leg.distanceMeters),
          )}
        </Typography>
      </View>
    </View>
  );
}
