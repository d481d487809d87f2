import { countDaysBetween, getCityDate, type Instant } from '@/utils/city-date';
import { useLocale } from './use-locale';
import { useToday } from './use-now';

/** Returns a function that names an instant's day in the city: "Today" or "Monday 4 January". */
export function useDayTitle(): (instant: Instant) => string {
  const { t, formatDate } = useLocale();
  const today = useToday();

  return (instant) => {
    const date = getCityDate(instant);
    switch (countDaysBetween(today, date)) {
      case -1:
        return t('relativeDays.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('relativeDays.tomorrow');
      default:
        return formatDate(date, 'EEEE d MMMM');
    }
  };
}
