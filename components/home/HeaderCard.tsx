import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Typography } from '@/components/ui/Typography';
import { MINUTE_MS } from '@/constants/time';
import { WEATHER_ICONS } from '@/constants/weather-icons';
import { useUpcomingPrayerDays } from '@/hooks/prayer-times/use-prayer-days';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useNowMs } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';
import { getCityDate } from '@/utils/city-date';
import { formatDegrees } from '@/utils/format-number';
import { getGivenName, getPartOfDay } from '@/utils/greeting';
import { findNextPrayer } from '@/utils/prayer-times';
import { TotalDue } from './TotalDue';

export function HeaderCard({ home }: { home: Schema<'Home'> | undefined }): ReactElement {
  const { tw } = useTheme();
  const { t, formatDate } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const nowMs = useNowMs(MINUTE_MS);
  const today = getCityDate(nowMs);
  const nextPrayer = findNextPrayer(useUpcomingPrayerDays({ shouldFetch: false }), nowMs);

  const greeting = t(`home.greetings.${getPartOfDay(nowMs)}`);
  const fullName = home?.user?.fullName;
  const weather =
    home?.weather && getCityDate(home.weather.startsAt) === today ? home.weather : null;

  return (
    <Card className="gap-2 rounded-header p-4">
      <View style={tw('flex-row items-center gap-3')}>
        <View style={tw('flex-1')}>
          <Typography variant="caption" color="textMuted">
            {formatDate(today, 'EEEE d MMMM')}
          </Typography>
          <Typography variant={isNarrow ? 'section' : 'title'} role="heading">
            {fullName
              ? t('home.namedGreeting', { greeting, name: getGivenName(fullName) })
              : greeting}
          </Typography>
        </View>
        {!isNarrow && <BrandMark size={40} />}
      </View>
      <View style={tw('flex-row flex-wrap gap-x-2')}>
        {nextPrayer && (
          <Chip
            icon="mosque"
            label={t('prayerTimes.nameAndTime', {
              name: t(`prayerTimes.names.${nextPrayer.name}`),
              startsAt: nextPrayer.startsAt,
            })}
            onPress={() => router.navigate('/prayer-times')}
          />
        )}
        {weather && (
          <Chip
            icon={WEATHER_ICONS[weather.condition]}
            label={`${formatDegrees(weather.temperatureCelsius)} ${t(`weather.conditions.${weather.condition}`)}`}
            onPress={() => router.navigate('/weather')}
          />
        )}
      </View>
      <TotalDue home={home} />
    </Card>
  );
}
