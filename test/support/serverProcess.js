import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { TEST_ENVIRONMENT } from './testServer.js';
import { waitUntil } from './waitUntil.js';

const MAIN_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs the production entry point in a child process. `environment` needs a DATABASE_URL. */
export async function startServerProcess(environment) {
  const port = environment.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [MAIN_PATH], {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...TEST_ENVIRONMENT,
      LOG_LEVEL: 'error',
      PUBLIC_URL: url,
      PORT: port,
      ...environment,
    },
  });
  const exit = once(child, 'exit');
  const isHealthy = async () => (await fetch(`${url}/health`).catch(() => null))?.ok;
  await waitUntil(isHealthy, `the server on port ${port}`, 30_000);

  return {
    url,
    port,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
