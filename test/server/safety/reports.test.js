import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { createHttpClient } from '../../support/httpClient.js';
import { buildAccountLock, raceBehindLock } from '../../support/lockQueue.js';
import {
  blockMember,
  deleteAccount,
  reportMember,
  sendVoiceNote,
  submitForm,
  viewMember,
} from '../../support/memberActions.js';
import {
  addWali,
  createCouple,
  createPair,
  createWoman,
  generateEmail,
  sendInterest,
} from '../../support/members.js';
import { expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const server = setUpServer();

const findReport = ({ profileId }) =>
  server.services.db.queryRow(sql`select * from reports where target_profile_id = ${profileId}`);

test('a report stores its reason, words and state, with the interest as evidence', async () => {
  const [man, woman] = await createPair(server);
  await sendInterest(man, woman, 'Send me money.');
  await reportMember(woman, man, { reason: 'asks_for_money', details: 'At once.' });
  expect(await findReport(man)).toMatchObject({
    reason: 'asks_for_money',
    details: 'At once.',
    state: 'open',
    evidence: { interestMessage: 'Send me money.', messages: [] },
  });
});

test('an unknown reason is refused', async () => {
  const [man, woman] = await createPair(server);
  await expectRefusal(reportMember(woman, man, { reason: 'rude' }), 'invalid', { field: 'reason' });
});

test('a report blocks only when asked to', async () => {
  const [man, woman] = await createPair(server);
  await reportMember(woman, man);
  expect((await viewMember(man, woman)).id).toBe(woman.profileId);
  await reportMember(woman, man, { alsoBlock: true });
  await expectRefusal(viewMember(man, woman), 'profile_unavailable');
});

test('a profile can be reported after blocking it, with no earlier contact', async () => {
  const [man, woman] = await createPair(server);
  await blockMember(woman, man);
  await reportMember(woman, man);
  expect((await findReport(man)).reporterProfileId).toBe(woman.profileId);
});

describe('a report from a chat', () => {
  test('copies the last 20 messages in order', async () => {
    const { man, woman, chatId } = await createCouple(server);
    const socket = await connectSocket(server, man);
    const texts = Array.from({ length: 22 }, (_, index) => `Message ${index}`);
    for (const text of texts) await socket.sendText(chatId, text);
    await reportMember(woman, man, { chatId });
    const { evidence } = await findReport(man);
    expect(evidence.messages.map(message => message.text)).toEqual(texts.slice(-20));
  });

  test('keeps its media after the sender deletes the account', async () => {
    const { man, woman, chatId } = await createCouple(server);
    await sendVoiceNote(man, await connectSocket(server, man), chatId);
    await reportMember(woman, man, { chatId });
    await deleteAccount(man);
    await server.waitForJobs();
    const { mediaKey } = (await findReport(man)).evidence.messages.at(-1);
    expect(await server.services.mediaStore.getRendition(mediaKey, 'full')).toBeInstanceOf(Buffer);
    await expectRefusal(woman.get(`/media/${mediaKey}`), 'media_unavailable');
  });

  test.each([
    ['it ends', ({ man, chatId }) => man.post(`${man.path}/chats/${chatId}/end`, {})],
    ['the other member blocks', ({ man, woman }) => blockMember(man, woman)],
    ['the other member leaves', ({ man }) => deleteAccount(man)],
  ])('is possible after %s', async (_, closeChat) => {
    const { man, woman, chatId } = await createCouple(server);
    await closeChat({ man, woman, chatId });
    await reportMember(woman, man, { chatId, alsoBlock: true });
    expect((await findReport(man)).evidence.messages).toMatchObject([
      { text: 'Assalamu alaikum.', isFromTarget: true },
    ]);
  });

  test('is stored when the other member leaves during the request', async () => {
    const { man, woman, chatId } = await createCouple(server);
    const outcomes = await raceBehindLock(
      server,
      buildAccountLock(man),
      () => deleteAccount(man),
      () => reportMember(woman, man, { chatId, alsoBlock: true }),
    );
    expect(outcomes).toEqual([{ ok: 1 }, { ok: 1 }]);
    expect((await findReport(man)).state).toBe('open');
  });

  test("cannot name another couple's chat", async () => {
    const { man, chatId } = await createCouple(server);
    await expectRefusal(
      reportMember(await createWoman(server), man, { chatId }),
      'chat_unavailable',
    );
  });

  test('by a wali names the suitor', async () => {
    const { man, woman, chatId } = await createCouple(server);
    const wali = await addWali(server, woman);
    await wali.post(`/wali/chats/${chatId}/report`, { reason: 'indecent' });
    expect(await findReport(man)).toMatchObject({
      reporterAccountId: wali.accountId,
      evidence: { isFromWali: true },
    });
  });
});

describe('the public form', () => {
  const FORM = { firstName: 'Zaynab', city: 'Leeds', email: 'zaynab@example.org' };

  test('stores a report from someone with no account', async () => {
    const email = generateEmail();
    await submitForm(server, '/report-profile', { ...FORM, email });
    const report = await server.services.db.queryRow(
      sql`select * from reports where contact_email = ${email}`,
    );
    expect(report).toMatchObject({
      reason: 'no_consent',
      evidence: { firstName: 'Zaynab', city: 'Leeds' },
    });
  });

  test('keeps what was typed when a field is invalid', async () => {
    const { body } = await submitForm(server, '/report-profile', { ...FORM, email: 'zaynab' });
    expect(body).toContain('Enter an address like name@example.com.');
    expect(body).toContain('value="Zaynab"');
  });

  test('takes five reports an hour from one IP address', async () => {
    const browser = createHttpClient(server);
    const responses = await Promise.all(
      startConcurrently(6, () => browser.submitForm('/report-profile', FORM)),
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      200, 200, 200, 200, 200, 429,
    ]);
  });
});
