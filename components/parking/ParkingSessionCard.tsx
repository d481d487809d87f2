import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { PARKING_REMINDER_MINUTES } from '@/hooks/parking/use-parking-reminders';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocale } from '@/hooks/use-locale';
import { useNowMs } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';
import { formatCountdown } from '@/utils/format-number';

interface ParkingSessionCardProps {
  session: Schema<'ParkingSession'>;
  onExtend: (session: Schema<'ParkingSession'>) => void;
}

export function ParkingSessionCard({
  session,
  onExtend,
}: ParkingSessionCardProps): ReactElement | null {
  const { tw } = useTheme();
  const { t, formatRecentTime } = useLocale();
  const isOnline = useIsOnline();
  const { plate, zone, endsAt } = session;
  const remainingMs = Date.parse(endsAt) - useNowMs(SECOND_MS);
  const isEnding = remainingMs <= PARKING_REMINDER_MINUTES * MINUTE_MS;

  if (remainingMs <= 0) {
    return null;
  }
  return (
    <Card className="gap-1 rounded-header p-4">
      <View style={tw('flex-row flex-wrap items-center justify-between gap-2')}>
        <Typography weight="semibold">{t('parking.plateAndZone', { plate, zone })}</Typography>
        <Badge
          tone={isEnding ? 'warning' : 'success'}
          label={isEnding ? t('parking.ending') : t('parking.active')}
        />
      </View>
      <View style={tw('flex-row flex-wrap items-center justify-between gap-2')}>
        <View accessible style={tw('shrink items-start')}>
          <Typography variant="amount" role="timer">
            {formatCountdown(remainingMs)}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {t('parking.paidUntilTime', { time: formatRecentTime(endsAt) })}
          </Typography>
        </View>
        <Button
          isCompact
          variant="secondary"
          icon="more-time"
          label={t('parking.extend')}
          accessibilityLabel={t('parking.extendSession', { plate, zone })}
          isDisabled={!isOnline}
          onPress={() => onExtend(session)}
        />
      </View>
    </Card>
  );
}
