import type { Schema } from './api';
import type { IconName } from './icons';

export type Submission = Schema<'FeedbackTicket' | 'ViolationReport' | 'MaintenanceRequest'>;

/** Names both the first path segment and the dictionary of one kind of submission. */
export type SubmissionArea = 'feedback' | 'violations' | 'maintenance';

export interface SubmissionHeading {
  icon: IconName;
  title: string;
  subtitle?: string;
}

/** The values that every submission form has. */
export interface SubmissionValues {
  text: string;
  photoBase64: string | null;
}
