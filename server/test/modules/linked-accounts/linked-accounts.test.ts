import { describe, expect, it } from 'vitest';
import { createProviderAccount } from '../../../dev/simulator/providers/accounts.js';
import { PROVIDERS, type Provider } from '../../../src/schemas/agencies.js';
import { createLinkedBill } from '../../support/payments.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();

function createLinkRequest(provider: Provider = 'municipality') {
  return { provider, accountNumber: createProviderAccount(server.simulator, provider, []) };
}

function findStoredBill(id: string) {
  return server.database.selectFrom('bills').select('id').where('id', '=', id).executeTakeFirst();
}

describe('POST /linked-accounts', () => {
  it.each(PROVIDERS)('links a verified %s account', async (provider) => {
    const user = await server.signIn();
    const request = createLinkRequest(provider);

    const response = await user.post('/linked-accounts', { ...request, nickname: ' بيتي 🏠 ' });

    expect(response.status).toBe(201);
    expect((await user.get('/linked-accounts')).body.items).toEqual([
      {
        ...request,
        id: response.body.id,
        nickname: 'بيتي 🏠',
        allowsPartial: provider === 'federal_utility',
        verified: true,
      },
    ]);
  });

  it.each([
    ['99999999', 'account_not_found'],
    ['abc', 'account_number_invalid'],
  ])('rejects accountNumber %s with %s', async (accountNumber, code) => {
    const user = await server.signIn();

    const response = await user.post('/linked-accounts', { provider: 'toll', accountNumber });

    expect(response.body).toMatchObject({ status: 422, code });
  });

  it('links an account once when two requests race', async () => {
    const user = await server.signIn();
    const request = createLinkRequest();

    const responses = await Promise.all([1, 2].map(() => user.post('/linked-accounts', request)));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('refuses the 51st account, also in parallel', async () => {
    const user = await server.signIn();

    const responses = await Promise.all(
      Array.from({ length: 52 }, () => user.post('/linked-accounts', createLinkRequest())),
    );

    expect(responses.filter((response) => response.body.code === 'limit_reached')).toHaveLength(2);
  });

  it('refuses the 61st request of a minute', async () => {
    const user = await server.signIn();
    const request = { provider: 'toll', accountNumber: '1' };

    const responses = await Promise.all(
      Array.from({ length: 61 }, () => user.post('/linked-accounts', request)),
    );

    expect(responses.filter((response) => response.status === 429)).toHaveLength(1);
  });
});

describe('DELETE /linked-accounts/{id}', () => {
  it('deletes the account and its bills', async () => {
    const user = await server.signIn();
    const bill = await createLinkedBill(server, user);

    await user.delete(`/linked-accounts/${bill.linkedAccountId}`);

    expect((await user.get('/linked-accounts')).body.items).toEqual([]);
    expect(await findStoredBill(bill.id)).toBeUndefined();
  });

  it('keeps the bills while another user has the account linked', async () => {
    const [user, otherUser] = [await server.signIn(), await server.signIn()];
    const { id, provider, accountNumber, linkedAccountId } = await createLinkedBill(server, user);
    await otherUser.post('/linked-accounts', { provider, accountNumber });

    await user.delete(`/linked-accounts/${linkedAccountId}`);

    expect(await findStoredBill(id)).toEqual({ id });
  });

  it("answers 404 for another user's account", async () => {
    const bill = await createLinkedBill(server, await server.signIn());
    const otherUser = await server.signIn();

    expect((await otherUser.delete(`/linked-accounts/${bill.linkedAccountId}`)).status).toBe(404);
  });
});

describe('GET /linked-accounts', () => {
  it('gives each of several concurrent users only their own accounts', async () => {
    const users = [await server.signIn(), await server.signIn(), await server.signIn()];
    const firstAccount = (await users[0].post('/linked-accounts', createLinkRequest())).body;
    const secondAccount = (await users[1].post('/linked-accounts', createLinkRequest())).body;

    const responses = await Promise.all(users.map((user) => user.get('/linked-accounts')));

    expect(responses.map(({ body }) => body.items)).toEqual([[firstAccount], [secondAccount], []]);
  });
});
