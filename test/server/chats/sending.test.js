import { randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS } from '@rifqa/rules';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { addProfile, addWali, createMan, createWoman, startChat } from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { connectCouple, endChat, generateTexts, listReplies, sendTexts } from './support.js';

const server = setUpServer();

const buildDraft = () => ({ clientId: randomUUID(), type: 'text', text: 'Salam' });

test('the acknowledgement, the events and the history hold the same message', async () => {
  const { man, woman, chatId, manSocket, womanSocket } = await connectCouple(server);
  const secondDevice = await connectSocket(server, man);

  const message = await manSocket.sendText(chatId, '  "MBA" کے بعد\n\\ 🌙\u0000 ');

  expect(message).toMatchObject({
    sequence: 2,
    senderProfileId: man.profileId,
    text: '"MBA" کے بعد\n\\ 🌙',
  });
  expect(await womanSocket.takeEvent('message.new')).toEqual(message);
  expect(await secondDevice.takeEvent('message.new')).toEqual(message);
  expect(await listReplies(woman, chatId)).toEqual([message]);
});

describe('a repeated clientId', () => {
  test('makes one message and one event when sent three times at once', async () => {
    const { woman, chatId, manSocket, womanSocket } = await connectCouple(server);
    const draft = buildDraft();

    const [first, ...repeats] = await Promise.all(
      [1, 2, 3].map(() => manSocket.sendMessage(chatId, draft)),
    );
    const next = await manSocket.sendText(chatId, 'Next');

    expect(repeats).toEqual([first, first]);
    expect(await listReplies(woman, chatId)).toEqual([first, next]);
    expect(await womanSocket.takeEvent('message.new')).toEqual(first);
    expect(await womanSocket.takeEvent('message.new')).toEqual(next);
  });

  test('cannot edit the first message', async () => {
    const { chatId, manSocket } = await connectCouple(server);
    const draft = buildDraft();
    const message = await manSocket.sendMessage(chatId, draft);

    expect(await manSocket.sendMessage(chatId, { ...draft, text: 'Edited' })).toEqual(message);
  });

  test('is acknowledged on a new socket after the chat has ended', async () => {
    const { man, woman, chatId, manSocket } = await connectCouple(server);
    const draft = buildDraft();
    const message = await manSocket.sendMessage(chatId, draft);
    await endChat(woman, chatId);

    const newSocket = await connectSocket(server, man);

    expect(await newSocket.sendMessage(chatId, draft)).toEqual(message);
  });

  test('is a new message from another sender', async () => {
    const { woman, chatId, manSocket, womanSocket } = await connectCouple(server);
    const draft = buildDraft();

    await manSocket.sendMessage(chatId, draft);
    await womanSocket.sendMessage(chatId, draft);

    expect(await listReplies(woman, chatId)).toHaveLength(2);
  });

  test('is a new message in another chat', async () => {
    const { man, chatId, manSocket } = await connectCouple(server);
    const otherChatId = await startChat(man, await createWoman(server));
    const draft = buildDraft();
    await manSocket.sendMessage(chatId, draft);

    expect(await manSocket.sendMessage(otherChatId, draft)).toMatchObject({ chatId: otherChatId });
  });
});

describe('order', () => {
  test('texts sent without waiting for acknowledgements keep their order', async () => {
    const { woman, chatId, manSocket } = await connectCouple(server);
    const texts = generateTexts(20);

    await sendTexts(manSocket, chatId, texts);

    expect((await listReplies(woman, chatId)).map(message => message.text)).toEqual(texts);
  });

  test("sentAt rises by a millisecond while the server's clock is behind", async () => {
    const { chatId, manSocket } = await connectCouple(server);
    const first = await manSocket.sendText(chatId, 'First');
    server.clock.advance(-DAY_MS);
    onTestFinished(() => server.clock.advance(DAY_MS));

    const messages = await sendTexts(manSocket, chatId, generateTexts(3));

    const offsetsMs = messages.map(({ sentAt }) => Date.parse(sentAt) - Date.parse(first.sentAt));
    expect(offsetsMs).toEqual([1, 2, 3]);
  });

  test("a client's own sentAt, sequence and sender are ignored", async () => {
    const { man, woman, chatId, manSocket } = await connectCouple(server);
    const claims = {
      sentAt: '2020-01-01T00:00:00.000Z',
      sequence: 99,
      senderProfileId: woman.profileId,
    };

    const message = await manSocket.sendMessage(chatId, { ...buildDraft(), ...claims });

    expect(message).toMatchObject({ sequence: 2, senderProfileId: man.profileId });
    expect(message.sentAt).not.toBe(claims.sentAt);
  });
});

describe('refusals', () => {
  let couple;
  beforeAll(async () => {
    couple = await connectCouple(server);
  });

  const sendDraft = (socket, overrides) =>
    socket.sendMessage(couple.chatId, { ...buildDraft(), ...overrides });

  test.each([
    ['a blank text', { text: ' \u200b ' }, { code: 'required', field: 'text' }],
    [
      'a text over the limit',
      { text: '🌙'.repeat(LIMITS.messageLength + 1) },
      { code: 'too_long', field: 'text' },
    ],
    [
      'a notice',
      { type: 'notice', notice: 'supervision_stopped' },
      { code: 'invalid', field: 'type' },
    ],
    ['a photo without a key', { type: 'photo' }, { code: 'required', field: 'mediaKey' }],
    ['a missing clientId', { clientId: undefined }, { code: 'required', field: 'clientId' }],
    ['a malformed chatId', { chatId: '1' }, { code: 'invalid', field: 'chatId' }],
    ['an unknown chat', { chatId: randomUUID() }, { code: 'chat_unavailable' }],
    ['a missing profileId', { profileId: undefined }, { code: 'chat_unavailable' }],
  ])('%s', async (_, overrides, expectedRefusal) => {
    await expect(sendDraft(couple.manSocket, overrides)).rejects.toMatchObject(expectedRefusal);
  });

  test("a member cannot send as the partner's profile", async () => {
    const send = sendDraft(couple.manSocket, { profileId: couple.woman.profileId });
    await expectRefusal(send, 'chat_unavailable');
  });

  test("another account cannot send as a member's profile", async () => {
    const socket = await connectSocket(server, await createMan(server));
    const send = sendDraft(socket, { profileId: couple.man.profileId });
    await expectRefusal(send, 'chat_unavailable');
  });

  test('another account cannot fetch a message by repeating its clientId', async () => {
    const { clientId } = await sendDraft(couple.manSocket);
    const socket = await connectSocket(server, await createMan(server));
    const send = sendDraft(socket, { clientId, profileId: couple.man.profileId });
    await expectRefusal(send, 'chat_unavailable');
  });

  test("an account's other profile cannot send", async () => {
    const { profileId } = await addProfile(couple.man, { createdFor: 'son' });
    const send = sendDraft(couple.manSocket, { profileId });
    await expectRefusal(send, 'chat_unavailable');
  });

  test('a wali cannot send, as himself or as his ward', async () => {
    const socket = await connectSocket(server, await addWali(server, couple.woman));
    for (const profileId of [undefined, couple.woman.profileId]) {
      await expectRefusal(sendDraft(socket, { profileId }), 'wali_read_only');
    }
  });
});
