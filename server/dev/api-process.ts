import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { DevStack } from './stack.js';

const SERVER_DIRECTORY = join(import.meta.dirname, '..');
const LISTENING_PATTERN = /"Server listening at (http:[^"]+)"/;

/** The compiled server, with the settings that docs/deployment.md gives. */
export const PRODUCTION_BUILD = {
  nodeArguments: ['--heap-growing-percent=30', '--max-semi-space-size=8', 'dist/server.js'],
  variables: { MALLOC_MMAP_THRESHOLD_: '32768', MAX_EVENT_LOOP_DELAY_MS: '1000' },
};

interface ApiProcessOptions {
  /** LOG_LEVEL must stay info or debug, because the process's address is read from its log. */
  variables?: Record<string, string>;
  /** The default runs the source. */
  nodeArguments?: string[];
  onLogLine?: (line: string) => void;
}

export interface ApiProcess {
  url: string;
  pid: number | undefined;
  /** Sends `signal`, by default SIGTERM, and resolves to the exit code, or null if killed. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry on a free loopback port, against the stack's database and simulator. */
export async function startApiProcess(
  { config, simulatorUrl }: Pick<DevStack, 'config' | 'simulatorUrl'>,
  {
    variables,
    nodeArguments = ['--import', 'tsx', 'src/server.ts'],
    onLogLine,
  }: ApiProcessOptions = {},
): Promise<ApiProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      DATABASE_URL: config.DATABASE_URL,
      HMAC_SECRET: config.HMAC_SECRET,
      GATEWAY_URL: simulatorUrl,
      GATEWAY_API_KEY: 'development',
      // The simulator does not speak SMTP, so an email fails instead of reaching a mail server.
      SMTP_URL: simulatorUrl.replace('http:', 'smtp:'),
      MAIL_FROM: 'liwan@example.com',
      // A busy development machine delays the event loop without any overload.
      MAX_EVENT_LOOP_DELAY_MS: '0',
      ...variables,
    },
  });
  const exit = once(child, 'close');
  const logLines = createInterface({ input: child.stdout });
  if (onLogLine) {
    logLines.on('line', onLogLine);
  }

  const url = await new Promise<string>((resolve, reject) => {
    logLines.on('line', function readAddress(line) {
      const address = LISTENING_PATTERN.exec(line)?.[1];
      if (address) {
        logLines.off('line', readAddress);
        resolve(address);
      }
    });
    exit.then(([exitCode]) => reject(new Error(`The API exited with code ${exitCode}`)), reject);
  });

  async function stop(signal?: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }
  return { url, pid: child.pid, stop };
}
