import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { storeQuote } from '../quotes/repository.js';
import type { Quote } from '../quotes/schemas.js';
import { quoteVehicleRenewal } from './gateway.js';
import { getUserVehicle } from './repository.js';
import { VEHICLE_RENEWAL_SERVICE } from './schemas.js';

export async function createVehicleRenewalQuote(
  { database, agencyGateway }: Dependencies,
  userId: string,
  vehicleId: string,
): Promise<Quote> {
  const { agencyReference, plate } = await getUserVehicle(database, userId, vehicleId);
  const { quote } = await agencyGateway.call(quoteVehicleRenewal, { agencyReference });
  if (!quote) {
    throw new ApiError('vehicle_not_renewable', `Vehicle ${vehicleId} is not eligible for renewal`);
  }
  return storeQuote(database, {
    ...quote,
    ...VEHICLE_RENEWAL_SERVICE,
    userId,
    subject: plate,
    debtReference: agencyReference,
  });
}
