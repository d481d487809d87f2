import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import { Pool, type Dispatcher } from 'undici';
import { PRODUCTION_BUILD, startApiProcess } from '../dev/api-process.js';
import { createTemporaryStack, type DevStack } from '../dev/stack.js';
import { SECOND_MS } from '../src/utils/time.js';
import { createUserToken } from './soak-user.js';

const DURATION_MS = 8 * SECOND_MS;
const USER_COUNT = 30;
const MEMORY_BUDGET_MB = 250;
const EXPECTED_OUTCOMES = ['200', '201', '503 with Retry-After'];

const PRINT_PEAK_MEMORY =
  'data:text/javascript,process.on("exit", () => console.log("maxRSS", process.resourceUsage().maxRSS))';

interface Load {
  clientCount: number;
  request: Dispatcher.RequestOptions;
}

/** Noise compresses badly, so the JPEG has about 8 MB. */
function createLargePhoto(): Promise<Buffer> {
  const raw = { width: 3500, height: 3500, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg()
    .toBuffer();
}

/** Each client repeats its request and obeys Retry-After. Returns the count of each outcome. */
async function sendLoad(
  url: string,
  tokens: string[],
  load: Load,
): Promise<Record<string, number>> {
  const pool = new Pool(url);
  const countByOutcome: Record<string, number> = {};
  const timeout = AbortSignal.timeout(DURATION_MS);

  async function runClient(clientIndex: number): Promise<void> {
    const authorization = `Bearer ${tokens[clientIndex % tokens.length]}`;
    const request = { ...load.request, headers: { authorization, 'content-type': 'image/jpeg' } };
    while (!timeout.aborted) {
      const { statusCode, headers, body } = await pool.request(request);
      await body.dump();
      const retryAfterSeconds = Number(headers['retry-after'] ?? 0);
      const outcome = retryAfterSeconds > 0 ? `${statusCode} with Retry-After` : statusCode;
      countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
      await setTimeout(retryAfterSeconds * SECOND_MS);
    }
  }
  const clients = Array.from({ length: load.clientCount }, (_, index) => runClient(index));
  await Promise.all(clients).finally(() => pool.destroy());
  return countByOutcome;
}

async function measureLoad(stack: DevStack, tokens: string[], load: Load): Promise<boolean> {
  let peakMemoryMb = NaN;
  const api = await startApiProcess(stack, {
    nodeArguments: ['--import', PRINT_PEAK_MEMORY, ...PRODUCTION_BUILD.nodeArguments],
    variables: PRODUCTION_BUILD.variables,
    onLogLine(line) {
      if (line.startsWith('maxRSS ')) {
        peakMemoryMb = Math.round(Number(line.split(' ')[1]) / 1024);
      }
    },
  });
  const countByOutcome = await sendLoad(api.url, tokens, load).finally(() => api.stop());

  console.log({
    path: load.request.path,
    clientCount: load.clientCount,
    countByOutcome,
    peakMemoryMb,
  });
  return (
    peakMemoryMb < MEMORY_BUDGET_MB &&
    Object.keys(countByOutcome).every((outcome) => EXPECTED_OUTCOMES.includes(outcome))
  );
}

/** Overloads the production build. Resolves to whether it shed the load within the memory budget. */
export async function runOverload(): Promise<boolean> {
  const stack = await createTemporaryStack();
  try {
    const tokens = await Promise.all(
      Array.from({ length: USER_COUNT }, () => createUserToken(stack.app.dependencies)),
    );
    const hasShedReads = await measureLoad(stack, tokens, {
      clientCount: 3000,
      request: { method: 'GET', path: '/linked-accounts' },
    });
    const hasShedUploads = await measureLoad(stack, tokens, {
      clientCount: USER_COUNT,
      request: { method: 'POST', path: '/photos', body: await createLargePhoto() },
    });
    return hasShedReads && hasShedUploads;
  } finally {
    await stack.close();
  }
}
