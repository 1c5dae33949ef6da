import { DAY_MS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { sweepExpiredData } from '../../../server/src/jobs/sweep.js';
import { findTablesContaining } from '../../support/databaseSearch.js';
import {
  createParent,
  inviteSubject,
  reportMember,
  sendVoiceNote,
  uploadImage,
} from '../../support/memberActions.js';
import {
  buildAnswers,
  createAccount,
  createCouple,
  createMan,
  createPair,
  sendInterest,
  signUp,
} from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const server = setUpServer();

async function sweepAfterDays(dayCount) {
  server.clock.advance(dayCount * DAY_MS);
  await sweepExpiredData(server.services);
  await server.waitForJobs();
}

test('a pending sign-up goes after 7 days, and a verified account stays', async () => {
  const [pending, verified] = await Promise.all([signUp(server), createAccount(server)]);
  await sweepAfterDays(7);
  expect(await findTablesContaining(server, pending.email)).toEqual([]);
  expect(await findTablesContaining(server, verified.email)).toEqual(['accounts']);
});

test('expired sessions and email tokens go', async () => {
  const { accountId } = await createAccount(server);
  await sweepAfterDays(90);
  expect(await findTablesContaining(server, accountId)).toEqual(['accounts']);
});

test('an unattached upload goes, and an attached one stays', async () => {
  const man = await createMan(server);
  const unattachedKey = await uploadImage(man);
  await sweepAfterDays(30);
  expect(await findTablesContaining(server, unattachedKey)).toEqual([]);
  expect(await findTablesContaining(server, man.photoKeys[0])).toContain('media_renditions');
});

test("a wizard draft's photos can still be published after three weeks", async () => {
  const account = await createAccount(server);
  const photoKeys = [await uploadImage(account)];
  await sweepAfterDays(21);
  expect(await account.post('/profiles', buildAnswers({ photoKeys }))).toHaveProperty('id');
});

test('a selfie that was never submitted goes after 2 days', async () => {
  const selfieKey = await uploadImage(await createAccount(server), 'selfie');
  await sweepAfterDays(2);
  expect(await findTablesContaining(server, selfieKey)).toEqual([]);
});

test("an expired family invitation goes with its recipient's address", async () => {
  const { to } = await inviteSubject(server, await createParent(server), 'consent');
  await sweepAfterDays(7);
  expect(await findTablesContaining(server, to)).toEqual([]);
});

test('an unanswered interest is stored as expired after 30 days', async () => {
  const { id } = await sendInterest(...(await createPair(server)));
  await sweepAfterDays(30);
  const { state } = await server.services.db.queryRow(
    sql`select state from interests where id = ${id}`,
  );
  expect(state).toBe('expired');
});

test('an email that has used all its attempts leaves the queue', async () => {
  await server.services.db.execute(sql`
    select graphile_worker.permanently_fail_jobs(array[id])
    from graphile_worker.add_job('deliverEmail', '{"ciphertext": "undeliverable"}',
      run_at => now() + interval '1 day')`);
  await sweepExpiredData(server.services);
  expect(await findTablesContaining(server, 'undeliverable')).toEqual([]);
});

test('report evidence goes 90 days after its case closes', async () => {
  const { db, mediaStore } = server.services;
  const getEvidence = async () => (await db.queryRow(sql`select evidence from reports`)).evidence;
  const { man, woman, chatId } = await createCouple(server);
  await sendVoiceNote(man, await connectSocket(server, man), chatId);
  await reportMember(woman, man, { chatId });
  await sweepAfterDays(100);
  await db.execute(sql`update reports set state = 'dismissed', closed_at = ${server.clock.now()}`);

  await sweepAfterDays(89);
  const { mediaKey } = (await getEvidence()).messages.at(-1);
  expect(await mediaStore.getRendition(mediaKey, 'full')).toBeInstanceOf(Buffer);

  await sweepAfterDays(1);
  expect(await getEvidence()).toBeNull();
  expect(await mediaStore.getRendition(mediaKey, 'full')).toBeNull();
});
