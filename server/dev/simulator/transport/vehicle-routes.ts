import {
  findRegistration,
  quoteVehicleRenewal,
  searchRegistrations,
  type Registration,
} from '../../../src/modules/vehicles/gateway.js';
import { formatPlateKey } from '../../../src/modules/vehicles/plates.js';
import { VEHICLE_RENEWAL_SERVICE } from '../../../src/modules/vehicles/schemas.js';
import { registerQuotedService } from '../payments/quotes.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { getRenewalTerms } from './renewal-terms.js';
import {
  findVehicle,
  getVehicleTable,
  NewVehicle,
  registerVehicle,
  type RegisteredVehicle,
} from './vehicles.js';

const vehicleRoutes: SimulatorRoutes = async (server, { simulator }) => {
  const vehicles = getVehicleTable(simulator);

  function describeRegistration(vehicle: RegisteredVehicle): Registration {
    const { emirate, plate, model, modelYear, expiry } = vehicle;
    const agencyReference = formatPlateKey(vehicle);
    const renewalTerms = getRenewalTerms(simulator, vehicle);
    return { agencyReference, emirate, plate, model, modelYear, expiry, renewalTerms };
  }

  const issueQuote = registerQuotedService<RegisteredVehicle>(simulator, {
    ...VEHICLE_RENEWAL_SERVICE,
    findFailure(quotedVehicle) {
      const vehicle = findVehicle(simulator, quotedVehicle);
      if (vehicle?.expiry !== quotedVehicle.expiry) {
        return 'item_already_paid';
      }
      return getRenewalTerms(simulator, vehicle).blockers.length > 0 ? 'item_unavailable' : null;
    },
    applyCredit(vehicle) {
      const { newExpiry } = getRenewalTerms(simulator, vehicle);
      vehicles.set(formatPlateKey(vehicle), { ...vehicle, expiry: newExpiry });
      return { expiryDate: newExpiry };
    },
  });

  simulator.implementOperation(findRegistration, (request) => {
    const vehicle = findVehicle(simulator, request);
    const isMatch = vehicle?.trafficFileNumber === request.trafficFileNumber;
    return { registration: isMatch ? describeRegistration(vehicle) : null };
  });

  simulator.implementOperation(searchRegistrations, ({ agencyReferences }) => ({
    items: agencyReferences
      .flatMap((agencyReference) => vehicles.get(agencyReference) ?? [])
      .map(describeRegistration),
  }));

  simulator.implementOperation(quoteVehicleRenewal, ({ agencyReference }) => {
    const vehicle = vehicles.get(agencyReference);
    if (!vehicle) {
      return { quote: null };
    }
    const { blockers, feeFils } = getRenewalTerms(simulator, vehicle);
    return { quote: blockers.length === 0 ? issueQuote(vehicle, feeFils) : null };
  });

  server.post('/control/vehicles', { schema: { body: NewVehicle } }, async ({ body }) =>
    registerVehicle(simulator, body),
  );
};

export default vehicleRoutes;
