import type { Schema } from '@/types/api';
import type { IconName } from '@/types/icons';
import type { Submission } from '@/types/submissions';
import type { Tone } from './theme';

export const SUBMISSION_STATUS_TONES: Record<Submission['status'], Tone> = {
  submitted: 'info',
  in_review: 'warning',
  resolved: 'success',
  closed: 'neutral',
  open: 'info',
  scheduled: 'warning',
  done: 'success',
};

export const FEEDBACK_TYPE_ICONS: Record<Schema<'FeedbackType'>, IconName> = {
  feedback: 'lightbulb-outline',
  complaint: 'sentiment-dissatisfied',
};

export const VIOLATION_CATEGORY_ICONS: Record<Schema<'ViolationCategory'>, IconName> = {
  dangerous_driving: 'speed',
  illegal_parking: 'local-parking',
  noise: 'volume-up',
  vandalism: 'broken-image',
  begging: 'front-hand',
  other: 'more-horiz',
};

export const MAINTENANCE_CATEGORY_ICONS: Record<Schema<'MaintenanceCategory'>, IconName> = {
  air_conditioning: 'ac-unit',
  plumbing: 'plumbing',
  electrical: 'electrical-services',
  structural: 'roofing',
  doors_windows: 'door-front',
  other: 'more-horiz',
};
