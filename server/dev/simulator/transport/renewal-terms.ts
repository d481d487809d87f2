import type { RenewalBlocker, RenewalTerms } from '../../../src/modules/vehicles/gateway.js';
import { addDaysToDate, addMonthsToDate } from '../../../src/utils/city-date.js';
import { listPlateFines } from '../police/fines.js';
import type { Simulator } from '../simulator.js';
import type { RegisteredVehicle } from './vehicles.js';

const RENEWAL_FEE_FILS = 37_000;
const RENEWAL_WINDOW_DAYS = 150;
const REGISTRATION_MONTHS = 12;

function listUnmetRequirements(simulator: Simulator, vehicle: RegisteredVehicle): RenewalBlocker[] {
  const blockers: RenewalBlocker[] = [];
  if (listPlateFines(simulator, [vehicle]).some((fine) => fine.status === 'open')) {
    blockers.push('open_fines');
  }
  if (vehicle.requiresTest) {
    blockers.push('test_required');
  }
  if (!vehicle.isInsured) {
    blockers.push('insurance_required');
  }
  return blockers;
}

export function getRenewalTerms(simulator: Simulator, vehicle: RegisteredVehicle): RenewalTerms {
  const today = simulator.getToday();
  const earliestDate = addDaysToDate(vehicle.expiry, -RENEWAL_WINDOW_DAYS);
  const startDate = vehicle.expiry < today ? today : vehicle.expiry;
  return {
    feeFils: RENEWAL_FEE_FILS,
    earliestDate,
    newExpiry: addMonthsToDate(startDate, REGISTRATION_MONTHS),
    blockers: today < earliestDate ? ['too_early'] : listUnmetRequirements(simulator, vehicle),
  };
}
