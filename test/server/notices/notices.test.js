import { HOUR_MS, MINUTE_MS } from '@rifqa/rules';
import { describe, expect, test } from 'vitest';
import { sendAwayNotices } from '../../../server/src/features/notices/awayNotices.js';
import { recordPresence } from '../../../server/src/features/notices/presence.js';
import { sendWaliDigests } from '../../../server/src/features/notices/waliNotices.js';
import { markSuspended } from '../../support/accountStates.js';
import { createHttpClient } from '../../support/httpClient.js';
import { openUrl, submitForm } from '../../support/memberActions.js';
import {
  addWali,
  createCouple,
  createMan,
  createPair,
  createWoman,
  sendInterest,
  startChat,
} from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const server = setUpServer();

/** Runs a scheduled task after `delayMs`, and returns the emails that it sent to `account`. */
async function collectEmails(runTask, account, delayMs) {
  await server.waitForJobs();
  server.mailbox.emails.length = 0;
  server.clock.advance(delayMs);
  await runTask(server.services);
  await server.waitForJobs();
  return server.mailbox.emails.filter(email => email.to === account.email);
}

const collectNotices = (account, delayMs = 5 * MINUTE_MS) =>
  collectEmails(sendAwayNotices, account, delayMs);
const collectDigests = (wali, delayMs = 0) => collectEmails(sendWaliDigests, wali, delayMs);

async function createWomanWithInterest() {
  const [man, woman] = await createPair(server);
  await sendInterest(man, woman);
  return woman;
}

describe('an away notice', () => {
  test('groups the news as counts, with no content or name', async () => {
    const { man, woman, chatId } = await createCouple(server);
    const socket = await connectSocket(server, woman);
    await socket.sendText(chatId, 'Private one.');
    await socket.sendText(chatId, 'Private two.');
    await sendInterest(await createWoman(server), man, 'Private three.');

    const emails = await collectNotices(man);
    expect(emails).toHaveLength(1);
    expect(emails[0].text).toContain('2 new messages\n\n1 new interest\n\n1 accepted interest');
    expect(JSON.stringify(emails)).not.toMatch(/Private|Maryam|<img/);
  });

  test('waits five minutes', async () => {
    expect(await collectNotices(await createWomanWithInterest(), MINUTE_MS)).toEqual([]);
  });

  test('is sent at most once an hour, and repeats no news', async () => {
    const woman = await createWomanWithInterest();
    await collectNotices(woman);
    await sendInterest(await createMan(server), woman);
    expect(await collectNotices(woman, 50 * MINUTE_MS)).toEqual([]);
    expect(await collectNotices(woman, 10 * MINUTE_MS)).toMatchObject([
      { text: expect.stringContaining('1 new interest') },
    ]);
    expect(await collectNotices(woman, HOUR_MS)).toEqual([]);
  });

  test('is not sent for news that arrived while the app was open', async () => {
    const woman = await createWomanWithInterest();
    await recordPresence(server.services, [woman.accountId]);
    expect(await collectNotices(woman)).toEqual([]);
  });

  test('counts an unread message that arrived while a socket was still open', async () => {
    const { woman } = await createCouple(server);
    await recordPresence(server.services, [woman.accountId]);
    const [email] = await collectNotices(woman);
    expect(email.text).toContain('1 new message');
  });

  test('does not count an interest whose sender is suspended', async () => {
    const [man, woman] = await createPair(server);
    await sendInterest(man, woman);
    await markSuspended(server, man);
    expect(await collectNotices(woman)).toEqual([]);
  });

  test('is not sent once notices are off', async () => {
    const woman = await createWomanWithInterest();
    await woman.patch('/account', { emailNotices: false });
    expect(await collectNotices(woman)).toEqual([]);
  });
});

describe('the unsubscribe link', () => {
  test.each([URLSearchParams, FormData])('acts on a POST of %o, not on a GET', async Body => {
    const woman = await createWomanWithInterest();
    const [{ headers }] = await collectNotices(woman);
    const url = headers['List-Unsubscribe'].slice(1, -1);
    const body = new Body();
    body.append('List-Unsubscribe', 'One-Click');

    await openUrl(server, url);
    expect((await woman.get('/auth/me')).emailNotices).toBe(true);
    await createHttpClient(server).post(url, body);
    expect((await woman.get('/auth/me')).emailNotices).toBe(false);
  });

  test('is refused when incomplete', async () => {
    expect((await submitForm(server, '/unsubscribe/abc')).status).toBe(410);
  });
});

describe("a wali's emails", () => {
  async function createSupervisedChat(prepareWali = () => {}) {
    const [man, woman] = await createPair(server);
    const wali = await addWali(server, woman);
    await prepareWali(wali);
    return { man, wali, chatId: await startChat(man, woman) };
  }

  test('are not sent to a wali who runs the profile himself', async () => {
    const parent = await createWoman(server, { createdFor: 'daughter' });
    await addWali(server, parent, { email: parent.email });
    await startChat(await createMan(server), parent);
    expect(await collectDigests(parent)).toEqual([]);
  });

  test('announce a new chat without naming the suitor', async () => {
    const { wali } = await createSupervisedChat();
    const email = await server.takeEmail(wali.email);
    expect(email.subject).toBe('Maryam has a new chat');
    expect(JSON.stringify(email)).not.toContain('Yusuf');
  });

  test('count new messages at most once a day, with no content', async () => {
    const { man, wali, chatId } = await createSupervisedChat();
    expect(await collectDigests(wali)).toHaveLength(1);
    const socket = await connectSocket(server, man);
    await socket.sendText(chatId, 'Private one.');
    await socket.sendText(chatId, 'Private two.');

    expect(await collectDigests(wali, 23 * HOUR_MS)).toEqual([]);
    const emails = await collectDigests(wali, HOUR_MS);
    expect(emails).toMatchObject([{ text: expect.stringContaining('2 new messages') }]);
    expect(JSON.stringify(emails)).not.toContain('Private');
  });

  test('leave out what he has read', async () => {
    const { wali, chatId } = await createSupervisedChat();
    const socket = await connectSocket(server, wali);
    await socket.request('chat.read', { chatId, readAt: server.clock.now() });
    expect(await collectDigests(wali)).toEqual([]);
  });

  test.each([
    ['switches notices off', wali => wali.patch('/account', { emailNotices: false })],
    ['is suspended', wali => markSuspended(server, wali)],
  ])('stop when he %s', async (_, prepareWali) => {
    const { wali } = await createSupervisedChat(prepareWali);
    await server.waitForJobs();
    expect(server.mailbox.emails.map(email => email.to)).not.toContain(wali.email);
    expect(await collectDigests(wali)).toEqual([]);
  });
});
