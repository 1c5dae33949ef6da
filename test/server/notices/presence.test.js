import { MINUTE_MS, SECOND_MS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { sendAwayNotices } from '../../../server/src/features/notices/awayNotices.js';
import { createPair, sendInterest } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { waitUntil } from '../../support/waitUntil.js';

// Before the server starts, so that the tests drive its periodic audit of the sockets.
beforeAll(() => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
});
afterAll(() => {
  vi.useRealTimers();
});
const server = setUpServer();

/** Resolves to a time just before the heartbeat, and after everything earlier. */
async function sendHeartbeat(socket) {
  server.clock.advance(10 * SECOND_MS);
  const heartbeatAt = server.clock.now();
  await socket.request('ping');
  server.clock.advance(10 * SECOND_MS);
  return heartbeatAt;
}

async function collectNoticesAfterAudit({ accountId, email }, heartbeatAt) {
  vi.advanceTimersByTime(MINUTE_MS);
  const isRecorded = () =>
    server.services.db.execute(sql`
      select from account_activity where account_id = ${accountId} and connected_at >= ${heartbeatAt}`);
  await waitUntil(isRecorded, 'the audit to record the heartbeat');

  server.clock.advance(5 * MINUTE_MS);
  await sendAwayNotices(server.services);
  await server.waitForJobs();
  return server.mailbox.emails.filter(({ to }) => to === email);
}

test('an interest after the last heartbeat is emailed, though the socket is open', async () => {
  const [man, woman] = await createPair(server);
  const heartbeatAt = await sendHeartbeat(await connectSocket(server, woman));
  await sendInterest(man, woman);

  expect(await collectNoticesAfterAudit(woman, heartbeatAt)).toMatchObject([
    { text: expect.stringContaining('1 new interest') },
  ]);
});

test('an interest before the last heartbeat is not emailed', async () => {
  const [man, woman] = await createPair(server);
  const socket = await connectSocket(server, woman);
  server.clock.advance(SECOND_MS);
  await sendInterest(man, woman);
  const heartbeatAt = await sendHeartbeat(socket);

  expect(await collectNoticesAfterAudit(woman, heartbeatAt)).toEqual([]);
});
