import { describe, expect, it, vi } from 'vitest';
import { createProviderAccount } from '../../../dev/simulator/providers/accounts.js';
import { PoolTimeoutError } from '../../../src/database/errors.js';
import {
  createLinkedBill,
  createPaymentRequest,
  listCharges,
  reconcilePayments,
} from '../../support/payments.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();

function createTopUpRequest(refId: string, amountFils = 10_000) {
  return createPaymentRequest([{ kind: 'topup', refId, amountFils }]);
}

async function createUserWithAccount(provider) {
  const user = await server.signIn();
  const accountNumber = createProviderAccount(server.simulator, provider, []);
  const { id } = (await user.post('/linked-accounts', { provider, accountNumber })).body;
  return {
    user,
    id,
    accountNumber,
    getAccount: async () => (await user.get(`/top-ups/${provider}`)).body.items[0],
    payTopUp: async (amountFils: number) =>
      (await user.post('/payments', createTopUpRequest(id, amountFils))).body,
  };
}

describe('GET /top-ups/{provider}', () => {
  it("lists a linked account with its balance and the provider's limits", async () => {
    const { id, getAccount } = await createUserWithAccount('toll');

    expect(await getAccount()).toMatchObject({
      id,
      balanceFils: 0,
      amountOptions: { minimumFils: 5000, maximumFils: 5_000_000, stepFils: 5000 },
    });
  });

  it("omits another provider's accounts", async () => {
    const { user } = await createUserWithAccount('toll');

    expect((await user.get('/top-ups/customs')).body.items).toEqual([]);
  });

  it('offers only the amounts that fit under the balance cap', async () => {
    const { getAccount, payTopUp } = await createUserWithAccount('fare_card');

    await payTopUp(94_000);

    expect((await getAccount()).amountOptions).toMatchObject({
      maximumFils: 6000,
      presetsFils: [2000, 5000],
    });
  });

  it('rejects a provider that has no prepaid accounts', async () => {
    const user = await server.signIn();

    expect((await user.get('/top-ups/municipality')).status).toBe(400);
  });
});

describe('a top-up', () => {
  it.each(['toll', 'fare_card', 'customs'])(
    'puts the new %s balance on the receipt',
    async (agency) => {
      const { accountNumber, payTopUp } = await createUserWithAccount(agency);
      await payTopUp(10_000);

      const payment = await payTopUp(15_000);

      expect(payment.items).toMatchObject([
        { agency, subject: accountNumber, balanceFils: 25_000 },
      ]);
    },
  );

  it.each([
    ['toll', 4999, 'amount_below_minimum', { minimumFils: 5000 }],
    ['toll', 7500, 'amount_step_invalid', { stepFils: 5000 }],
    ['toll', 5_005_000, 'amount_above_maximum', { maximumFils: 5_000_000 }],
    ['fare_card', 749, 'amount_below_minimum', { minimumFils: 750 }],
    ['customs', 10_000_001, 'amount_above_maximum', { maximumFils: 10_000_000 }],
  ])('of %s by %i fils is rejected with %s', async (provider, amountFils, code, params) => {
    const { payTopUp } = await createUserWithAccount(provider);

    expect(await payTopUp(amountFils)).toMatchObject({ status: 422, code, params });
  });

  it('is rejected when the minimum no longer fits under the balance cap', async () => {
    const { payTopUp } = await createUserWithAccount('fare_card');
    await payTopUp(99_500);

    expect((await payTopUp(750)).code).toBe('balance_cap_reached');
  });

  it('cannot pass the balance cap by racing another', async () => {
    const { getAccount, payTopUp } = await createUserWithAccount('fare_card');

    await Promise.all([payTopUp(60_000), payTopUp(60_000)]);

    expect((await getAccount()).balanceFils).toBe(60_000);
  });

  it('names the provider when it is unavailable', async () => {
    const { payTopUp } = await createUserWithAccount('toll');
    server.simulator.faults.set('toll', { mode: 'unavailable' });

    expect(await payTopUp(5000)).toMatchObject({ status: 503, agency: 'toll' });
  });

  it("is not found for another user's account", async () => {
    const { id } = await createUserWithAccount('toll');
    const otherUser = await server.signIn();

    expect((await otherUser.post('/payments', createTopUpRequest(id))).status).toBe(404);
  });

  it('is not found for an account that has bills', async () => {
    const user = await server.signIn();
    const { linkedAccountId } = await createLinkedBill(server, user);

    expect((await user.post('/payments', createTopUpRequest(linkedAccountId))).status).toBe(404);
  });
});

describe('a top-up, which takes no debt lock,', () => {
  /** Fails the next transaction that records a charge. */
  function failNextRecording() {
    vi.spyOn(server.app.paymentHandlers, 'applyItems').mockRejectedValueOnce(
      new PoolTimeoutError('MySQL did not answer'),
    );
  }

  async function createUnrecordedCharge() {
    const { user, id } = await createUserWithAccount('toll');
    const request = createTopUpRequest(id);
    failNextRecording();
    expect((await user.post('/payments', request)).body.code).toBe('service_unavailable');
    const getPayment = async () => (await user.get(`/payments/${request.id}`)).body;
    return { user, id, request, getPayment };
  }

  it('is credited once when its request is repeated in parallel', async () => {
    const { user, id, getAccount } = await createUserWithAccount('toll');
    const request = createTopUpRequest(id);

    await Promise.all(Array.from({ length: 10 }, () => user.post('/payments', request)));

    expect((await getAccount()).balanceFils).toBe(10_000);
  });

  it('ends in a receipt when MySQL times out after the charge', async () => {
    const { request, getPayment } = await createUnrecordedCharge();

    await reconcilePayments(server);

    expect((await getPayment()).status).toBe('succeeded');
    expect(listCharges(server, request.id)).toHaveLength(1);
  });

  it('ends in a receipt when its account is unlinked while it is pending', async () => {
    const { user, id, getPayment } = await createUnrecordedCharge();
    await user.delete(`/linked-accounts/${id}`);

    await reconcilePayments(server);

    expect((await getPayment()).items).toMatchObject([{ agency: 'toll', balanceFils: 10_000 }]);
  });

  it('answers a repeat with the stored payment while its provider is unavailable', async () => {
    const { user, id } = await createUserWithAccount('toll');
    const request = createTopUpRequest(id);
    await user.post('/payments', request);
    server.simulator.faults.set('toll', { mode: 'unavailable' });

    expect((await user.post('/payments', request)).body.status).toBe('succeeded');
  });
});
