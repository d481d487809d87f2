import { expect, it } from 'vitest';
import { createPaymentRequest } from '../../support/payments.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const user = await server.signIn();

async function payDonation(refId: string, amountFils = 5000) {
  const request = createPaymentRequest([{ kind: 'donation', refId, amountFils }]);
  return (await user.post('/payments', request)).body;
}

it('describes a foundation in both languages', async () => {
  expect((await user.get('/foundations/charity_b')).body.mission).toEqual({
    ar: expect.stringContaining('التعليم'),
    en: expect.stringContaining('education'),
  });
});

it.each(['charity_a', 'charity_b'])('gives a receipt for a donation to %s', async (agency) => {
  expect(await payDonation(agency, 1999)).toMatchObject({
    status: 'succeeded',
    items: [{ kind: 'donation', agency, amountFils: 1999 }],
  });
});

it('accepts parallel donations to one foundation', async () => {
  const payments = await Promise.all([payDonation('charity_a'), payDonation('charity_a')]);

  expect(payments).toMatchObject([{ status: 'succeeded' }, { status: 'succeeded' }]);
});

it("rejects a donation below the foundation's minimum", async () => {
  expect(await payDonation('charity_a', 99)).toMatchObject({
    code: 'amount_below_minimum',
    params: { minimumFils: 100 },
  });
});

it('rejects a donation to an agency that is not a foundation', async () => {
  expect((await payDonation('police')).code).toBe('not_found');
});

it('accepts a donation while the other foundation is unavailable', async () => {
  server.simulator.faults.set('charity_a', { mode: 'unavailable' });

  expect((await payDonation('charity_b')).status).toBe('succeeded');
});
