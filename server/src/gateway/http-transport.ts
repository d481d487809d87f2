import type { Static, TObject, TSchema } from 'typebox';
import { Pool } from 'undici';
import { createAjv } from '../schemas/ajv.js';
import type { GatewayOperation } from './operation.js';

export interface HttpTransportOptions {
  url: string;
  apiKey: string;
  timeoutMs: number;
}

/** The gateway answered 400: it is reachable, and refused the request's shape. */
export class InvalidRequestError extends Error {}

// Ajv caches each schema's validator. Unknown properties are removed, so the gateway can add some.
const responseAjv = createAjv({ removeAdditional: 'all' });

/** Sends one gateway request under a deadline, and validates its response. */
export class HttpTransport {
  private readonly pool: Pool;
  private readonly basePath: string;

  constructor(private readonly options: HttpTransportOptions) {
    const { origin, pathname } = new URL(options.url);
    this.pool = new Pool(origin);
    this.basePath = pathname.replace(/\/$/, '');
  }

  async send<Request extends TObject, Response extends TSchema>(
    { method, path, response: responseSchema }: GatewayOperation<Request, Response>,
    request: object,
  ): Promise<Static<Response>> {
    const definedEntries = Object.entries(request).filter(([, value]) => value !== undefined);
    const { statusCode, body } = await this.pool.request({
      method,
      path: this.basePath + path,
      headers: {
        authorization: `Bearer ${this.options.apiKey}`,
        'content-type': 'application/json',
      },
      query: method === 'GET' ? Object.fromEntries(definedEntries) : undefined,
      body: method === 'POST' ? JSON.stringify(request) : undefined,
      signal: AbortSignal.timeout(this.options.timeoutMs),
    });
    if (statusCode !== 200) {
      await body.dump();
      const message = `${method} ${path} returned status ${statusCode}`;
      throw statusCode === 400 ? new InvalidRequestError(message) : new Error(message);
    }

    // A SyntaxError quotes the body, which can hold personal data.
    const response = await body.json().catch(() => {
      throw new Error(`${method} ${path} returned incomplete or malformed JSON`);
    });
    if (!responseAjv.validate(responseSchema, response)) {
      throw new Error(`${method} ${path} returned an invalid body: ${responseAjv.errorsText()}`);
    }
    return response as Static<Response>;
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
