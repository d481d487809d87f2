import type { ArabicDictionary } from '../arabic-dictionary';
import type { events as english } from '../en/events';

export const events: ArabicDictionary<typeof english> = {
  title: 'فعاليات المدينة',
  event: 'الفعالية',
  eventCount_zero: 'لا فعاليات',
  eventCount_one: 'فعالية واحدة',
  eventCount_two: 'فعاليتان',
  eventCount_few: '{{count}} فعاليات',
  eventCount_many: '{{count}} فعالية',
  eventCount_other: '{{count}} فعالية',
  emptyTitle: 'لا توجد فعاليات في هذا اليوم',
  emptyMessage: 'اختر يومًا تحته نقطة، أو شهرًا آخر.',
  until: 'حتى {{endDate, dayAndMonth}}',
  dateRange: 'من {{startDate, dayAndMonth}} إلى {{endDate, date}}',
  entry: 'الدخول',
  categories: {
    culture: 'ثقافة وفنون',
    music: 'موسيقى',
    sport: 'رياضة',
    family: 'للعائلة',
    food: 'مأكولات',
    business: 'أعمال',
  },
};
