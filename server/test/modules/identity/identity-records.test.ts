import { beforeEach, describe, expect, it } from 'vitest';
import { createLicence } from '../../../dev/simulator/economy/licences.js';
import { TEST_LOGINS } from '../../../dev/test-logins.js';
import {
  refreshIdentityRecords,
  type IdentityRecordSource,
} from '../../../src/modules/identity/identity-records.js';
import { LICENCE_SOURCE } from '../../../src/modules/licences/service.js';
import { TENANCY_SOURCE } from '../../../src/modules/tenancy/service.js';
import { searchVisas } from '../../../src/modules/visas/gateway.js';
import { VISA_SOURCE } from '../../../src/modules/visas/service.js';
import { signInVerified } from '../../support/identity.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const { dependencies } = server.app;
const { businessOwner, national } = TEST_LOGINS;

// Together, these tests request more codes for one ID than an hour allows.
beforeEach(() => server.database.deleteFrom('rateLimits').execute());

async function listStoredIds({ table }: IdentityRecordSource, userId: string) {
  const query = server.database.selectFrom(table).select('id').where('userId', '=', userId);
  return (await query.orderBy('id').execute()).map((row) => row.id);
}

describe.each([
  ['/visas', VISA_SOURCE, 2],
  ['/tenancy-contracts', TENANCY_SOURCE, 2],
  ['/licences', LICENCE_SOURCE, 3],
])('GET %s', (path, source, recordCount) => {
  async function signInWithRecords() {
    const user = await signInVerified(server, businessOwner);
    return { ...user, records: (await user.get(path)).body.items };
  }

  it('answers 403 until the ID is verified', async () => {
    const user = await server.signIn();

    expect((await user.get(path)).status).toBe(403);
  });

  it('keeps the ids across refreshes', async () => {
    const user = await signInWithRecords();
    server.clock.advance(1);

    await user.get(path);

    expect(await listStoredIds(source, user.id)).toEqual(user.records.map(({ id }) => id).sort());
  });

  it('answers 503 during an outage, and keeps the stored records', async () => {
    const user = await signInWithRecords();
    server.simulator.faults.set(source.agency, { mode: 'unavailable' });

    const response = await user.get(path);

    expect(response.body).toMatchObject({ status: 503, agency: source.agency });
    expect(await listStoredIds(source, user.id)).toHaveLength(recordCount);
  });

  it('loses the stored records when the ID moves to another account', async () => {
    const user = await signInWithRecords();

    await signInVerified(server, businessOwner);

    expect(await listStoredIds(source, user.id)).toEqual([]);
  });
});

describe('refreshIdentityRecords', () => {
  it("stores each user's own records from one gateway call", async () => {
    const firstUser = await signInVerified(server, businessOwner);
    const secondUser = await signInVerified(server, national);
    await server.database.deleteFrom('visas').execute();
    const previousCallCount = server.simulator.getCallCount(searchVisas);

    const subjectIds = [businessOwner.subjectId, national.subjectId];
    await refreshIdentityRecords(dependencies, VISA_SOURCE, subjectIds);

    expect(server.simulator.getCallCount(searchVisas)).toBe(previousCallCount + 1);
    expect(await listStoredIds(VISA_SOURCE, firstUser.id)).toHaveLength(2);
    expect(await listStoredIds(VISA_SOURCE, secondUser.id)).toHaveLength(1);
  });

  it('deletes a record that the agency no longer lists', async () => {
    const user = await signInVerified(server);
    const licence = createLicence(server.simulator, { subjectId: user.person.subjectId });
    await user.get('/licences');
    createLicence(server.simulator, { ...licence, subjectId: 'subject-new-owner' });

    await refreshIdentityRecords(dependencies, LICENCE_SOURCE, [user.person.subjectId]);

    expect(await listStoredIds(LICENCE_SOURCE, user.id)).toEqual([]);
  });

  it('stores nothing for a user who loses the ID during the gateway call', async () => {
    const user = await signInVerified(server, national);
    const fetchRows: typeof VISA_SOURCE.fetchRows = async (...fetchArguments) => {
      await signInVerified(server, national);
      return VISA_SOURCE.fetchRows(...fetchArguments);
    };

    await refreshIdentityRecords(dependencies, { ...VISA_SOURCE, fetchRows }, [national.subjectId]);

    expect(await listStoredIds(VISA_SOURCE, user.id)).toEqual([]);
  });
});
