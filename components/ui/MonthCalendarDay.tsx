import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/characters';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Seven columns leave no room for two digits at a larger size. */
const MAX_FONT_SIZE_MULTIPLIER = 1.4;

interface MonthCalendarDayProps extends Pick<CalendarProps, 'marking' | 'onPress'> {
  date?: DateData;
}

export function MonthCalendarDay({
  date,
  marking,
  onPress,
}: MonthCalendarDayProps): ReactElement | null {
  const { tw } = useTheme();
  const { t, formatDate } = useLocale();
  if (!date || !marking) {
    return null;
  }

  const { selected: isSelected, today: isToday, accessibilityLabel: markLabel } = marking;
  const dateLabel = formatDate(date.dateString, 'EEEE d MMMM');
  return (
    <Touchable
      aria-label={joinDetails(dateLabel, isToday && t('common.today'), markLabel)}
      aria-selected={isSelected}
      onPress={() => onPress?.(date)}
      className={[
        'w-full min-w-0 items-center justify-center rounded-control',
        isToday && 'bg-primaryTint',
        isSelected && 'bg-primary',
      ]}
    >
      <Typography
        weight={isSelected || isToday ? 'bold' : 'regular'}
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      >
        {date.day}
      </Typography>
      <View
        style={tw(
          'h-1.5 w-1.5 rounded-full',
          markLabel && (isSelected ? 'bg-onPrimary' : 'bg-link'),
        )}
      />
    </Touchable>
  );
}
