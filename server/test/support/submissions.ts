import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { TestServer, TestUser } from './test-server.js';

export function createFeedbackInput(overrides: object = {}) {
  const text = 'The bins were not emptied.';
  return { id: randomUUID(), agency: 'municipality', type: 'complaint', text, ...overrides };
}

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}

/** Uploads `payload`, by default a small JPEG. */
export async function uploadPhoto({ app }: TestServer, user: TestUser, payload?: Buffer) {
  const response = await app.inject({
    method: 'POST',
    url: '/photos',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'image/jpeg' },
    payload: payload ?? (await createImage().toBuffer()),
  });
  return { status: response.statusCode, body: response.json() };
}
