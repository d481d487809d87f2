import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';
import { countDaysBetween } from '@/utils/city-date';
import { getDeadlineRoute, getDeadlineTone } from '@/utils/deadlines';

/** A later deadline shows its date. */
const MAX_COUNTDOWN_DAYS = 60;

const DEADLINE_ICONS: Record<Schema<'DeadlineType'>, IconName> = {
  bill: 'receipt-long',
  fine: 'local-police',
  vehicle: 'directions-car',
  visa: 'badge',
  tenancy: 'apartment',
  licence: 'storefront',
  vaccination: 'vaccines',
};

function formatDaysLeft(daysLeft: number, t: TFunction): string {
  if (daysLeft < 0) {
    return t('deadlines.daysOverdue', { count: -daysLeft });
  }
  return daysLeft === 0 ? t('common.today') : t('deadlines.daysLeft', { count: daysLeft });
}

interface DeadlineRowProps {
  deadline: Schema<'Deadline'>;
  today: string;
}

export function DeadlineRow({ deadline, today }: DeadlineRowProps): ReactElement {
  const { t, language, formatDate } = useLocale();
  const { deadlineType, dueDate, title, subtitle, target } = deadline;
  const daysLeft = countDaysBetween(today, dueDate);
  const tone = getDeadlineTone(daysLeft);
  const label = daysLeft > MAX_COUNTDOWN_DAYS ? formatDate(dueDate) : formatDaysLeft(daysLeft, t);

  return (
    <ListRow
      icon={DEADLINE_ICONS[deadlineType]}
      tone={tone}
      title={title[language]}
      subtitle={subtitle[language]}
      trailing={<Badge tone={tone} label={label} />}
      onPress={() => router.navigate(getDeadlineRoute(deadlineType, target))}
    />
  );
}
