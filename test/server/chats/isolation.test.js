import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { createReader } from '../../../server/src/access/chats.js';
import { createSendQueue, SEND_TIMEOUT_MS } from '../../../server/src/features/chats/sendQueue.js';
import { createLogger } from '../../../server/src/logger.js';
import { createImage, createWoman, startChat } from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import {
  connectCouple,
  generateTexts,
  holdLock,
  listReplies,
  sendTexts,
  waitForBlockedQuery,
} from './support.js';

const logLines = [];
const server = setUpServer({
  logger: createLogger('warn', { write: line => logLines.push(line) }),
});
let man, manSocket, chatId, otherChatId;

beforeEach(async () => {
  ({ man, manSocket, chatId } = await connectCouple(server));
  otherChatId = await startChat(man, await createWoman(server));
});

const selectChatForUpdate = () => sql`select from chats where id = ${chatId} for update`;

describe('a locked chat', () => {
  test("does not delay another chat's message", async () => {
    const lock = await holdLock(server, selectChatForUpdate());
    const blockedSend = manSocket.sendText(chatId, 'Blocked');

    expect(await manSocket.sendText(otherChatId, 'Salam')).toMatchObject({ sequence: 2 });

    await lock.rollBack();
    await blockedSend;
  });

  test('stores its waiting messages in order once it is unlocked', async () => {
    const lock = await holdLock(server, selectChatForUpdate());
    const texts = generateTexts(20);
    const sends = sendTexts(manSocket, chatId, texts);
    await manSocket.sendText(otherChatId, 'Salam');

    await lock.rollBack();
    await sends;

    expect((await listReplies(man, chatId)).map(message => message.text)).toEqual(texts);
  });

  test('gives a retryable refusal after the send timeout', async () => {
    await holdLock(server, selectChatForUpdate());
    const send = manSocket.sendText(chatId, 'Blocked');
    await manSocket.request('ping');

    server.clock.advance(SEND_TIMEOUT_MS);

    await expectRefusal(send, 'server_error');
  });
});

describe('a locked upload', () => {
  async function sendLockedPhoto() {
    const mediaKey = await man.upload('chat_photo', await createImage());
    const lock = await holdLock(server, sql`select from media where key = ${mediaKey} for update`);
    const photoSend = manSocket.sendMessage(chatId, { type: 'photo', mediaKey });
    await waitForBlockedQuery(server);
    return { lock, photoSend };
  }

  test("does not block another chat's message", async () => {
    const { lock, photoSend } = await sendLockedPhoto();

    expect(await manSocket.sendText(otherChatId, 'Salam')).toMatchObject({ sequence: 2 });

    await lock.rollBack();
    await photoSend;
  });

  test('in a deadlock fails neither the send nor the other transaction', async () => {
    const { lock, photoSend } = await sendLockedPhoto();

    await lock.query(selectChatForUpdate());
    await lock.rollBack();

    expect(await photoSend).toMatchObject({ type: 'photo', sequence: 2 });
  });
});

describe('a write that PostgreSQL rejects', () => {
  const REJECTED_TEXT = 'Rejected text';

  beforeEach(async () => {
    await server.services.db.execute(sql`
      alter table messages add check (text <> 'Rejected text')`);
  });

  const buildRequest = (targetChatId, text) => ({
    reader: createReader(man.accountId, man.profileId),
    draft: {
      chatId: targetChatId,
      senderProfileId: man.profileId,
      clientId: randomUUID(),
      type: 'text',
      text,
    },
  });

  test('does not fail the other requests of its batch', async () => {
    const submitMessage = createSendQueue(server.services);

    // The first request runs at once, so the other two share the next batch.
    const [, rejected, accepted] = await Promise.allSettled([
      submitMessage(buildRequest(randomUUID(), 'First')),
      submitMessage(buildRequest(chatId, REJECTED_TEXT)),
      submitMessage(buildRequest(otherChatId, 'Salam')),
    ]);

    expect(rejected.status).toBe('rejected');
    expect(await listReplies(man, otherChatId)).toEqual([accepted.value]);
  });

  test('is logged without its text', async () => {
    await expectRefusal(manSocket.sendText(chatId, REJECTED_TEXT), 'server_error');

    expect(logLines.join()).toContain('messages_text_check');
    expect(logLines.join()).not.toContain(REJECTED_TEXT);
  });
});
