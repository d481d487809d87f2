import { randomUUID } from 'node:crypto';
import type { Provider, Schema } from '@/types/api';
import { StackProcess } from './stack-process';

export interface BackendUser {
  identifier: string;
  userId: string;
  token: string;
}

interface NewBill {
  amountDueFils: number;
  minPartialFils?: number;
  dueDate: string;
}

async function sendJson<Body>(
  method: string,
  url: string,
  body?: object,
  token?: string,
): Promise<Body> {
  const response = await fetch(url, {
    method,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned status ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null') as Body;
}

/** The real API with its own simulator and database, for acceptance tests and screenshots. */
export class TemporaryBackend {
  apiUrl = '';
  simulatorUrl = '';
  private readonly faultyAgencies = new Set<Schema<'GatewayTarget'>>();

  constructor(private readonly stackProcess = new StackProcess()) {}

  async start(): Promise<void> {
    const addresses = await this.stackProcess.startStack();
    this.apiUrl = addresses.apiUrl;
    this.simulatorUrl = addresses.simulatorUrl;
  }

  stop(): Promise<void> {
    return this.stackProcess.stopStack();
  }

  callApi<Body>(
    user: BackendUser | null,
    method: string,
    route: string,
    body?: object,
  ): Promise<Body> {
    return sendJson(method, this.apiUrl + route, body, user?.token);
  }

  callSimulator<Body>(method: string, route: string, body?: object): Promise<Body> {
    return sendJson(method, this.simulatorUrl + route, body);
  }

  async setFault(agency: Schema<'GatewayTarget'>, mode: string, delayMs?: number): Promise<void> {
    this.faultyAgencies.add(agency);
    await this.callSimulator('PUT', `/control/faults/${agency}`, { mode, delayMs });
  }

  async clearFaults(): Promise<void> {
    await Promise.all([...this.faultyAgencies].map((agency) => this.setFault(agency, 'none')));
    this.faultyAgencies.clear();
  }

  /** Returns the codes sent to a normalized email address or mobile number, oldest first. */
  async listCodes(recipient: string): Promise<string[]> {
    const route = `/control/messages?recipient=${encodeURIComponent(recipient)}`;
    const { items } = await this.callSimulator<{ items: { code?: string }[] }>('GET', route);
    return items.flatMap((message) => message.code ?? []);
  }

  /** Signs in through the API, by default as a new user. */
  async signIn(
    identifier = `${randomUUID()}@example.com`,
    deviceName?: string,
  ): Promise<BackendUser> {
    const { requestId } = await this.callApi<Schema<'IssuedCode'>>(null, 'POST', '/auth/code', {
      identifier,
    });
    const code = (await this.listCodes(identifier)).at(-1);
    const { token, user } = await this.callApi<Schema<'SignInResult'>>(
      null,
      'POST',
      '/auth/verify',
      { requestId, code, deviceName },
    );
    return { identifier, token, userId: user.id };
  }

  /** Creates an account with `bills` in the simulator, and links it to `user`. */
  async linkNewAccount(
    user: BackendUser,
    provider: Provider,
    bills: NewBill[] = [],
  ): Promise<Schema<'LinkedAccount'>> {
    const account = await this.callSimulator<object>('POST', '/control/accounts', {
      provider,
      bills,
    });
    return this.callApi(user, 'POST', '/linked-accounts', { provider, ...account });
  }
}
