import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

function getSocketOptions(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** A loopback TCP proxy to a test database. During an outage it drops and resets every connection. */
export async function startDatabaseProxy(databaseUrl) {
  const clients = new Set();
  let isAvailable = true;
  let refusalCount = 0;

  const tcpServer = createServer({ noDelay: true }, client => {
    if (!isAvailable) {
      refusalCount += 1;
      return client.resetAndDestroy();
    }
    clients.add(client);
    pipeline(client, connect(getSocketOptions(databaseUrl)), client, () => clients.delete(client));
  });
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${tcpServer.address().port}`;

  return {
    url: url.href,
    countRefusals: () => refusalCount,
    startOutage() {
      isAvailable = false;
      refusalCount = 0;
      for (const client of clients) client.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
    close: () => once(tcpServer.close(), 'close'),
  };
}
