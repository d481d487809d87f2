import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { getDistanceMeters } from '../../utils/distance.js';
import { DAY_MS } from '../../utils/time.js';
import { getJourneyPlan } from './gateway.js';
import type { JourneyPlan, JourneyQuery } from './schemas.js';

const MIN_JOURNEY_METERS = 20;
const MAX_DAYS_FROM_NOW = 366;

/** The date-time format admits values that `Date` cannot parse, such as a leap second. */
function parseDeparture(departsAt: string, now: Date): Date {
  const departure = new Date(departsAt);
  const daysFromNow = Math.abs(departure.getTime() - now.getTime()) / DAY_MS;
  if (Number.isNaN(daysFromNow) || daysFromNow > MAX_DAYS_FROM_NOW) {
    throw new ApiError(
      'validation_failed',
      `departsAt must be within ${MAX_DAYS_FROM_NOW} days of now`,
    );
  }
  return departure;
}

export async function planJourneys(
  { agencyGateway, clock }: Dependencies,
  query: JourneyQuery,
): Promise<JourneyPlan> {
  const origin = { lat: query.fromLat, lng: query.fromLng };
  const destination = { lat: query.toLat, lng: query.toLng };
  const departure = query.departsAt ? parseDeparture(query.departsAt, clock.now()) : clock.now();
  if (getDistanceMeters(origin, destination) < MIN_JOURNEY_METERS) {
    throw new ApiError(
      'journey_endpoints_identical',
      `origin and destination are less than ${MIN_JOURNEY_METERS} m apart`,
    );
  }

  const departsAt = departure.toISOString();
  const { plan } = await agencyGateway.call(getJourneyPlan, { origin, destination, departsAt });
  if (!plan) {
    throw new ApiError('journey_outside_city', 'origin or destination is outside the service area');
  }
  return plan;
}
