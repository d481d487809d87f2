import { registerVehicle, type NewVehicle } from '../../dev/simulator/transport/vehicles.js';
import type { TestServer, TestUser } from './test-server.js';

/** Signs in a new user and adds a new vehicle. `request` adds the same vehicle to another user. */
export async function createUserWithVehicle(server: TestServer, options?: NewVehicle) {
  const user = await server.signIn();
  const request = registerVehicle(server.simulator, options);
  const vehicle = (await user.post('/vehicles', request)).body;
  return { user, vehicle, request };
}

export async function createRenewalQuote(user: TestUser, vehicle: { id: string }) {
  return (await user.post(`/vehicles/${vehicle.id}/renewal-quotes`)).body;
}
