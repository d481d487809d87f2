import { RECORD_STATUS_TONES, type RecordStatus } from '@/constants/record-status';
import type { Tone } from '@/constants/theme';
import { countDaysBetween } from '@/utils/city-date';
import { useLocale } from '../use-locale';
import { useToday } from '../use-now';

const EXPIRY_WARNING_DAYS = 30;
/** A record that expired longer ago than this is no longer highlighted. */
const RECENT_EXPIRY_DAYS = 90;

interface RecordValidity<Status> {
  status: Status | 'expired';
  tone: Tone;
  /** The days left of an active record, or the days since a recent expiry. */
  expiryText: string | null;
}

/** A cached record can be older than its expiry, so the date overrides the status `active`. */
export function useRecordValidity<Status extends RecordStatus>(
  status: Status,
  expiry: string,
): RecordValidity<Status> {
  const { t } = useLocale();
  const daysLeft = countDaysBetween(useToday(), expiry);
  const hasExpired = daysLeft < 0 && (status === 'active' || status === 'expired');

  if (hasExpired && -daysLeft > RECENT_EXPIRY_DAYS) {
    return { status: 'expired', tone: 'neutral', expiryText: null };
  }
  if (hasExpired) {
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
