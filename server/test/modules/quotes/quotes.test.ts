import { describe, expect, it } from 'vitest';
import { QUOTE_VALIDITY_MS } from '../../../dev/simulator/payments/quotes.js';
import { DAY_MS } from '../../../src/utils/time.js';
import { listCharges, reconcilePayments } from '../../support/payments.js';
import { payQuote } from '../../support/quotes.js';
import { startTestServer } from '../../support/test-server.js';
import { createRenewalQuote, createUserWithVehicle } from '../../support/vehicles.js';

const server = await startTestServer();

async function createUserWithQuote() {
  const { user, vehicle } = await createUserWithVehicle(server);
  return { user, vehicle, quote: await createRenewalQuote(user, vehicle) };
}

describe('paying a quote', () => {
  it('rejects an amount other than the quoted one', async () => {
    const { user, quote } = await createUserWithQuote();

    const response = await payQuote(user, { ...quote, amountFils: 100 });

    expect(response.body).toMatchObject({ status: 409, code: 'amount_changed' });
  });

  it('rejects an expired quote', async () => {
    const { user, quote } = await createUserWithQuote();
    server.clock.advance(QUOTE_VALIDITY_MS);

    expect((await payQuote(user, quote)).body.code).toBe('quote_expired');
  });

  it('rejects a paid quote', async () => {
    const { user, quote } = await createUserWithQuote();
    await payQuote(user, quote);

    expect((await payQuote(user, quote)).body.code).toBe('item_already_paid');
  });

  it("answers 404 for another user's quote", async () => {
    const { quote } = await createUserWithQuote();

    expect((await payQuote(await server.signIn(), quote)).status).toBe(404);
  });

  it('answers 404 for a quote of another kind', async () => {
    const { user, quote } = await createUserWithQuote();

    expect((await payQuote(user, { ...quote, kind: 'parking' })).status).toBe(404);
  });

  it('locks every quote of a subject while one is being paid', async () => {
    const { user, vehicle, quote } = await createUserWithQuote();
    const secondQuote = await createRenewalQuote(user, vehicle);
    server.simulator.faults.set('payments', { mode: 'drop_response' });
    await payQuote(user, quote);

    expect((await payQuote(user, secondQuote)).body.code).toBe('payment_in_progress');
  });

  it('does not charge a second quote once its subject is paid', async () => {
    const { user, vehicle, quote } = await createUserWithQuote();
    const secondQuote = await createRenewalQuote(user, vehicle);
    await payQuote(user, quote);

    const payment = (await payQuote(user, secondQuote)).body;

    expect(payment).toMatchObject({ status: 'failed', failureCode: 'item_already_paid' });
    expect(listCharges(server, payment.id)).toEqual([]);
  });
});

describe('retention of unpaid quotes', () => {
  async function runJobAfterRetention() {
    server.clock.advance(2 * DAY_MS);
    await server.app.jobs.runOnce('delete-expired-rows');
  }

  function findQuote(id: string) {
    return server.database.selectFrom('quotes').selectAll().where('id', '=', id).executeTakeFirst();
  }

  it('deletes a quote that expired unpaid', async () => {
    const { quote } = await createUserWithQuote();

    await runJobAfterRetention();

    expect(await findQuote(quote.id)).toBeUndefined();
  });

  it('keeps a paid quote', async () => {
    const { user, quote } = await createUserWithQuote();
    await payQuote(user, quote);

    await runJobAfterRetention();

    expect(await findQuote(quote.id)).toMatchObject({ isPaid: true });
  });

  it('keeps the quote of a pending payment for its reconciliation', async () => {
    const { user, quote } = await createUserWithQuote();
    server.simulator.faults.set('payments', { mode: 'drop_response' });
    await payQuote(user, quote);
    server.simulator.faults.clear();

    await runJobAfterRetention();
    await reconcilePayments(server);

    expect(await findQuote(quote.id)).toMatchObject({ isPaid: true });
  });
});
