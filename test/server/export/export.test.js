import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { DAY_MS, LIMITS } from '@rifqa/rules';
import { strFromU8, unzipSync } from 'fflate';
import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { createArchiveStream } from '../../../server/src/features/export/archive.js';
import { suspendAccount } from '../../../server/src/features/moderation/suspensions.js';
import { RATE_LIMITS } from '../../../server/src/security/rateLimits.js';
import { createVoiceNote } from '../../../dev/seed/voiceNote.js';
import { createHttpClient } from '../../support/httpClient.js';
import {
  createAccount,
  createCouple,
  createImage,
  createMan,
  PASSWORD,
} from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpServer();

async function requestLink(account) {
  await account.post('/account/export');
  return (await server.takeEmail(account.email, /data/)).link;
}

const submitPassword = (link, password = PASSWORD) =>
  createHttpClient(server).submitForm(link, { password });

async function downloadArchive(account) {
  const files = unzipSync((await submitPassword(await requestLink(account))).body);
  const paths = Object.keys(files);
  return {
    files,
    paths,
    readJson: path => JSON.parse(strFromU8(files[path])),
    allText: paths.map(path => `${path} ${strFromU8(files[path])}`).join(),
  };
}

test('the link shows a password form', async () => {
  const link = await requestLink(await createAccount(server));
  expect(await createHttpClient(server).get(link)).toContain('type="password"');
});

test('a wrong password shows the form again', async () => {
  const link = await requestLink(await createAccount(server));
  expect(await submitPassword(link, 'a wrong password')).toMatchObject({
    status: 400,
    body: expect.stringContaining('type="password"'),
  });
});

test('the link expires after a day', async () => {
  const link = await requestLink(await createAccount(server));
  server.clock.advance(DAY_MS);

  expect((await submitPassword(link)).status).toBe(410);
});

test('requests are rate limited', async () => {
  const account = await createAccount(server);
  for (let count = 0; count < RATE_LIMITS.export.maxHits; count += 1) await requestLink(account);

  expect((await account.send('POST', '/account/export')).code).toBe('rate_limited');
});

test('a suspended account can export', async () => {
  const account = await createAccount(server);
  await suspendAccount(server.services, account.accountId, 'harassment');

  const { readJson } = await downloadArchive(account);

  expect(readJson('account/account.json')).toMatchObject({
    email: account.email,
    suspensionReason: 'harassment',
  });
});

test("the archive holds the account's profile, messages and media", async () => {
  const { man, chatId } = await createCouple(server);
  const voiceNote = Buffer.from(await createVoiceNote(2));
  const mediaKey = await man.upload('voice', voiceNote);
  await (await connectSocket(server, man)).sendMessage(chatId, { type: 'voice', mediaKey });

  const { files, paths, readJson } = await downloadArchive(man);

  expect(readJson('profile-1/profile.json')).toMatchObject({
    firstName: 'Yusuf',
    birthDate: '1998-03-01',
  });
  expect(readJson('profile-1/messages.json')).toMatchObject([
    { text: 'Assalamu alaikum.' },
    { mediaKey },
  ]);
  expect(paths).toContain(`media/profile_photo/${man.photoKeys[0]}.jpg`);
  expect(Buffer.from(files[`media/voice/${mediaKey}.m4a`])).toEqual(voiceNote);
});

test('the archive holds nothing private to another member', async () => {
  const { man, woman, chatId } = await createCouple(server);
  const socket = await connectSocket(server, woman);
  const mediaKey = await woman.upload('chat_photo', await createImage());
  await socket.sendText(chatId, 'Her own words');
  await socket.sendMessage(chatId, { type: 'photo', mediaKey });
  await woman.post(`${woman.path}/members/${man.profileId}/report`, {
    reason: 'harassment',
    chatId,
    alsoBlock: true,
  });

  const { allText, readJson } = await downloadArchive(man);

  for (const value of [
    woman.email,
    woman.accountId,
    woman.photoKeys[0],
    mediaKey,
    'Her own words',
    'harassment',
  ]) {
    expect(allText).not.toContain(value);
  }
  expect(readJson('account/blocks.json')).toEqual([]);
});

test('the archive holds no password or token hash', async () => {
  expect((await downloadArchive(await createMan(server))).allText).not.toMatch(/argon2|hash/i);
});

test.each([1000, 2001])('all %i messages are exported across batches', async messageCount => {
  const { man, chatId } = await createCouple(server);
  await server.services.db.execute(sql`
    insert into messages (id, chat_id, sequence, sender_profile_id, type, text, sent_at)
    select gen_random_uuid(), ${chatId}, sequence, ${man.profileId}, 'text', sequence, to_timestamp(sequence)
    from generate_series(2, ${messageCount}) sequence`);

  const messages = (await downloadArchive(man)).readJson('profile-1/messages.json');

  expect(new Set(messages.map(message => message.text)).size).toBe(messageCount);
});

const createArchiveWithStore = (member, getRendition) =>
  createArchiveStream(
    { ...server.services, mediaStore: { getRendition } },
    { id: member.accountId },
  );

test('a stalled download holds one media file in memory', async () => {
  const man = await createMan(server);
  await man.upload('chat_photo', await createImage());
  const getRendition = vi.fn(async () => randomBytes(LIMITS.uploadBytes));

  const stream = await createArchiveWithStore(man, getRendition);
  await waitUntil(() => stream.writableNeedDrain, 'backpressure on the archive');

  expect(getRendition).toHaveBeenCalledOnce();
});

test('a media store failure aborts the download', async () => {
  const getRendition = vi.fn().mockRejectedValue(new Error('Read failed'));
  const stream = await createArchiveWithStore(await createMan(server), getRendition);

  await expect(buffer(stream)).rejects.toThrow('Read failed');
});
