import { convertToCityTime } from './city-date';

export function getPartOfDay(nowMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = convertToCityTime(nowMs).getHours();
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

/** Keeps a compound given name, such as "عبد الله" or "Abdul Rahman", whole. */
export function getGivenName(fullName: string): string {
  return /^((عبد|أبو|أم|abdul|abdel|abu)\s+)?\S+/i.exec(fullName)?.[0] ?? fullName;
}
