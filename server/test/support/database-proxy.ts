import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_MYSQL_PORT = 3306;

type ProxyMode = 'forward' | 'reset' | 'hang';

/** Forwards loopback connections to the server of `databaseUrl`, until a mode disrupts them. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardData(source: Socket, destination: Socket) {
    source.setNoDelay();
    source.on('data', (chunk) => mode === 'forward' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  const proxy = createServer((client) => {
    if (mode === 'reset') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(Number(port || DEFAULT_MYSQL_PORT), hostname);
    clients.add(client);
    client.on('close', () => clients.delete(client));
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    if (mode === 'reset') {
      clients.forEach((client) => client.destroy());
    }
  }

  async function close() {
    setMode('reset');
    await once(proxy.close(), 'close');
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return { databaseUrl: url.href, setMode, close };
}
