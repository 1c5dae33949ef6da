import { once } from 'node:events';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { drainOnClose } from '../../../server/src/http/shutdown.js';
import { NEW_ACCOUNT_FORM, openUrl } from '../../support/memberActions.js';
import { createCouple, generateEmail } from '../../support/members.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startDeployment } from './deployment.js';
import { openRequest } from './openRequest.js';
import { expectTrafficStored, startTraffic } from './traffic.js';

/** Resolves once the server has the headers and is waiting for the body. */
async function startRequest(server, path) {
  const { request, response } = openRequest(server, path, { expect: '100-continue' });
  await once(request, 'continue');
  return { request, response };
}

const isPortClosed = server =>
  openUrl(server, '/health').then(
    () => false,
    () => true,
  );

test('SIGTERM in mid-traffic loses no acknowledged write', async () => {
  const { startProcess } = await startDeployment();
  const server = await startProcess();
  const couple = await createCouple(server);
  const traffic = await startTraffic(server, couple);

  expect(await server.stop('SIGTERM')).toBe(0);
  await traffic.completion;

  await startProcess({ PORT: server.port });
  await expectTrafficStored(traffic, couple);
});

test('a request in progress is answered before the exit, even after a repeated signal', async () => {
  const { startProcess } = await startDeployment();
  const server = await startProcess();
  const { request, response } = await startRequest(server, '/auth/signup');

  process.kill(server.pid, 'SIGTERM');
  await waitUntil(() => isPortClosed(server), 'the port to close');
  const exitCode = server.stop('SIGTERM');
  request.end(JSON.stringify({ ...NEW_ACCOUNT_FORM, email: generateEmail() }));

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('a stalled request is disconnected at the drain timeout', async () => {
  const app = Fastify().post('/', () => ({}));
  drainOnClose(app, 1);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const { response } = await startRequest({ url }, '/');

  await Promise.all([app.close(), expect(response).rejects.toMatchObject({ code: 'ECONNRESET' })]);
});
