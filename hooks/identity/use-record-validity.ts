import { RECORD_STATUS_TONES, type RecordStatus } from '@/constants/record-status';
import type { Tone } from '@/constants/theme';
import { countDaysBetween } from '@/utils/city-date';
import { useLocale } from '../use-locale';
import { useToday } from '../use-now';

const EXPIRY_WARNING_DAYS = 30;

interface RecordValidity<Status> {
  status: Status | 'expired';
  tone: Tone;
  /** The days until or since the expiry. Null for a record that is not in force for another reason. */
  expiryText: string | null;
}

/** A cached record can be older than its expiry, so the date overrides the status `active`. */
export function useRecordValidity<Status extends RecordStatus>(
  status: Status,
  expiry: string,
): RecordValidity<Status> {
  const { t } = useLocale();
  const daysLeft = countDaysBetween(useToday(), expiry);

  if (daysLeft < 0 && (status === 'active' || status === 'expired')) {
    const expiryText = t('identity.daysSinceExpiry', { count: -daysLeft });
    return { status: 'expired', tone: RECORD_STATUS_TONES.expired, expiryText };
  }
  if (status !== 'active') {
    return { status, tone: RECORD_STATUS_TONES[status], expiryText: null };
  }
  return {
    status,
    tone: daysLeft <= EXPIRY_WARNING_DAYS ? 'warning' : RECORD_STATUS_TONES.active,
    expiryText:
      daysLeft === 0 ? t('identity.expiresToday') : t('identity.daysLeft', { count: daysLeft }),
  };
}
