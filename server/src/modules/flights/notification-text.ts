import type { LocalizedText } from '../../schemas/common.js';
import { formatTime, isolateLeftToRight } from '../../utils/message-text.js';
import type { NotificationText } from '../notifications/create-notifications.js';
import { getExpectedTime } from './board.js';
import type { Flight } from './gateway.js';

const EXPECTED_AT = { ar: 'الموعد المتوقع', en: 'Expected at' };

const TEXT_BY_STATUS: Record<Flight['status'], Record<'change' | 'timeLabel', LocalizedText>> = {
  scheduled: { change: { ar: 'تحديث موعد', en: 'has a new time' }, timeLabel: EXPECTED_AT },
  delayed: { change: { ar: 'تأخرت', en: 'is delayed' }, timeLabel: EXPECTED_AT },
  boarding: { change: { ar: 'بدأ صعود ركاب', en: 'is boarding' }, timeLabel: EXPECTED_AT },
  departed: {
    change: { ar: 'أقلعت', en: 'has departed' },
    timeLabel: { ar: 'وقت الإقلاع', en: 'Departed at' },
  },
  landed: {
    change: { ar: 'هبطت', en: 'has landed' },
    timeLabel: { ar: 'وقت الهبوط', en: 'Landed at' },
  },
  cancelled: {
    change: { ar: 'أُلغيت', en: 'is cancelled' },
    timeLabel: { ar: 'كان موعدها', en: 'It was due at' },
  },
};

const PREPOSITION_BY_DIRECTION: Record<Flight['direction'], LocalizedText> = {
  arrival: { ar: 'من', en: 'From' },
  departure: { ar: 'إلى', en: 'To' },
};

export function formatFlightNotification(flight: Flight): NotificationText {
  const { number, city } = flight;
  const { change, timeLabel } = TEXT_BY_STATUS[flight.status];
  const preposition = PREPOSITION_BY_DIRECTION[flight.direction];
  const time = formatTime(getExpectedTime(flight));
  return {
    title: {
      ar: `${change.ar} الرحلة ${isolateLeftToRight(number)}`,
      en: `Flight ${number} ${change.en}`,
    },
    body: {
      ar: `${preposition.ar} ${city.ar}. ${timeLabel.ar} ${time.ar}.`,
      en: `${preposition.en} ${city.en}. ${timeLabel.en} ${time.en}.`,
    },
  };
}
