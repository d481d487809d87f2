import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocale } from '@/hooks/use-locale';
import { useToday } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import {
  addDaysToDate,
  addMonthsToDate,
  getMonthOfDate,
  parseCalendarDate,
} from '@/utils/city-date';
import { Card } from './Card';
import { MonthCalendarDay } from './MonthCalendarDay';
import { PeriodStepper } from './PeriodStepper';
import { Typography } from './Typography';

const MONDAY_INDEX = 1;
const REFERENCE_MONDAY = '2024-01-01';
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps {
  selectedDate: string;
  onSelectDate: (date: string) => void;
  /** A date with a label gets a dot, and a screen reader reads the label. */
  getMarkLabel: (date: string) => string | null;
}

function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}

function WeekdayNames(): ReactElement {
  const { tw } = useTheme();
  const { formatDate } = useLocale();
  const pattern = useIsNarrowLayout() ? 'EEEEE' : 'EEE';
  return (
    <View aria-hidden style={tw('flex-row pb-1')}>
      {listDates(REFERENCE_MONDAY, 7).map((date) => (
        <Typography key={date} variant="caption" color="textMuted" className="flex-1 text-center">
          {formatDate(date, pattern)}
        </Typography>
      ))}
    </View>
  );
}

/**
 * Shows the month of `selectedDate`. The library lays out the grid only: its own header and days
 * follow the phone's direction and date and a global locale, not the app's.
 */
export function MonthCalendar({
  selectedDate,
  onSelectDate,
  getMarkLabel,
}: MonthCalendarProps): ReactElement {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const firstDate = `${getMonthOfDate(selectedDate)}-01`;

  const markedDates: CalendarProps['markedDates'] = Object.fromEntries(
    listDates(firstDate, getDaysInMonth(parseCalendarDate(firstDate))).map((date) => [
      date,
      {
        selected: date === selectedDate,
        today: date === today,
        accessibilityLabel: getMarkLabel(date) ?? undefined,
      },
    ]),
  );

  function stepMonth(monthCount: number): void {
    const date = addMonthsToDate(firstDate, monthCount);
    onSelectDate(getMonthOfDate(date) === getMonthOfDate(today) ? today : date);
  }

  return (
    <Card className="p-1">
      <PeriodStepper
        title={formatDate(firstDate, 'LLLL yyyy')}
        previousLabel={t('dates.previousMonth')}
        nextLabel={t('dates.nextMonth')}
        onStep={stepMonth}
      />
      <Calendar
        // The library reads `current` only when it mounts.
        key={firstDate}
        current={firstDate}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        disableMonthChange
        theme={GRID_THEME}
        customHeader={WeekdayNames}
        dayComponent={MonthCalendarDay}
        markedDates={markedDates}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
      />
    </Card>
  );
}
