import { describe, expect, test } from 'vitest';
import { markSuspended } from '../../support/accountStates.js';
import {
  blockMember,
  createParent,
  deleteProfile,
  getChat,
  getChatPath,
  handOverProfile,
  removeBlocks,
  revokeWali,
  setVisibility,
} from '../../support/memberActions.js';
import { addWali, createCouple, createMan, startChat } from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import {
  connectCouple,
  endChat,
  flushEvents,
  generateTexts,
  getMessagePage,
  listEvents,
  listReplies,
} from './support.js';

const server = setUpServer();

const expectSendRefusal = (socket, chatId, code) =>
  expect(socket.sendText(chatId, 'Salam')).rejects.toMatchObject({ code });

describe('ending', () => {
  test('makes the chat read-only for both members, live', async () => {
    const { man, woman, chatId, manSocket, womanSocket } = await connectCouple(server);

    await endChat(woman, chatId);

    expect(await manSocket.takeEvent('chat.ended')).toEqual({ chatId, scope: man.profileId });
    await expectSendRefusal(manSocket, chatId, 'chat_ended');
    await expectSendRefusal(womanSocket, chatId, 'chat_ended');
  });

  test('records who ended the chat first, and their closing note', async () => {
    const { man, woman, chatId } = await createCouple(server);

    await endChat(woman, chatId, { closingNote: 'family_decision' });
    await endChat(man, chatId, { closingNote: 'not_ready' });

    expect(await getChat(man, chatId)).toMatchObject({
      state: 'ended',
      endedBy: 'member',
      endedByProfileId: woman.profileId,
      isEndedByReader: false,
      closingNote: 'family_decision',
    });
  });

  test('by a wali does not disclose his account', async () => {
    const { man, woman, chatId } = await createCouple(server);

    await endChat(await addWali(server, woman), chatId);

    expect(await getChat(man, chatId)).toMatchObject({ endedBy: 'wali', endedByProfileId: null });
  });

  test('by a wali cannot carry a closing note', async () => {
    const { woman, chatId } = await createCouple(server);
    const ending = endChat(await addWali(server, woman), chatId, { closingNote: 'not_ready' });

    await expectRefusal(ending, 'wali_read_only');
  });

  test('by another account is refused', async () => {
    const { chatId } = await createCouple(server);

    await expectRefusal(endChat(await createMan(server), chatId), 'chat_unavailable');
  });

  test('during sends stores exactly the acknowledged messages', async () => {
    const { woman, chatId, manSocket } = await connectCouple(server);
    const sends = Promise.allSettled(
      generateTexts(30).map(text => manSocket.sendText(chatId, text)),
    );

    await endChat(woman, chatId);
    const storedMessages = await listReplies(woman, chatId);

    expect(storedMessages).toEqual((await sends).flatMap(result => result.value ?? []));
  });
});

describe('a change to a member', () => {
  test('a pause leaves the chat open', async () => {
    const { man, woman, chatId, manSocket } = await connectCouple(server);
    await setVisibility(woman, { isPaused: true });

    const lastMessage = await manSocket.sendText(chatId, 'Salam');

    expect(await getChat(man, chatId)).toMatchObject({
      lastMessage,
      partner: { isAvailable: true },
    });
  });

  test('a suspension freezes the chat', async () => {
    const { man, woman, chatId, womanSocket } = await connectCouple(server);

    await markSuspended(server, man);

    expect(await getChat(woman, chatId)).toMatchObject({ state: 'active', isFrozen: true });
    await expectSendRefusal(womanSocket, chatId, 'chat_frozen');
  });

  test('a block leaves the blocked member an ended chat and a first name', async () => {
    const { man, woman, chatId } = await createCouple(server);

    await blockMember(woman, man);

    const { state, partner } = await getChat(man, chatId);
    expect(state).toBe('ended');
    expect(partner).toEqual({
      id: woman.profileId,
      firstName: 'Maryam',
      gender: 'female',
      isAvailable: false,
    });
  });

  test('unblocking does not reopen the chat', async () => {
    const { man, woman, chatId, manSocket } = await connectCouple(server);
    await blockMember(woman, man);

    await removeBlocks(woman);

    await expectSendRefusal(manSocket, chatId, 'chat_ended');
  });

  test("a handover cuts the creator's open socket from the chat", async () => {
    const [man, parent] = await Promise.all([createMan(server), createParent(server)]);
    const chatId = await startChat(man, parent);
    const parentSocket = await connectSocket(server, parent);

    const daughterSocket = await connectSocket(server, await handOverProfile(server, parent));
    await daughterSocket.sendText(chatId, 'Salam');

    await flushEvents(server, parentSocket);
    expect(listEvents(parentSocket, 'message.new')).toEqual([]);
    await expectSendRefusal(parentSocket, chatId, 'chat_unavailable');
  });

  test('a deletion leaves the texts and nothing of the profile', async () => {
    const { man, woman, chatId, manSocket } = await connectCouple(server);
    const message = await manSocket.sendText(chatId, 'Salam');

    await deleteProfile(man);

    const { partner } = await getChat(woman, chatId);
    expect(partner).toEqual({ id: man.profileId, isAvailable: false, hasLeft: true });
    expect(await listReplies(woman, chatId)).toEqual([message]);
  });
});

describe('supervision', () => {
  test('shows the wali the earlier history, followed by a notice', async () => {
    const { woman, chatId, manSocket } = await connectCouple(server);
    const message = await manSocket.sendText(chatId, 'Salam');

    const wali = await addWali(server, woman);

    expect(await listReplies(wali, chatId)).toMatchObject([
      message,
      { type: 'notice', notice: 'supervision_started' },
    ]);
  });

  test("lists the ward's earlier and later chats, and no others", async () => {
    const { woman, chatId } = await createCouple(server);
    const wali = await addWali(server, woman);
    const laterChatId = await startChat(await createMan(server), woman);

    const { items } = await wali.get('/wali/chats');

    expect(items.map(chat => chat.id)).toEqual([laterChatId, chatId]);
  });

  test('names the wali to the ward and not to the suitor', async () => {
    const { man, woman, chatId } = await createCouple(server);

    await addWali(server, woman, { name: 'Ahmed' });

    expect(await getChat(woman, chatId)).toMatchObject({
      isSupervised: true,
      waliNames: ['Ahmed'],
    });
    expect(await getChat(man, chatId)).toMatchObject({ isSupervised: true, waliNames: [] });
  });

  test("shows the wali the suitor's profile", async () => {
    const { man, woman, chatId } = await createCouple(server);
    const wali = await addWali(server, woman);

    expect(await wali.get(`${getChatPath(wali, chatId)}/suitor`)).toMatchObject({
      id: man.profileId,
      distance: null,
    });
  });

  test("a revocation cuts the wali's open socket and his requests", async () => {
    const { woman, chatId, manSocket } = await connectCouple(server);
    const wali = await addWali(server, woman);
    const waliSocket = await connectSocket(server, wali);

    await revokeWali(woman, wali.email);
    await manSocket.sendText(chatId, 'Salam');

    await flushEvents(server, waliSocket);
    expect(listEvents(waliSocket, 'message.new')).toEqual([]);
    await expectRefusal(getMessagePage(wali, chatId), 'chat_unavailable');
  });
});
