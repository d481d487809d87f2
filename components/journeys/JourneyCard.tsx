import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';
import { joinDetails } from '@/utils/characters';
import { JourneyLegRow } from './JourneyLegRow';

interface JourneyCardProps {
  journey: Schema<'Journey'>;
  isFastest: boolean;
}

export function JourneyCard({ journey, isFastest }: JourneyCardProps): ReactElement {
  const { tw } = useTheme();
  const { t, formatAmount } = useLocale();
  const { arrivesAt, durationMinutes, transferCount, fareFils, legs } = journey;
  const isFareEstimated = legs.some((leg) => leg.mode === 'taxi');
  const fare = isFareEstimated ? t('journeys.estimatedFare', { fareFils }) : formatAmount(fareFils);

  return (
    <Card>
      <View accessible style={tw('border-b border-border px-3.5 py-2.5')}>
        <View style={tw('flex-row flex-wrap items-center justify-between gap-x-3')}>
          <View style={tw('flex-row items-center gap-2')}>
            <Typography variant="section">
              {t('journeys.minutes', { count: durationMinutes })}
            </Typography>
            {isFastest && <Badge tone="success" label={t('journeys.fastest')} />}
          </View>
          <Typography weight="semibold">{fareFils === 0 ? t('common.free') : fare}</Typography>
        </View>
        <Typography variant="caption" color="textMuted">
          {joinDetails(
            t('journeys.arrival', { arrivesAt }),
            transferCount > 0 && t('journeys.transfers', { count: transferCount }),
          )}
        </Typography>
      </View>
      <View style={tw('gap-1 p-3.5')}>
        {legs.map((leg, index) => (
          <JourneyLegRow key={leg.departsAt} leg={leg} nextLeg={legs[index + 1]} />
        ))}
      </View>
    </Card>
  );
}
