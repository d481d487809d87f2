import { request } from 'undici';
import { startApiProcess, type ApiProcess } from '../dev/api-process.js';
import type { DevStack } from '../dev/stack.js';

const REPLICA_COUNT = 2;
const REQUEST_TIMEOUT_MS = 15_000;
const VARIABLES = { GATEWAY_TIMEOUT_MS: '1000', JOB_INTERVAL_MS: '200' };
const ERROR_LOG_LEVEL = 50;

interface ApiResponse<Body> {
  status: number;
  body: Body;
}

/** API processes behind round-robin load balancing. */
export class ApiCluster {
  readonly errorLogLines: string[] = [];
  private readonly replicas: ApiProcess[] = [];
  private requestCount = 0;

  constructor(private readonly stack: DevStack) {}

  async startMissingReplicas(): Promise<void> {
    const onLogLine = (line: string): void => this.recordLogLine(line);
    while (this.replicas.length < REPLICA_COUNT) {
      this.replicas.push(await startApiProcess(this.stack, { variables: VARIABLES, onLogLine }));
    }
  }

  async killOldestReplica(): Promise<void> {
    await this.replicas.shift()?.stop('SIGKILL');
  }

  async stopReplicas(): Promise<void> {
    await Promise.all(this.replicas.splice(0).map((replica) => replica.stop()));
  }

  /** Sends a POST when there is a `body`, else a GET. Resolves to null for a 503 or no response. */
  async sendRequest<Body>(
    token: string,
    path: string,
    body?: object,
  ): Promise<ApiResponse<Body> | null> {
    const replica = this.replicas[this.requestCount++ % this.replicas.length];
    if (!replica) {
      return null;
    }
    try {
      const response = await request(replica.url + path, {
        method: body ? 'POST' : 'GET',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        headersTimeout: REQUEST_TIMEOUT_MS,
      });
      const responseBody = (await response.body.json()) as Body;
      return response.statusCode === 503
        ? null
        : { status: response.statusCode, body: responseBody };
    } catch {
      return null;
    }
  }

  private recordLogLine(line: string): void {
    // Other jobs are expected to fail while their agency has a fault.
    const isOtherJob = line.includes('"job":') && !line.includes('"job":"reconcile-payments"');
    if (line.startsWith(`{"level":${ERROR_LOG_LEVEL}`) && !isOtherJob) {
      this.errorLogLines.push(line);
    }
  }
}
