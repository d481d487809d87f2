import { afterEach, describe, expect, it, vi } from 'vitest';
import { findAccount } from '../../src/modules/linked-accounts/gateway.js';
import type { Provider } from '../../src/schemas/agencies.js';
import { createBillItem, createLinkedBill, createPaymentRequest } from '../support/payments.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ GATEWAY_TIMEOUT_MS: 2000 });
const { simulator } = server;

afterEach(() => vi.useRealTimers());

/** A reachable provider answers account_not_found. */
async function linkUnknownAccount(provider: Provider) {
  const user = await server.signIn();
  return (await user.post('/linked-accounts', { provider, accountNumber: '1' })).body;
}

async function openCircuit(provider: Provider) {
  // The breaker reads the system time, which stays frozen until a test advances it.
  vi.useFakeTimers({ toFake: ['Date'] });
  simulator.faults.set(provider, { mode: 'unavailable' });
  await Promise.all(Array.from({ length: 10 }, () => linkUnknownAccount(provider)));
  simulator.faults.clear();
}

it.each(['unavailable', 'timeout', 'drop_response', 'delay', 'invalid_body'] as const)(
  'confines fault %s to its agency',
  async (mode) => {
    simulator.faults.set('toll', { mode, delayMs: 60_000 });

    const [affected, unaffected] = await Promise.all([
      linkUnknownAccount('toll'),
      linkUnknownAccount('customs'),
    ]);

    expect(affected).toMatchObject({ status: 503, code: 'agency_unavailable', agency: 'toll' });
    expect(unaffected.code).toBe('account_not_found');
  },
);

describe('circuit breaker', () => {
  it('stops calling an agency after 10 consecutive failures', async () => {
    await openCircuit('telecom_a');
    const initialCallCount = simulator.getCallCount(findAccount);

    expect((await linkUnknownAccount('telecom_a')).code).toBe('agency_unavailable');
    expect(simulator.getCallCount(findAccount)).toBe(initialCallCount);
  });

  it('calls the agency again after 5 seconds', async () => {
    await openCircuit('telecom_b');

    vi.advanceTimersByTime(5000);

    expect((await linkUnknownAccount('telecom_b')).code).toBe('account_not_found');
  });

  it('lists the agency on Home for 30 seconds', async () => {
    await openCircuit('fare_card');

    expect((await server.guest.get('/home')).body.unavailableAgencies).toContain('fare_card');
    server.clock.advance(30_000);
    expect((await server.guest.get('/home')).body.unavailableAgencies).toEqual([]);
  });

  it('refuses a payment before storing it while the payments circuit is open', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const user = await server.signIn();
    const request = createPaymentRequest([createBillItem(await createLinkedBill(server, user))]);
    simulator.faults.set('payments', { mode: 'unavailable' });
    const { paymentGateway } = server.app.dependencies;
    await Promise.allSettled(
      Array.from({ length: 10 }, () => paymentGateway.cancelPayment(request.id)),
    );

    const response = await user.post('/payments', request);

    expect(response.body).toMatchObject({ status: 503, agency: 'payments' });
    expect((await user.get(`/payments/${request.id}`)).status).toBe(404);
  });
});
