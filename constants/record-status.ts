import type { Tone } from './theme';

/** For visas, tenancy contracts and trade licences. */
export const RECORD_STATUS_TONES = {
  active: 'success',
  pending: 'info',
  expired: 'danger',
  suspended: 'danger',
  cancelled: 'neutral',
} satisfies Record<string, Tone>;

export type RecordStatus = keyof typeof RECORD_STATUS_TONES;

/** For visa and housing applications. */
export const APPLICATION_STATUS_TONES = {
  submitted: 'info',
  under_review: 'info',
  documents_required: 'warning',
  approved: 'success',
  issued: 'success',
  rejected: 'danger',
} satisfies Record<string, Tone>;
