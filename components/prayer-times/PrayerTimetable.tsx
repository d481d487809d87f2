import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Toggle } from '@/components/ui/Toggle';
import { Typography } from '@/components/ui/Typography';
import { usePrayerReminderSettings } from '@/hooks/prayer-times/use-prayer-reminder-settings';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { Schema } from '@/types/api';

const TIMETABLE_ROWS = [
  { name: 'fajr', icon: 'nights-stay' },
  { name: 'sunrise', icon: 'wb-twilight' },
  { name: 'dhuhr', icon: 'light-mode' },
  { name: 'asr', icon: 'brightness-medium' },
  { name: 'maghrib', icon: 'brightness-4' },
  { name: 'isha', icon: 'bedtime' },
] as const;

export function PrayerTimetable({ day }: { day: Schema<'PrayerDay'> }): ReactElement {
  const { tw } = useTheme();
  const { t, formatTime } = useLocale();
  const { remindedPrayers, isPermissionDenied, setReminder } = usePrayerReminderSettings();
  return (
    <>
      {isPermissionDenied && <PermissionNotice message={t('reminders.permissionDenied')} />}
      <RowGroup>
        {TIMETABLE_ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`prayerTimes.names.${name}`)}
            trailing={<Typography variant="section">{formatTime(day[name])}</Typography>}
            control={
              name === 'sunrise' ? (
                // As wide as a toggle, so that the times stay in one column.
                <View style={tw('w-11')} />
              ) : (
                <Toggle
                  label={t('prayerTimes.reminderSwitch', { name: t(`prayerTimes.names.${name}`) })}
                  isOn={remindedPrayers.includes(name)}
                  onChange={(isOn) => void setReminder(name, isOn)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <Typography variant="caption" color="textMuted">
        {t('prayerTimes.reminderHint')}
      </Typography>
    </>
  );
}
