import type { Schema } from '@/types/api';
import type { BackendUser, TemporaryBackend } from './temporary-backend';

interface VehicleOwner extends BackendUser {
  vehicle: Schema<'Vehicle'>;
}

/** Signs in a new user with one new vehicle. `options` is the body of POST /control/vehicles. */
export async function createVehicleOwner(
  backend: TemporaryBackend,
  options: object = {},
): Promise<VehicleOwner> {
  const user = await backend.signIn();
  const request = await backend.callSimulator<object>('POST', '/control/vehicles', options);
  return { ...user, vehicle: await backend.callApi(user, 'POST', '/vehicles', request) };
}
