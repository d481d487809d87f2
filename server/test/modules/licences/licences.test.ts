import { describe, expect, it } from 'vitest';
import { LICENCE_RENEWAL_FEE_FILS } from '../../../dev/simulator/economy/licence-fixtures.js';
import { createLicence } from '../../../dev/simulator/economy/licences.js';
import { TEST_CARD_NUMBERS } from '../../../dev/test-cards.js';
import { refreshIdentityRecords } from '../../../src/modules/identity/identity-records.js';
import { LICENCE_SOURCE } from '../../../src/modules/licences/service.js';
import { signInVerified } from '../../support/identity.js';
import { createPaymentRequest, listCharges } from '../../support/payments.js';
import { startTestServer, type TestUser } from '../../support/test-server.js';

const server = await startTestServer();

async function createOwner() {
  const owner = await signInVerified(server);
  const { subjectId } = owner.person;
  const { number } = createLicence(server.simulator, { subjectId, expiry: '2027-03-31' });
  await owner.get('/licences');
  return { owner, number };
}

async function createRenewalRequest(user: TestUser, number: string, cardNumber?: string) {
  const { id, kind, amountFils } = (await user.post('/licences/renewal-quotes', { number })).body;
  return createPaymentRequest([{ kind, refId: id, amountFils }], cardNumber);
}

async function renewLicence(user: TestUser, number: string, cardNumber?: string) {
  return (await user.post('/payments', await createRenewalRequest(user, number, cardNumber))).body;
}

function listStoredExpiries(number: string) {
  return server.database
    .selectFrom('licences')
    .select('expiry')
    .where('number', '=', number)
    .execute();
}

describe('GET /licences/lookup', () => {
  it.each(['804512', ' 804-512', '٨٠٤٥١٢'])('finds %s, without its owner', async (number) => {
    const user = await server.signIn();

    const response = await user.get(`/licences/lookup?number=${encodeURIComponent(number)}`);

    expect(response.body).toEqual({
      id: expect.any(String),
      number: '804512',
      tradeName: { ar: 'مقهى ورقة الزعفران', en: 'Saffron Leaf Cafe' },
      expiry: '2027-04-02',
      status: 'active',
      renewable: true,
      renewalBlocker: null,
    });
  });

  it.each([
    ['999999', 'not_found'],
    ['cafe', 'trade_licence_number_invalid'],
  ])('answers number %s with %s', async (number, code) => {
    const user = await server.signIn();

    expect((await user.get(`/licences/lookup?number=${number}`)).body.code).toBe(code);
  });
});

describe.each([
  ['not_due', { expiry: '2027-06-14' }],
  ['suspended', { restriction: 'suspended' }],
  ['lease_expired', { restriction: 'lease_expired' }],
] as const)('a licence with renewalBlocker %s', (renewalBlocker, overrides) => {
  const { number } = createLicence(server.simulator, overrides);

  it('gives that reason', async () => {
    const user = await server.signIn();

    const response = await user.get(`/licences/lookup?number=${number}`);

    expect(response.body).toMatchObject({ renewable: false, renewalBlocker });
  });

  it('gets no quote', async () => {
    const user = await server.signIn();

    const response = await user.post('/licences/renewal-quotes', { number });

    expect(response.body.code).toBe('licence_not_renewable');
  });
});

describe('a renewal payment', () => {
  it("charges the agency's fee and moves the expiry by 12 months", async () => {
    const { owner, number } = await createOwner();

    const payment = await renewLicence(owner, number);

    expect(payment).toMatchObject({ status: 'succeeded', totalFils: LICENCE_RENEWAL_FEE_FILS });
    expect((await owner.get('/licences')).body.items).toMatchObject([
      { number, expiry: '2028-03-31', renewable: false },
    ]);
  });

  it('keeps the expiry when the card is declined', async () => {
    const { owner, number } = await createOwner();

    await renewLicence(owner, number, TEST_CARD_NUMBERS.declined);

    expect((await owner.get('/licences')).body.items).toMatchObject([{ expiry: '2027-03-31' }]);
  });

  it("updates the owner's stored licence when an unverified user pays", async () => {
    const { number } = await createOwner();

    await renewLicence(await server.signIn(), number);

    expect(await listStoredExpiries(number)).toEqual([{ expiry: '2028-03-31' }]);
  });

  it('is charged once when two users hold quotes for one licence', async () => {
    const { owner, number } = await createOwner();
    const otherUser = await server.signIn();
    const lateRequest = await createRenewalRequest(otherUser, number);
    const payment = await renewLicence(owner, number);

    await otherUser.post('/payments', lateRequest);

    expect(listCharges(server, payment.id, lateRequest.id)).toHaveLength(1);
  });

  it('is not undone by a refresh that started before it', async () => {
    const { owner, number } = await createOwner();
    const fetchRows: typeof LICENCE_SOURCE.fetchRows = async (...fetchArguments) => {
      const staleRows = await LICENCE_SOURCE.fetchRows(...fetchArguments);
      server.clock.advance(1);
      await renewLicence(owner, number);
      return staleRows;
    };

    await refreshIdentityRecords(server.app.dependencies, { ...LICENCE_SOURCE, fetchRows }, [
      owner.person.subjectId,
    ]);

    expect(await listStoredExpiries(number)).toEqual([{ expiry: '2028-03-31' }]);
  });
});
