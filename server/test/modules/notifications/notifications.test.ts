import { describe, expect, it } from 'vitest';
import { createNotifications } from '../../../src/modules/notifications/create-notifications.js';
import type { NotificationKind } from '../../../src/modules/notifications/schemas.js';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/time.js';
import { registerPhone } from '../../support/push.js';
import { startTestServer, type TestUser } from '../../support/test-server.js';

const server = await startTestServer();

function notifyUser(user: TestUser, kind: NotificationKind = 'bill', recordId = 'record') {
  const title = { ar: 'عنوان', en: 'Title' };
  const body = { ar: '100.00 د.إ', en: 'AED 100.00' };
  const notification = { userId: user.id, kind, recordId, title, body };
  const { database: transaction, clock, pushSender } = server.app.dependencies;
  return createNotifications({ transaction, now: clock.now(), pushSender }, [notification]);
}

async function listInbox(user: TestUser) {
  return (await user.get('/notifications')).body.items;
}

async function createUserWithPhone() {
  const user = await server.signIn();
  await user.patch('/me', { language: 'en' });
  return { user, phone: await registerPhone(user) };
}

describe('inbox', () => {
  it('lists notifications newest first, in pages', async () => {
    const user = await server.signIn();
    for (const recordId of ['first', 'second', 'third']) {
      await notifyUser(user, 'bill', recordId);
    }

    const { body: page } = await user.get('/notifications?limit=2');
    const { body: nextPage } = await user.get(`/notifications?limit=2&cursor=${page.nextCursor}`);

    expect(page.items).toMatchObject([{ recordId: 'third' }, { recordId: 'second' }]);
    expect(nextPage).toMatchObject({ items: [{ recordId: 'first' }], nextCursor: null });
  });

  it('marks one notification as read, and keeps its first readAt on a repeat', async () => {
    const user = await server.signIn();
    await notifyUser(user);
    await notifyUser(user);
    const [{ id }] = await listInbox(user);

    await user.post(`/notifications/${id}/read`);
    server.clock.advance(MINUTE_MS);
    const { status } = await user.post(`/notifications/${id}/read`);

    expect(status).toBe(204);
    expect(await listInbox(user)).toMatchObject([
      { readAt: '2027-03-15T06:00:00.000Z' },
      { readAt: null },
    ]);
  });

  it("answers 404 for another user's notification", async () => {
    const owner = await server.signIn();
    await notifyUser(owner);
    const [{ id }] = await listInbox(owner);

    const { status } = await (await server.signIn()).post(`/notifications/${id}/read`);

    expect(status).toBe(404);
  });

  it("marks all of one user's notifications as read", async () => {
    const [user, otherUser] = [await server.signIn(), await server.signIn()];
    await Promise.all([notifyUser(user), notifyUser(user), notifyUser(otherUser)]);

    await user.post('/notifications/read');

    expect((await user.get('/home')).body.unreadCount).toBe(0);
    expect((await otherUser.get('/home')).body.unreadCount).toBe(1);
  });
});

describe('push', () => {
  it("sends the title in the user's language, without the body", async () => {
    const { user, phone } = await createUserWithPhone();
    await user.patch('/me', { language: 'ar' });

    await notifyUser(user);

    expect(await phone.pollMessages()).toEqual([
      { id: expect.any(String), kind: 'bill', recordId: 'record', title: 'عنوان', body: null },
    ]);
  });

  it("reaches each of the user's phones", async () => {
    const { user, phone } = await createUserWithPhone();
    const secondPhone = await registerPhone(await server.signIn(user.identifier));

    await notifyUser(user);

    expect(await phone.pollMessages()).toHaveLength(1);
    expect(await secondPhone.pollMessages()).toHaveLength(1);
  });

  it('keeps a message queued until it is acknowledged', async () => {
    const { user, phone } = await createUserWithPhone();
    await notifyUser(user);
    const [{ id }] = await phone.pollMessages();

    expect(await phone.pollMessages()).toHaveLength(1);
    expect(await phone.pollMessages([id])).toEqual([]);
  });

  it('puts a muted kind in the inbox without a push', async () => {
    const { user, phone } = await createUserWithPhone();
    await user.put('/notification-settings/bill', { isPushEnabled: false });

    await notifyUser(user, 'bill');
    await notifyUser(user, 'fine');

    expect(await phone.pollMessages()).toMatchObject([{ kind: 'fine' }]);
    expect(await listInbox(user)).toHaveLength(2);
  });

  it('refuses to mute security notifications', async () => {
    const user = await server.signIn();

    const { status } = await user.put('/notification-settings/security', { isPushEnabled: false });

    expect(status).toBe(400);
  });

  it('gives no personal message to a request without the session', async () => {
    const { user, phone } = await createUserWithPhone();
    await notifyUser(user);

    expect(await phone.pollMessages([], server.guest)).toEqual([]);
  });

  it("gives the next user of a phone none of the previous user's messages", async () => {
    const { user, phone } = await createUserWithPhone();
    await notifyUser(user);
    const nextUser = await server.signIn();
    await nextUser.put(phone.url, { language: 'en' });

    await notifyUser(user);

    expect(await phone.pollMessages([], nextUser)).toEqual([]);
  });

  function listQueuedRows({ token }: { token: string }) {
    return server.database
      .selectFrom('pushMessages')
      .selectAll()
      .where('token', '=', token)
      .execute();
  }

  it('deletes queued messages at sign-out, and queues no more', async () => {
    const { user, phone } = await createUserWithPhone();
    await notifyUser(user);

    await user.delete('/auth/session');
    await notifyUser(user);

    expect(await listQueuedRows(phone)).toEqual([]);
  });

  it('queues nothing for an expired session', async () => {
    const { user, phone } = await createUserWithPhone();
    server.clock.advance(31 * DAY_MS);

    await notifyUser(user);

    expect(await listQueuedRows(phone)).toEqual([]);
  });

  it('deletes a message that no phone fetched for 7 days', async () => {
    const { user, phone } = await createUserWithPhone();
    await notifyUser(user, 'bill', 'expired');
    server.clock.advance(7 * DAY_MS);
    await notifyUser(user, 'bill', 'current');

    await server.app.jobs.runOnce('delete-expired-rows');

    expect(await listQueuedRows(phone)).toMatchObject([{ recordId: 'current' }]);
  });
});
