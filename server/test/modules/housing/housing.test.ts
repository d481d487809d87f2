import { describe, expect, it } from 'vitest';
import { RENT_BANDS } from '../../../dev/simulator/land/tenancy-fixtures.js';
import { TEST_LOGINS } from '../../../dev/test-logins.js';
import { listRentBands } from '../../../src/modules/calculators/gateway.js';
import { signInVerified } from '../../support/identity.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();

describe('GET /rent-bands', () => {
  it("gives a guest the gateway's bands", async () => {
    expect((await server.guest.get('/rent-bands')).body.items).toEqual(RENT_BANDS);
  });

  it('calls the gateway once for repeated reads', async () => {
    await Promise.all([1, 2, 3].map(() => server.guest.get('/rent-bands')));

    expect(server.simulator.getCallCount(listRentBands)).toBe(1);
  });
});

describe('GET /tenancy-contracts', () => {
  it('lists the active contract before the expired one', async () => {
    const user = await signInVerified(server, TEST_LOGINS.resident);

    expect((await user.get('/tenancy-contracts')).body.items).toMatchObject([
      { status: 'active', start: '2026-06-28', end: '2027-06-27', annualRentFils: 8_500_000 },
      { status: 'expired' },
    ]);
  });
});

describe('GET /housing-applications', () => {
  it("lists a national's own applications", async () => {
    const user = await signInVerified(server, TEST_LOGINS.national);

    expect((await user.get('/housing-applications')).body.items).toMatchObject([
      { id: '48120736', status: 'under_review' },
      { id: '46033519', status: 'approved' },
    ]);
  });

  it('answers 403 to an unverified user', async () => {
    const user = await server.signIn();

    expect((await user.get('/housing-applications')).status).toBe(403);
  });

  it('answers 403 to a verified user who is not a national', async () => {
    const user = await signInVerified(server);

    expect((await user.get('/housing-applications')).status).toBe(403);
  });
});
