import { Type } from 'typebox';
import {
  findLicenceFines,
  findPlateFines,
  fineIssued,
  searchFines,
} from '../../../src/modules/fines/gateway.js';
import { normalizePlateKey, TypedPlate } from '../../../src/modules/vehicles/plates.js';
import { AmountFils } from '../../../src/schemas/common.js';
import type { SimulatorRoutes } from '../start-simulator.js';
import { findVehicle } from '../transport/vehicles.js';
import { getFineTable, issueFine, listPlateFines } from './fines.js';

const NewFine = Type.Object({ ...TypedPlate.properties, amountFils: AmountFils });

const fineRoutes: SimulatorRoutes = async (server, { simulator }) => {
  const fines = getFineTable(simulator);

  simulator.events.onPublish(fineIssued, (fine) => fines.set(fine.number, fine));

  simulator.creditHandlers.set('fine', ({ agencyReference, amountFils }) => {
    const fine = fines.get(agencyReference);
    if (fine?.status !== 'open') {
      return { failureCode: fine ? 'item_already_paid' : 'item_unavailable' };
    }
    if (fine.amountFils !== amountFils) {
      return { failureCode: 'amount_changed' };
    }
    return {
      applyCredit: () => {
        const version = fine.version + 1;
        fines.set(fine.number, { ...fine, status: 'paid', version });
        return { balance: { amountFils: 0, version } };
      },
    };
  });

  simulator.implementOperation(searchFines, ({ plates }) => ({
    items: listPlateFines(simulator, plates),
  }));

  simulator.implementOperation(findPlateFines, (plateKey) => {
    const items = listPlateFines(simulator, [plateKey]);
    return { items, isRegistered: items.length > 0 || Boolean(findVehicle(simulator, plateKey)) };
  });

  simulator.implementOperation(findLicenceFines, ({ licenceNumber }) => {
    const items = fines.listRows().filter((fine) => fine.licenceNumber === licenceNumber);
    return { items, isRegistered: items.length > 0 };
  });

  server.post('/control/fines', { schema: { body: NewFine } }, async ({ body }) =>
    issueFine(simulator, normalizePlateKey(body), body.amountFils),
  );
};

export default fineRoutes;
