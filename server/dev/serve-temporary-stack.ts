// Child process for the app's acceptance tests and screenshots. It serves one stack at a time, and
// replies over IPC to each 'start' and 'stop' command. It exits when the parent disconnects.
import { on } from 'node:events';
import { exitWithError } from '../src/utils/exit-with-error.js';
import { seedTestLogins } from './seed-test-logins.js';
import { createTemporaryStack, type DevStack } from './stack.js';

const CONFIG = { LOG_LEVEL: 'silent', GATEWAY_TIMEOUT_MS: 3000, JOB_INTERVAL_MS: 250 } as const;

let stack: DevStack | undefined;

async function startStack(): Promise<object> {
  stack = await createTemporaryStack({ config: CONFIG });
  await seedTestLogins(stack);
  const apiUrl = await stack.app.listen({ host: '127.0.0.1', port: 0 });
  stack.app.jobs.start();
  return { apiUrl, simulatorUrl: stack.simulatorUrl };
}

async function stopStack(): Promise<void> {
  await stack?.close();
  stack = undefined;
}

async function serveCommands(): Promise<void> {
  for await (const [command] of on(process, 'message', { close: ['disconnect'] })) {
    await stopStack();
    process.send?.(command === 'start' ? await startStack() : {});
  }
}

await serveCommands().finally(stopStack).catch(exitWithError);
