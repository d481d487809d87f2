import { ApiError } from '../../errors/api-error.js';
import { normalizeCode } from '../../input/identifiers.js';
import { formatPlateKey, normalizePlateKey } from '../vehicles/plates.js';
import type { ParkingKey } from './gateway.js';
import type { ParkingQuery } from './schemas.js';

export function normalizeParkingKey(query: ParkingQuery): ParkingKey {
  const plateKey = normalizePlateKey(query);
  const zone = normalizeCode(query.zone);
  if (!/^\d{3}[A-Z]{1,2}$/.test(zone)) {
    throw new ApiError('zone_invalid', 'zone must be 3 digits and 1-2 letters');
  }
  return { ...plateKey, zone };
}

export function formatParkingKey(key: ParkingKey): string {
  return `${formatPlateKey(key)}:${key.zone}`;
}
