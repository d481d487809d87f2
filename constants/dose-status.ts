import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';
import type { Tone } from './theme';

export const DOSE_STATUS_STYLES: Record<Schema<'DoseStatus'>, { tone: Tone; icon: IconName }> = {
  upcoming: { tone: 'info', icon: 'schedule' },
  due: { tone: 'warning', icon: 'vaccines' },
  overdue: { tone: 'danger', icon: 'priority-high' },
  given: { tone: 'success', icon: 'check' },
};
