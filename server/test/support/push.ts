import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server.js';

/** Registers a new installation through `client`, which is the guest or a signed-in user. */
export async function registerPhone(client: TestServer['guest'], language = 'en') {
  const token = randomUUID();
  const url = `/push/${token}`;
  await client.put(url, { language });

  async function pollMessages(acknowledgedIds: string[] = [], pollingClient = client) {
    return (await pollingClient.post(`${url}/poll`, { acknowledgedIds })).body.items;
  }
  return { token, url, pollMessages };
}
