import { describe, expect, it, vi } from 'vitest';
import {
  createUserWithDeadline,
  listDeadlines,
  storeContract,
  storeVisa,
} from '../../support/deadlines.js';
import { createBillItem, createLinkedBill, createPaymentRequest } from '../../support/payments.js';
import { payQuote } from '../../support/quotes.js';
import { startTestServer } from '../../support/test-server.js';
import { createRenewalQuote } from '../../support/vehicles.js';

const server = await startTestServer();

it.each([
  ['bill', 'Electricity and water bill', /^Account \d{10}$/],
  ['fine', 'Traffic fine', /^Dubai ZZ \d+$/],
  ['vehicle', 'Vehicle registration', /^Dubai ZZ \d+$/],
  ['visa', 'Residency visa', /^Reem Saeed$/],
  ['tenancy', 'Tenancy contract', /^Villa 9$/],
  ['licence', 'Trade licence', /^Lantern Bookshop$/],
  ['vaccination', 'Vaccination for Sami', /^MMR/],
] as const)('lists one row for a %s', async (deadlineType, title, subtitlePattern) => {
  const { user, record } = await createUserWithDeadline(server, deadlineType, 10);

  expect(await listDeadlines(user, deadlineType)).toMatchObject([
    {
      recordId: record.id,
      dueDate: '2027-03-25',
      title: { en: title },
      subtitle: { en: expect.stringMatching(subtitlePattern) },
    },
  ]);
});

it('orders the deadlines of all types by date', async () => {
  const { user } = await createUserWithDeadline(server, 'vehicle', 5);
  await createLinkedBill(server, user, { dueDate: '2027-04-01' });
  await storeVisa(server, user, { expiry: '2027-03-14', status: 'expired' });

  const { items } = (await user.get('/deadlines')).body;

  expect(items.map((item) => item.deadlineType)).toEqual(['visa', 'vehicle', 'bill']);
});

it('calls no agency', async () => {
  const { user } = await createUserWithDeadline(server, 'bill', 10);
  const callSpy = vi.spyOn(server.app.dependencies.agencyGateway, 'call');

  await user.get('/deadlines');

  expect(callSpy).not.toHaveBeenCalled();
});

it('keeps a partially paid bill', async () => {
  const user = await server.signIn();
  const bill = await createLinkedBill(server, user, { provider: 'federal_utility' });

  await user.post('/payments', createPaymentRequest([createBillItem(bill, 10_000)]));

  expect((await user.get('/home')).body).toMatchObject({
    totalDueFils: 20_000,
    deadlines: [{ recordId: bill.id }],
  });
});

describe('a deadline disappears', () => {
  it.each(['bill', 'fine'] as const)('when its %s is paid', async (kind) => {
    const { user, record } = await createUserWithDeadline(server, kind, 10);

    const item = { kind, refId: record.id, amountFils: 30_000 };
    await user.post('/payments', createPaymentRequest([item]));

    expect(await listDeadlines(user, kind)).toEqual([]);
  });

  it.each([
    ['bill', '/linked-accounts'],
    ['fine', '/vehicles'],
    ['vehicle', '/vehicles'],
    ['vaccination', '/children'],
  ] as const)('when the cause of a %s is deleted from %s', async (deadlineType, path) => {
    const { user } = await createUserWithDeadline(server, deadlineType, 10);
    const [{ id }] = (await user.get(path)).body.items;

    await user.delete(`${path}/${id}`);

    expect(await listDeadlines(user, deadlineType)).toEqual([]);
  });

  it.each([
    { status: 'cancelled', expiry: '2027-04-01' },
    { status: 'expired', expiry: '2027-02-12' },
  ] as const)('when its visa is $status with expiry $expiry', async (columns) => {
    const user = await server.signIn();
    await storeVisa(server, user, columns);

    expect(await listDeadlines(user, 'visa')).toEqual([]);
  });

  it('when its tenancy has ended', async () => {
    const { user } = await createUserWithDeadline(server, 'tenancy', -1);

    expect(await listDeadlines(user, 'tenancy')).toEqual([]);
  });
});

describe('a deadline moves to the next date', () => {
  it('when its vehicle is renewed', async () => {
    const { user, record } = await createUserWithDeadline(server, 'vehicle', 10);

    await payQuote(user, await createRenewalQuote(user, record));

    expect(await listDeadlines(user, 'vehicle')).toMatchObject([{ dueDate: '2028-03-25' }]);
  });

  it('when the holder of its visa gets a later one', async () => {
    const { user } = await createUserWithDeadline(server, 'visa', 10);

    await storeVisa(server, user, { expiry: '2029-03-25' });

    expect(await listDeadlines(user, 'visa')).toMatchObject([{ dueDate: '2029-03-25' }]);
  });

  it('when its property gets a later contract', async () => {
    const { user } = await createUserWithDeadline(server, 'tenancy', 10);

    await storeContract(server, user, { status: 'pending', endDate: '2028-03-25' });

    expect(await listDeadlines(user, 'tenancy')).toMatchObject([{ dueDate: '2028-03-25' }]);
  });

  it('when its doses are given', async () => {
    const { user, record: child } = await createUserWithDeadline(server, 'vaccination', 0);

    for (const dose of child.doses.filter(({ dueDate }) => dueDate === '2027-03-15')) {
      await user.patch(`/children/${child.id}/doses/${dose.id}`, { givenDate: '2027-03-15' });
    }

    expect(await listDeadlines(user, 'vaccination')).toMatchObject([{ dueDate: '2027-09-15' }]);
  });
});
