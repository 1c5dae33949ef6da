import { expect, test, vi } from 'vitest';
import { openUrl } from '../../support/memberActions.js';
import { createCouple, signUp } from '../../support/members.js';
import { findFreePort } from '../../support/serverProcess.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startDeployment } from './deployment.js';
import { expectTrafficStored, startTraffic } from './traffic.js';

// More than the attempts that the listeners make at once, so the outage outlasts a retry delay.
const OUTAGE_REFUSAL_COUNT = 6;

const expectHealthStatus = (server, status) =>
  expect.poll(() => openUrl(server, '/health')).toMatchObject({ status });

test('a database outage in mid-traffic loses no acknowledged write', async () => {
  const { proxy, startProcess } = await startDeployment();
  const server = await startProcess();
  const couple = await createCouple(server);
  const traffic = await startTraffic(server, couple);

  proxy.startOutage();
  await traffic.completion;
  await expectHealthStatus(server, 500);
  proxy.endOutage();

  await expectHealthStatus(server, 200);
  await expectTrafficStored(traffic, couple);
});

test('a job whose result a database outage loses runs again in the same process', async () => {
  const beforeReply = vi.fn();
  const { proxy, startProcess } = await startDeployment({ beforeReply });
  const server = await startProcess();
  beforeReply.mockImplementationOnce(proxy.startOutage);

  await signUp(server);
  await waitUntil(() => proxy.countRefusals() >= OUTAGE_REFUSAL_COUNT, 'refused connections');
  proxy.endOutage();

  await expect.poll(() => beforeReply.mock.calls.length).toBeGreaterThan(1);
});

test('an email queued during an SMTP outage is delivered after a restart', async () => {
  const { startProcess } = await startDeployment();
  const firstServer = await startProcess({ SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}` });
  const account = await signUp(firstServer);
  await firstServer.stop();

  const secondServer = await startProcess({ PORT: firstServer.port });
  await account.post('/auth/verify-email', await secondServer.takeEmail(account.email));

  expect((await account.get('/auth/me')).emailVerified).toBe(true);
});
