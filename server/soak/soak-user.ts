import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Dependencies } from '../src/dependencies.js';
import { createSession } from '../src/modules/auth/sessions.js';
import { findOrCreateUser } from '../src/modules/auth/users.js';
import type { Payment, PaymentRequest } from '../src/modules/payments/schemas.js';
import type { ApiCluster } from './api-cluster.js';

/** The retries outlast an open circuit breaker. */
const MAX_PAYMENT_SEND_COUNT = 25;
const RETRY_DELAY_MS = 250;

/** A fault or a kill interrupted a request that a scenario needs before it can pay. */
export class InterruptedRequestError extends Error {}

/** Returns the session token of a new user. */
export async function createUserToken(dependencies: Dependencies): Promise<string> {
  const contact = { channel: 'email', recipient: `${randomUUID()}@example.com` } as const;
  return createSession(dependencies, await findOrCreateUser(dependencies, contact, 'en'));
}

export class SoakUser {
  private constructor(
    private readonly cluster: ApiCluster,
    private readonly token: string,
  ) {}

  /** Each scenario has new users, so that no per-user limit is reached. */
  static async create(dependencies: Dependencies, cluster: ApiCluster): Promise<SoakUser> {
    return new SoakUser(cluster, await createUserToken(dependencies));
  }

  async callApi<Body>(path: string, body?: object): Promise<Body> {
    const response = await this.cluster.sendRequest<Body>(this.token, path, body);
    if (!response) {
      throw new InterruptedRequestError(`${path} returned status 503 or no response`);
    }
    if (response.status >= 400) {
      throw new Error(`${path} returned ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  async refreshBills(): Promise<void> {
    await this.cluster.sendRequest(this.token, '/bills');
  }

  /** Repeats an interrupted request under the same id. Resolves to null if it is not accepted. */
  async sendPayment(request: PaymentRequest): Promise<Payment | null> {
    for (let sendCount = 0; sendCount < MAX_PAYMENT_SEND_COUNT; sendCount++) {
      const response = await this.cluster.sendRequest<Payment>(this.token, '/payments', request);
      if (response) {
        return response.status === 200 ? response.body : null;
      }
      await setTimeout(RETRY_DELAY_MS);
    }
    return null;
  }
}
