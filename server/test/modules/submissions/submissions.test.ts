import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createPerson } from '../../../dev/simulator/residency/people.js';
import { getSubmissionTable } from '../../../dev/simulator/submissions/submissions.js';
import { CONTRACT_BY_KIND, ticketUpdated } from '../../../src/modules/submissions/gateway.js';
import { AGENCY_IDS } from '../../../src/schemas/agencies.js';
import { deliverEvent } from '../../support/gateway-events.js';
import { signInVerified } from '../../support/identity.js';
import { createFeedbackInput, uploadPhoto } from '../../support/submissions.js';
import { startTestServer, type TestUser } from '../../support/test-server.js';

const server = await startTestServer();
const { database, simulator } = server;
let user: TestUser;

function signInNational() {
  return signInVerified(server, createPerson(simulator, { isNational: true }));
}

function listUserRows(table: 'notifications' | 'submissions' | 'photos') {
  return database.selectFrom(table).selectAll().where('userId', '=', user.id).execute();
}

async function submitWithLostResponse(input: object) {
  simulator.faults.set('municipality', { mode: 'drop_response' });
  await user.post('/feedback', input);
  simulator.faults.clear();
  return getSubmissionTable(simulator, 'ticket').listRows().at(-1);
}

beforeEach(async () => {
  user = await signInNational();
});

describe.each([
  {
    kind: 'ticket',
    path: '/feedback',
    fields: { agency: 'post', type: 'complaint' },
    statuses: ['submitted', 'in_review'],
    isNotified: true,
  },
  {
    kind: 'violation',
    path: '/violations',
    fields: { category: 'noise', lat: 25.1972, lng: 55.2744 },
    statuses: ['submitted', 'resolved'],
    isNotified: false,
  },
  {
    kind: 'maintenance',
    path: '/maintenance-requests',
    fields: { category: 'plumbing' },
    statuses: ['open', 'scheduled'],
    isNotified: true,
  },
] as const)('$path', ({ kind, path, fields, statuses, isNotified }) => {
  const [initialStatus, nextStatus] = statuses;
  const { statusEvent } = CONTRACT_BY_KIND[kind];

  function createInput() {
    return { id: randomUUID(), text: 'Twenty characters ok', ...fields };
  }

  it(`creates a numbered record with status ${initialStatus}`, async () => {
    const input = createInput();

    const response = await user.post(path, input);

    expect(response).toMatchObject({
      status: 201,
      body: { ...input, status: initialStatus, number: expect.stringMatching(/^\w\w-\d{6}$/) },
    });
  });

  it('answers parallel and later repeats with one record', async () => {
    const input = createInput();

    const responses = await Promise.all([1, 2, 3].map(() => user.post(path, input)));
    responses.push(await user.post(path, { ...input, id: input.id.toUpperCase() }));

    const { items } = (await user.get(path)).body;
    expect(items).toHaveLength(1);
    expect(responses).toMatchObject(Array(4).fill({ status: 201, body: items[0] }));
  });

  it("answers 404 for another user's record", async () => {
    const { id } = (await user.post(path, createInput())).body;
    const otherUser = await signInNational();

    expect((await otherUser.get(`${path}/${id}`)).status).toBe(404);
  });

  it('applies a status event', async () => {
    const { id, number } = (await user.post(path, createInput())).body;

    await deliverEvent(server, statusEvent, { number, status: nextStatus, version: 2 });

    expect((await user.get(`${path}/${id}`)).body.status).toBe(nextStatus);
  });

  it('applies a status event that is polled before the submission is stored', async () => {
    const { agencyGateway } = server.app.dependencies;
    vi.spyOn(agencyGateway, 'call').mockImplementationOnce(async (operation, request) => {
      const response = await agencyGateway.call(operation, request);
      const { number } = getSubmissionTable(simulator, kind).listRows().at(-1);
      await deliverEvent(server, statusEvent, { number, status: nextStatus, version: 2 });
      return response;
    });
    const { id } = (await user.post(path, createInput())).body;

    await server.app.jobs.runOnce(`handle-deferred-events:${statusEvent.type}`);

    expect((await user.get(`${path}/${id}`)).body.status).toBe(nextStatus);
  });

  it(`creates ${isNotified ? 'one' : 'no'} notification for two events of one status`, async () => {
    const { id, number } = (await user.post(path, createInput())).body;

    await deliverEvent(server, statusEvent, { number, status: nextStatus, version: 2 });
    await deliverEvent(server, statusEvent, { number, status: nextStatus, version: 3 });

    const expectedRows = isNotified ? [{ kind, recordId: id }] : [];
    expect(await listUserRows('notifications')).toMatchObject(expectedRows);
  });
});

describe('text', () => {
  it.each([
    ['5 characters', 'Short'],
    ['10 spaces', ' '.repeat(10)],
    ['9 characters between spaces', ' 123456789 '],
    ['5 emoji', '😀'.repeat(5)],
    ['1,001 characters', 'a'.repeat(1001)],
  ])('rejects %s', async (_description, text) => {
    const response = await user.post('/feedback', createFeedbackInput({ text }));

    expect(response.body).toMatchObject({ status: 400, code: 'validation_failed' });
  });

  it.each([
    ['10 characters', '1234567890'],
    ['1,000 emoji', '😀'.repeat(1000)],
    ['markup and line breaks', "<b>شكرًا</b>\n'; --"],
  ])('stores %s unchanged', async (_description, text) => {
    const { id } = (await user.post('/feedback', createFeedbackInput({ text }))).body;

    expect((await user.get(`/feedback/${id}`)).body.text).toBe(text);
  });
});

describe('idempotency', () => {
  it("returns the agency's first ticket after a lost gateway response", async () => {
    const input = createFeedbackInput();
    const { number } = await submitWithLostResponse(input);

    expect(await user.post('/feedback', input)).toMatchObject({ status: 201, body: { number } });
  });

  it('includes a status change that preceded the retry', async () => {
    const input = createFeedbackInput();
    const { number } = await submitWithLostResponse(input);
    await deliverEvent(server, ticketUpdated, { number, status: 'resolved', version: 2 });

    expect((await user.post('/feedback', input)).body.status).toBe('resolved');
  });

  it('answers a repeat while the agency is unavailable', async () => {
    const input = createFeedbackInput();
    const { body } = await user.post('/feedback', input);
    simulator.faults.set('municipality', { mode: 'unavailable' });

    expect(await user.post('/feedback', input)).toMatchObject({ status: 201, body });
  });

  it('answers 409 with the number when a repeat has other content', async () => {
    const input = createFeedbackInput();
    const { number } = (await user.post('/feedback', input)).body;

    const response = await user.post('/feedback', { ...input, text: 'An edited complaint' });

    expect(response.body).toMatchObject({ code: 'submission_id_conflict', params: { number } });
  });

  it("stores the agency's text when an edit follows a lost gateway response", async () => {
    const input = createFeedbackInput();
    await submitWithLostResponse(input);

    const response = await user.post('/feedback', { ...input, text: 'An edited complaint' });

    expect(response.status).toBe(409);
    expect((await user.get('/feedback')).body.items).toMatchObject([{ text: input.text }]);
  });

  it('gives two users separate tickets for one id', async () => {
    const input = createFeedbackInput();
    const { number } = (await user.post('/feedback', input)).body;

    const response = await (await server.signIn()).post('/feedback', input);

    expect(response.status).toBe(201);
    expect(response.body.number).not.toBe(number);
  });
});

describe('tickets', () => {
  it('lists one ticket for each of the 22 agencies across two pages', async () => {
    await Promise.all(
      AGENCY_IDS.map((agency) => user.post('/feedback', createFeedbackInput({ agency }))),
    );

    const firstPage = (await user.get('/feedback')).body;
    const secondPage = (await user.get(`/feedback?cursor=${firstPage.nextCursor}`)).body;

    const agencies = [...firstPage.items, ...secondPage.items].map((ticket) => ticket.agency);
    expect(agencies.toSorted()).toEqual(AGENCY_IDS.toSorted());
  });

  it('names the chosen agency when it is unavailable', async () => {
    simulator.faults.set('customs', { mode: 'unavailable' });

    const response = await user.post('/feedback', createFeedbackInput({ agency: 'customs' }));

    expect(response.body).toMatchObject({ status: 503, agency: 'customs' });
  });

  it('ignores an event with an older version', async () => {
    const { id, number } = (await user.post('/feedback', createFeedbackInput())).body;

    await deliverEvent(server, ticketUpdated, { number, status: 'resolved', version: 3 });
    await deliverEvent(server, ticketUpdated, { number, status: 'in_review', version: 2 });

    expect((await user.get(`/feedback/${id}`)).body.status).toBe('resolved');
  });

  it('deletes a ticket and its photo with their user', async () => {
    const photoId = (await uploadPhoto(server, user)).body.id;
    await user.post('/feedback', createFeedbackInput({ photoId }));

    await database.deleteFrom('users').where('id', '=', user.id).execute();

    expect([await listUserRows('submissions'), await listUserRows('photos')]).toEqual([[], []]);
  });
});

describe('maintenance access', () => {
  it.each([
    ['post', '/maintenance-requests'],
    ['get', '/maintenance-requests'],
    ['get', '/maintenance-requests/0b9f6c1e-5d0a-4c57-9d53-0c8f3f6a7b21'],
  ])('answers 403 to %s %s for a non-national', async (method, path) => {
    const resident = await server.signIn();

    expect((await resident[method](path)).status).toBe(403);
  });
});
