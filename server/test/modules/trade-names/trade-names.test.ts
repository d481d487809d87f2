import { describe, expect, it } from 'vitest';
import { createRandomDigits } from '../../../dev/simulator/random.js';
import {
  tradeNameStatusChanged,
  type TradeNameStatus,
} from '../../../src/modules/trade-names/gateway.js';
import { MAX_TRADE_NAME_LENGTH } from '../../../src/modules/trade-names/schemas.js';
import { DAY_MS } from '../../../src/utils/time.js';
import { deliverEvent } from '../../support/gateway-events.js';
import { listCharges, reconcilePayments } from '../../support/payments.js';
import { payQuote } from '../../support/quotes.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();

function createUniqueName() {
  const suffix = createRandomDigits(8);
  return {
    nameAr: `مخبز الفجر ${suffix}`,
    nameEn: `Dawn Bakery ${suffix}`,
    activityCode: '107101',
  };
}

/** Checks `name` as a new user. */
async function checkName(name = createUniqueName()) {
  const user = await server.signIn();
  return { user, ...(await user.post('/trade-names/checks', name)).body };
}

async function reserveName(name = createUniqueName()) {
  const { user, quote } = await checkName(name);
  const [item] = (await payQuote(user, quote)).body.items;
  return { user, id: quote.id, number: item.confirmationNumber };
}

describe('GET /trade-activities', () => {
  it.each([
    ['BAKERY', ['107101']],
    ['المَخبز', ['107101']],
    ['استشارات اداريه', ['702001']],
    ['٩٦٠ ٢', ['960201', '960202']],
    ['%', []],
  ])('matches %s to codes %j for a guest', async (query, expectedCodes) => {
    const response = await server.guest.get(`/trade-activities?query=${encodeURIComponent(query)}`);

    expect(response.body.items.map(({ code }) => code)).toEqual(expectedCodes);
  });
});

describe('POST /trade-names/checks', () => {
  it('quotes the fee for an acceptable name', async () => {
    expect(await checkName()).toMatchObject({
      rejections: [],
      quote: { kind: 'trade_name', amountFils: 62_000 },
      holdDayCount: 60,
    });
  });

  it.each([
    ['nameEn', 'golden-FALCON', /already taken/],
    ['nameAr', 'صقر ذهبي', /already taken/],
    ['nameEn', 'Dubai Bakery', /restricted/],
    ['nameAr', 'النور للتأمين', /restricted/],
    ['nameAr', 'مخبز الرحمن', /name of God/],
    ['nameEn', 'Police Bakery', /government body/],
    ['nameEn', 'Stupid Bread', /decency/],
    ['nameEn', 'Sunrise Real Estate', /different activity/],
  ])('rejects %s "%s" with its reason and no quote', async (field, name, expectedReason) => {
    const check = await checkName({ ...createUniqueName(), [field]: name });

    expect(check).toMatchObject({
      quote: null,
      rejections: [{ field, reason: { en: expect.stringMatching(expectedReason) } }],
    });
  });

  it('accepts a word that only contains a restricted word', async () => {
    const check = await checkName({ ...createUniqueName(), nameEn: 'Riverbank Café & Co.' });

    expect(check.rejections).toEqual([]);
  });

  it.each([
    ['arabic_name_invalid', { nameAr: 'Dawn' }],
    ['arabic_name_invalid', { nameAr: 'ﷺ'.repeat(80) }],
    ['english_name_invalid', { nameEn: 'الفجر' }],
    ['english_name_invalid', { nameEn: '    ' }],
    ['english_name_invalid', { nameEn: '<b>Dawn</b>' }],
    ['trade_activity_not_found', { activityCode: '0' }],
  ])('answers %s for invalid input %#', async (code, override) => {
    expect(await checkName({ ...createUniqueName(), ...override })).toMatchObject({
      status: 422,
      code,
    });
  });
});

describe('reservations', () => {
  it("lists a paid name under the receipt's number, held for 60 days", async () => {
    const name = createUniqueName();

    const { user, number } = await reserveName(name);

    expect((await user.get('/trade-names')).body.items).toMatchObject([
      { ...name, number, status: 'reserved', expiry: '2027-05-14' },
    ]);
  });

  it('reserves names of MAX_TRADE_NAME_LENGTH characters', async () => {
    const nameAr = 'ب'.repeat(MAX_TRADE_NAME_LENGTH);
    const nameEn = 'É'.repeat(MAX_TRADE_NAME_LENGTH);

    const { user } = await reserveName({ ...createUniqueName(), nameAr, nameEn });

    expect((await user.get('/trade-names')).body.items).toMatchObject([{ nameAr, nameEn }]);
  });

  it("omits another user's name", async () => {
    await reserveName();
    const otherUser = await server.signIn();

    expect((await otherUser.get('/trade-names')).body.items).toEqual([]);
  });

  it('omits a name that was only checked', async () => {
    const { user } = await checkName();

    expect((await user.get('/trade-names')).body.items).toEqual([]);
  });

  it.each(['nameEn', 'nameAr'])(
    'charges one of two users who pay for the same %s',
    async (field) => {
      const name = createUniqueName();
      const checks = [
        await checkName(name),
        await checkName({ ...createUniqueName(), [field]: name[field] }),
      ];

      const responses = await Promise.all(checks.map(({ user, quote }) => payQuote(user, quote)));

      expect(listCharges(server, ...responses.map(({ body }) => body.id))).toHaveLength(1);
    },
  );

  it.each([
    [2, 60],
    [0, 61],
  ])('gives %i rejections for a name reserved %i days ago', async (rejectionCount, dayCount) => {
    const name = createUniqueName();
    await reserveName(name);

    server.clock.advance(dayCount * DAY_MS);

    expect((await checkName(name)).rejections).toHaveLength(rejectionCount);
  });
});

describe('the trade_name_status_changed event', () => {
  it('stores the status and its reason', async () => {
    const { user, number } = await reserveName();
    const reason = { ar: 'علامة تجارية مسجّلة', en: 'A registered trademark' };

    await deliverEvent(server, tradeNameStatusChanged, { number, status: 'rejected', reason });

    expect((await user.get('/trade-names')).body.items).toMatchObject([
      { status: 'rejected', reason },
    ]);
  });

  it('notifies the owner once per change', async () => {
    const { user, id, number } = await reserveName();

    await deliverEvent(server, tradeNameStatusChanged, { number, status: 'pending' });
    await deliverEvent(server, tradeNameStatusChanged, { number, status: 'pending' });

    const notifications = await server.database
      .selectFrom('notifications')
      .select(['userId', 'kind'])
      .where('recordId', '=', id)
      .execute();
    expect(notifications).toEqual([{ userId: user.id, kind: 'trade_name' }]);
  });
});

describe('a status event during a pending payment', () => {
  const JOB_NAME = `handle-deferred-events:${tradeNameStatusChanged.type}`;

  async function reserveNameAfterEvent(status: TradeNameStatus) {
    const { user, quote } = await checkName();
    server.simulator.faults.set('payments', { mode: 'drop_response' });
    const payment = (await payQuote(user, quote)).body;
    server.simulator.faults.clear();
    const charge = await server.app.dependencies.paymentGateway.cancelPayment(payment.id);
    const number = charge.creditResults[0].confirmationNumber;
    await deliverEvent(server, tradeNameStatusChanged, { number, status });
    await reconcilePayments(server);
    return { user, number };
  }

  it('is applied after the payment has succeeded', async () => {
    const { user } = await reserveNameAfterEvent('rejected');

    await server.app.jobs.runOnce(JOB_NAME);

    expect((await user.get('/trade-names')).body.items).toMatchObject([{ status: 'rejected' }]);
  });

  it('does not overwrite a later event', async () => {
    const { user, number } = await reserveNameAfterEvent('pending');
    await deliverEvent(server, tradeNameStatusChanged, { number, status: 'rejected' });

    await server.app.jobs.runOnce(JOB_NAME);

    expect((await user.get('/trade-names')).body.items).toMatchObject([{ status: 'rejected' }]);
  });
});
