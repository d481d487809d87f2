import { writeFile } from 'node:fs/promises';
import { DevConfig } from '../dev/config.js';
import { startSimulator } from '../dev/simulator/start-simulator.js';
import { createDevStack } from '../dev/stack.js';
import { loadConfig } from '../src/config.js';
import { systemClock } from '../src/utils/time.js';
import { describeGateway } from './describe-gateway.js';
import { extractComponents } from './extract-components.js';

async function writeDocument(fileName: string, document: object): Promise<void> {
  const json = JSON.stringify(extractComponents(document), null, 2);
  await writeFile(new URL(`../${fileName}`, import.meta.url), `${json}\n`);
}

// The pool connects on its first query, so describing the routes needs no MySQL server.
const runningSimulator = await startSimulator({ clock: systemClock });
const stack = createDevStack(runningSimulator, { config: loadConfig(DevConfig) });
try {
  await stack.app.ready();
  await writeDocument('openapi.json', stack.app.swagger());
  await writeDocument('gateway-openapi.json', await describeGateway());
} finally {
  await stack.close();
}
