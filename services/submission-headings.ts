import type { TFunction } from 'i18next';
import { AGENCY_ICONS } from '@/constants/agencies';
import { MAINTENANCE_CATEGORY_ICONS, VIOLATION_CATEGORY_ICONS } from '@/constants/submissions';
import type { Schema } from '@/types/api';
import type { SubmissionHeading } from '@/types/submissions';

export function getTicketHeading(
  { agency, type }: Schema<'FeedbackTicket'>,
  t: TFunction,
): SubmissionHeading {
  return {
    icon: AGENCY_ICONS[agency],
    title: t(`agencies.${agency}`),
    subtitle: t(`feedback.types.${type}`),
  };
}

export function getViolationHeading(
  { category }: Schema<'ViolationReport'>,
  t: TFunction,
): SubmissionHeading {
  return {
    icon: VIOLATION_CATEGORY_ICONS[category],
    title: t(`violations.categories.${category}`),
  };
}

export function getMaintenanceHeading(
  { category }: Schema<'MaintenanceRequest'>,
  t: TFunction,
): SubmissionHeading {
  return {
    icon: MAINTENANCE_CATEGORY_ICONS[category],
    title: t(`maintenance.categories.${category}`),
  };
}
