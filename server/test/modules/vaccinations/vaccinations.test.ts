import { afterEach, describe, expect, it, vi } from 'vitest';
import { getVaccinationSchedule } from '../../../src/modules/vaccinations/gateway.js';
import { startTestServer, type TestUser } from '../../support/test-server.js';

// The test clock's date is 2027-03-15.
const server = await startTestServer();

async function createUserWithChild(birthDate = '2026-12-01') {
  const user = await server.signIn();
  const child = (await user.post('/children', { name: 'Sami', birthDate })).body;
  const childUrl = `/children/${child.id}`;
  return { user, child, childUrl, firstDoseUrl: `${childUrl}/doses/${child.doses[0].id}` };
}

async function listChildren(user: TestUser) {
  return (await user.get('/children')).body.items;
}

function findDose(child, ageMonths: number) {
  return child.doses.find((dose) => dose.ageMonths === ageMonths);
}

describe('POST /children', () => {
  it('generates every dose of the schedule, in both languages', async () => {
    const { child } = await createUserWithChild('2026-12-01');

    expect(child.doses).toHaveLength(21);
    expect(findDose(child, 12)).toEqual({
      id: expect.any(String),
      childId: child.id,
      vaccine: { ar: 'الثلاثي الفيروسي، الجرعة 1', en: 'MMR, dose 1' },
      protectsAgainst: { ar: 'الحصبة والنكاف والحصبة الألمانية', en: 'Measles, mumps and rubella' },
      ageMonths: 12,
      dueDate: '2027-12-01',
      givenDate: null,
      status: 'upcoming',
    });
  });

  it.each([
    ['2026-08-31', 6, '2027-02-28'],
    ['2024-02-29', 12, '2025-02-28'],
    ['2027-03-15', 0, '2027-03-15'],
    ['2008-03-16', 60, '2013-03-16'],
  ])('schedules birthDate %s plus %i months on %s', async (birthDate, ageMonths, expected) => {
    const { child } = await createUserWithChild(birthDate);

    expect(findDose(child, ageMonths).dueDate).toBe(expected);
  });

  it.each([
    [{ birthDate: '2027-03-16' }, 'birth_date_in_future'],
    [{ birthDate: '2008-03-15' }, 'birth_date_too_early'],
    [{ birthDate: '0000-01-01' }, 'birth_date_too_early'],
    [{ birthDate: '2027-02-29' }, 'validation_failed'],
    [{ name: ' \u200f ' }, 'child_name_required'],
    [{ name: 'x'.repeat(61) }, 'validation_failed'],
  ])('rejects %j with %s', async (fields, code) => {
    const user = await server.signIn();
    const request = { name: 'Sami', birthDate: '2026-12-01', ...fields };

    expect((await user.post('/children', request)).body.code).toBe(code);
  });

  it('stores a name of 60 emoji', async () => {
    const user = await server.signIn();
    const name = '👶'.repeat(60);

    expect((await user.post('/children', { name, birthDate: '2026-12-01' })).body.name).toBe(name);
  });

  it('adds one child for parallel repeats of a request', async () => {
    const user = await server.signIn();

    const responses = await Promise.all(
      ['Sami', ' Sami '].map((name) => user.post('/children', { name, birthDate: '2026-12-01' })),
    );

    expect(responses.map((response) => response.status)).toEqual([201, 201]);
    expect(await listChildren(user)).toHaveLength(1);
  });

  it('adds a twin', async () => {
    const { user, child } = await createUserWithChild();

    await user.post('/children', { name: 'Rami', birthDate: child.birthDate });

    expect(await listChildren(user)).toMatchObject([{ name: 'Sami' }, { name: 'Rami' }]);
  });

  it('refuses the 21st child, also in parallel', async () => {
    const user = await server.signIn();

    const responses = await Promise.all(
      Array.from({ length: 21 }, (_, index) =>
        user.post('/children', { name: `Child ${index}`, birthDate: '2026-12-01' }),
      ),
    );

    expect(responses.filter((response) => response.body.code === 'limit_reached')).toHaveLength(1);
  });

  it('stores no child while the schedule is unavailable', async () => {
    const user = await server.signIn();
    await server.app.publicData.invalidate(getVaccinationSchedule);
    server.simulator.faults.set('health', { mode: 'unavailable' });

    const response = await user.post('/children', { name: 'Sami', birthDate: '2026-12-01' });

    expect(response.body).toMatchObject({ status: 503, agency: 'health' });
    expect(await listChildren(user)).toEqual([]);
  });
});

describe.each(['America/Los_Angeles', 'Pacific/Kiritimati'])('dose status with TZ=%s', (zone) => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    ['in 8 days', 'upcoming', '2027-03-16T23:59:59+04:00'],
    ['in 7 days', 'due', '2027-03-17T00:00:00+04:00'],
    ['today', 'due', '2027-03-24T23:59:59+04:00'],
    ['yesterday', 'overdue', '2027-03-25T00:00:00+04:00'],
  ])('reads a dose due %s as %s at %s', async (_description, status, instant) => {
    vi.stubEnv('TZ', zone);
    const { user } = await createUserWithChild('2027-01-24');
    server.clock.setTime(instant);

    const [child] = await listChildren(user);

    expect(findDose(child, 2)).toMatchObject({ dueDate: '2027-03-24', status });
  });
});

describe('PATCH /children/{id}/doses/{doseId}', () => {
  it.each(['2026-12-01', '2027-03-15'])('marks one dose as given on %s', async (givenDate) => {
    const { user, child, firstDoseUrl } = await createUserWithChild('2026-12-01');

    const { doses } = (await user.patch(firstDoseUrl, { givenDate })).body;

    expect(doses).toEqual(child.doses.with(0, { ...child.doses[0], givenDate, status: 'given' }));
  });

  it.each([
    ['2026-11-30', 'given_date_before_birth'],
    ['2027-03-16', 'given_date_in_future'],
  ])('rejects givenDate %s with %s', async (givenDate, code) => {
    const { user, firstDoseUrl } = await createUserWithChild('2026-12-01');

    expect((await user.patch(firstDoseUrl, { givenDate })).body.code).toBe(code);
  });

  it('undoes a given dose for a null givenDate', async () => {
    const { user, child, firstDoseUrl } = await createUserWithChild();
    await user.patch(firstDoseUrl, { givenDate: '2027-01-01' });

    expect((await user.patch(firstDoseUrl, { givenDate: null })).body).toEqual(child);
  });

  it("answers 404 for another user's dose under the user's own child", async () => {
    const { user, childUrl } = await createUserWithChild();
    const [otherDose] = (await createUserWithChild()).child.doses;

    const response = await user.patch(`${childUrl}/doses/${otherDose.id}`, { givenDate: null });

    expect(response.status).toBe(404);
  });
});

describe('POST /children/{id}/past-doses', () => {
  it("marks overdue doses on their due dates, but not today's", async () => {
    const { user, childUrl } = await createUserWithChild('2026-11-15');

    const child = (await user.post(`${childUrl}/past-doses`)).body;

    expect(findDose(child, 2).givenDate).toBe('2027-01-15');
    expect(findDose(child, 4)).toMatchObject({ dueDate: '2027-03-15', givenDate: null });
  });

  it('keeps a givenDate that the user entered', async () => {
    const { user, childUrl, firstDoseUrl } = await createUserWithChild();
    await user.patch(firstDoseUrl, { givenDate: '2026-12-09' });

    const child = (await user.post(`${childUrl}/past-doses`)).body;

    expect(child.doses[0].givenDate).toBe('2026-12-09');
  });
});

describe('PUT /children/{id}', () => {
  it('moves the due dates with the birth date', async () => {
    const { user, childUrl } = await createUserWithChild();

    const child = (await user.put(childUrl, { name: 'Samir', birthDate: '2026-08-31' })).body;

    expect(child).toMatchObject({ name: 'Samir', birthDate: '2026-08-31' });
    expect(findDose(child, 6)).toMatchObject({ dueDate: '2027-02-28', givenDate: null });
  });

  it.each([
    ['2026-11-20', '2026-12-05'],
    ['2026-12-10', '2026-12-10'],
  ])('keeps a given dose for birthDate %s, with givenDate %s', async (birthDate, givenDate) => {
    const { user, childUrl, firstDoseUrl } = await createUserWithChild('2026-12-01');
    await user.patch(firstDoseUrl, { givenDate: '2026-12-05' });

    const child = (await user.put(childUrl, { name: 'Sami', birthDate })).body;

    expect(child.doses[0]).toMatchObject({ status: 'given', givenDate });
  });

  it('restores a givenDate once a mistyped birthDate is corrected', async () => {
    const { user, childUrl, firstDoseUrl } = await createUserWithChild('2022-12-01');
    await user.patch(firstDoseUrl, { givenDate: '2022-12-05' });
    await user.put(childUrl, { name: 'Sami', birthDate: '2026-12-01' });

    const child = (await user.put(childUrl, { name: 'Sami', birthDate: '2022-12-01' })).body;

    expect(child.doses[0].givenDate).toBe('2022-12-05');
  });

  it('rejects a birthDate of tomorrow', async () => {
    const { user, childUrl } = await createUserWithChild();

    const response = await user.put(childUrl, { name: 'Sami', birthDate: '2027-03-16' });

    expect(response.body.code).toBe('birth_date_in_future');
  });
});

it('deletes a child with every dose', async () => {
  const { user, child, childUrl } = await createUserWithChild();

  await user.delete(childUrl);

  const doseQuery = server.database.selectFrom('doses').select('id');
  expect(await listChildren(user)).toEqual([]);
  expect(await doseQuery.where('childId', '=', child.id).execute()).toEqual([]);
});

it("answers 404 on every route for another user's child", async () => {
  const { user, child, childUrl, firstDoseUrl } = await createUserWithChild();
  const otherUser = await server.signIn();

  const responses = await Promise.all([
    otherUser.put(childUrl, { name: 'Rami', birthDate: '2026-12-02' }),
    otherUser.patch(firstDoseUrl, { givenDate: '2027-01-01' }),
    otherUser.post(`${childUrl}/past-doses`),
    otherUser.delete(childUrl),
  ]);

  expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404]);
  expect(await listChildren(user)).toEqual([child]);
});
