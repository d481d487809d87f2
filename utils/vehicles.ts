import type { Tone } from '@/constants/theme';
import { countDaysBetween } from './city-date';

const EXPIRY_WARNING_DAYS = 30;

interface RegistrationState {
  status: 'valid' | 'expiring' | 'expired';
  tone: Tone;
}

export function getRegistrationState(expiry: string, today: string): RegistrationState {
  const remainingDayCount = countDaysBetween(today, expiry);
  if (remainingDayCount < 0) {
    return { status: 'expired', tone: 'danger' };
  }
  return remainingDayCount <= EXPIRY_WARNING_DAYS
    ? { status: 'expiring', tone: 'warning' }
    : { status: 'valid', tone: 'success' };
}
