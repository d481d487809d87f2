import { randomUUID } from 'node:crypto';
import { createLicence } from '../../dev/simulator/economy/licences.js';
import { getFineTable, issueFine } from '../../dev/simulator/police/fines.js';
import type { TenancyContracts, Visas } from '../../src/database/tables.generated.js';
import type { DeadlineType } from '../../src/modules/deadlines/schemas.js';
import { addDaysToDate, addMonthsToDate } from '../../src/utils/city-date.js';
import { signInVerified } from './identity.js';
import { createLinkedBill } from './payments.js';
import type { TestServer, TestUser } from './test-server.js';
import { createUserWithVehicle } from './vehicles.js';

// The simulator's visas and tenancy contracts are fixed, so these two are stored directly.

export async function storeVisa(server: TestServer, user: TestUser, columns: Partial<Visas>) {
  const visa: Visas = {
    userId: user.id,
    id: randomUUID(),
    number: '201/2025/7654321',
    holderNameAr: 'ريم سعيد',
    holderNameEn: 'Reem Saeed',
    relation: 'dependant',
    type: 'residency',
    status: 'active',
    expiry: '2029-03-15',
    updatedAt: server.clock.now(),
    ...columns,
  };
  await server.database.insertInto('visas').values(visa).execute();
  return visa;
}

export async function storeContract(
  server: TestServer,
  user: TestUser,
  columns: Partial<TenancyContracts>,
) {
  const contract: TenancyContracts = {
    userId: user.id,
    id: randomUUID(),
    number: '0120447100000001',
    propertyAr: 'فيلا 9',
    propertyEn: 'Villa 9',
    annualRentFils: 8_500_000,
    status: 'active',
    startDate: '2026-09-01',
    endDate: '2028-08-31',
    updatedAt: server.clock.now(),
    ...columns,
  };
  await server.database.insertInto('tenancyContracts').values(contract).execute();
  return contract;
}

/** Signs in a new user with a record that is due in `daysLeft` days. A bill or fine is AED 300. */
export async function createUserWithDeadline(
  server: TestServer,
  deadlineType: DeadlineType,
  daysLeft: number,
) {
  const { simulator } = server;
  const dueDate = addDaysToDate(simulator.getToday(), daysLeft);

  if (deadlineType === 'vehicle') {
    const { user, vehicle } = await createUserWithVehicle(server, { daysUntilExpiry: daysLeft });
    return { user, record: vehicle };
  }
  if (deadlineType === 'fine') {
    const { user, vehicle } = await createUserWithVehicle(server, { daysUntilExpiry: 300 });
    const fine = issueFine(simulator, vehicle, 30_000);
    getFineTable(simulator).set(fine.number, { ...fine, dueDate });
    return { user, record: (await user.get(`/fines?plate=${vehicle.plate}`)).body.items[0] };
  }

  const user = await signInVerified(server);
  switch (deadlineType) {
    case 'bill':
      return { user, record: await createLinkedBill(server, user, { dueDate }) };
    case 'visa':
      return { user, record: await storeVisa(server, user, { expiry: dueDate }) };
    case 'tenancy':
      return { user, record: await storeContract(server, user, { endDate: dueDate }) };
    case 'licence':
      createLicence(simulator, { subjectId: user.person.subjectId, expiry: dueDate });
      return { user, record: (await user.get('/licences')).body.items[0] };
    case 'vaccination': {
      const birthDate = addMonthsToDate(dueDate, -12);
      const child = (await user.post('/children', { name: 'Sami', birthDate })).body;
      await user.post(`/children/${child.id}/past-doses`);
      return { user, record: child };
    }
  }
}

export async function listDeadlines(user: TestUser, deadlineType: DeadlineType) {
  const { items } = (await user.get('/deadlines')).body;
  return items.filter((deadline) => deadline.deadlineType === deadlineType);
}

/** Every test starts on the same date, which the daily jobs would otherwise process only once. */
export async function resetDailyJobs(server: TestServer) {
  await server.database.deleteFrom('dailyJobCursors').execute();
}
