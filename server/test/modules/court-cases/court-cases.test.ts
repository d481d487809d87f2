import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const user = await server.signIn();

function searchCases(number: string) {
  return user.get(`/court-cases?${new URLSearchParams({ number })}`);
}

describe('GET /court-cases', () => {
  it('lists the case of each court that uses the number', async () => {
    const { items } = (await searchCases('1482/2026')).body;

    expect(items).toMatchObject([
      { court: { en: 'Civil Court of First Instance' }, nextHearing: '2027-03-30' },
      { court: { en: 'Labour Court' }, status: 'closed', nextHearing: null },
    ]);
  });

  it.each(['٣١٧/٢٠٢٦', '317 - 2026', '317/2026.', '2026/317', '317 OF 2026', '317 لسنة 2026'])(
    'normalizes number %s',
    async (input) => {
      expect((await searchCases(input)).body.items).toMatchObject([{ number: '317/2026' }]);
    },
  );

  it.each(['317', '317/26', 'abc'])('rejects the malformed number %s', async (input) => {
    expect((await searchCases(input)).body.code).toBe('case_number_invalid');
  });

  it('answers 404 for an unknown number', async () => {
    expect((await searchCases('1/2020')).status).toBe(404);
  });

  it('requires a session', async () => {
    expect((await server.guest.get('/court-cases?number=317/2026')).status).toBe(401);
  });
});
