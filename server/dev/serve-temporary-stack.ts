// Child process for the app's acceptance tests and screenshots. It sends its addresses to the
// parent over IPC, and drops its database when the parent disconnects.
import { exitWithError } from '../src/utils/exit-with-error.js';
import { seedTestLogins } from './seed-test-logins.js';
import { createTemporaryStack } from './stack.js';

async function serveTemporaryStack(): Promise<void> {
  const stack = await createTemporaryStack({
    config: { LOG_LEVEL: 'silent', GATEWAY_TIMEOUT_MS: 3000, JOB_INTERVAL_MS: 250 },
  });
  process.once('disconnect', () => void stack.close());

  await seedTestLogins(stack);
  const apiUrl = await stack.app.listen({ host: '127.0.0.1', port: 0 });
  stack.app.jobs.start();
  process.send?.({ apiUrl, simulatorUrl: stack.simulatorUrl });
}

await serveTemporaryStack().catch(exitWithError);
