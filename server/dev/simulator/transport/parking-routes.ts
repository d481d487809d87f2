import {
  getParkingPrices,
  quoteParking,
  type ParkingKey,
  type ParkingPrices,
  type ParkingRefusal,
} from '../../../src/modules/parking/gateway.js';
import { formatParkingKey } from '../../../src/modules/parking/parking-key.js';
import { PARKING_SERVICE } from '../../../src/modules/parking/schemas.js';
import { registerQuotedService } from '../payments/quotes.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { PARKING_ZONES, type ParkingZone } from './parking-fixtures.js';
import { findFreePeriodEnd, getSessionEnd } from './parking-hours.js';
import { findVehicle } from './vehicles.js';

interface QuotedParking {
  key: ParkingKey;
  zone: ParkingZone;
  minutes: number;
  previousEndsAt: string | undefined;
}

const parkingRoutes: SimulatorRoutes = async (_server, { simulator }) => {
  const sessionEnds = simulator.getTable<string>('parking_session_ends');

  function findActiveSessionEnd(key: ParkingKey): string | null {
    const endsAt = sessionEnds.get(formatParkingKey(key));
    return endsAt && new Date(endsAt) > simulator.clock.now() ? endsAt : null;
  }

  function getSessionStart(key: ParkingKey): Date {
    return new Date(findActiveSessionEnd(key) ?? simulator.clock.now());
  }

  function resolveZone(key: ParkingKey): { zone?: ParkingZone; refusal: ParkingRefusal | null } {
    if (!findVehicle(simulator, key)) {
      return { refusal: 'plate_not_found' };
    }
    const zone = PARKING_ZONES.get(key.zone);
    return { zone, refusal: zone ? null : 'zone_not_found' };
  }

  function calculatePrices(key: ParkingKey, zone: ParkingZone): ParkingPrices {
    const startsAt = getSessionStart(key);
    const freeUntil = findFreePeriodEnd(zone, startsAt)?.toISOString() ?? null;
    const options = Object.entries(zone.priceFilsByMinutes).map(([minutes, amountFils]) => ({
      minutes: Number(minutes),
      amountFils,
      endsAt: getSessionEnd(zone, startsAt, Number(minutes)).toISOString(),
    }));
    const paidUntil = findActiveSessionEnd(key);
    return { ...key, zoneName: zone.name, paidUntil, freeUntil, options: freeUntil ? [] : options };
  }

  const issueQuote = registerQuotedService<QuotedParking>(simulator, {
    ...PARKING_SERVICE,
    findFailure({ key, zone, previousEndsAt }) {
      if (sessionEnds.get(formatParkingKey(key)) !== previousEndsAt) {
        return 'item_already_paid';
      }
      return findFreePeriodEnd(zone, getSessionStart(key)) ? 'item_unavailable' : null;
    },
    applyCredit({ key, zone, minutes }) {
      const endsAt = getSessionEnd(zone, getSessionStart(key), minutes).toISOString();
      sessionEnds.set(formatParkingKey(key), endsAt);
      return { endsAt };
    },
  });

  simulator.implementOperation(getParkingPrices, (key) => {
    const { zone, refusal } = resolveZone(key);
    return { prices: zone ? calculatePrices(key, zone) : null, refusal };
  });

  simulator.implementOperation(quoteParking, ({ minutes, ...key }) => {
    const { zone, refusal } = resolveZone(key);
    if (!zone) {
      return { quote: null, refusal };
    }
    if (findFreePeriodEnd(zone, getSessionStart(key))) {
      return { quote: null, refusal: 'parking_free' as const };
    }
    const amountFils = zone.priceFilsByMinutes[minutes];
    if (amountFils === undefined) {
      return { quote: null, refusal: 'parking_duration_invalid' as const };
    }
    const previousEndsAt = sessionEnds.get(formatParkingKey(key));
    return { quote: issueQuote({ key, zone, minutes, previousEndsAt }, amountFils), refusal: null };
  });
};

export default parkingRoutes;
