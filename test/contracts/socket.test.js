import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { SOCKET_CLOSE_CODES, SOCKET_PATH } from '@rifqa/rules';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { startSocketSession } from '../../src/services/socketSession.js';
import { buildAccount, buildChat, buildMember } from '../standins/records.js';
import { createSocketEmitter } from '../standins/socketEmitter.js';
import { addWali, createCouple, createMan, sendInterest } from '../support/members.js';
import { expectRefusal } from '../support/refusals.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

// Each backend holds a woman with one open chat, whose only message is her partner's.
async function createServerBackend() {
  const { man, woman, chatId } = await createCouple(server);
  return {
    chatId,
    profileId: woman.profileId,
    token: woman.token,
    partnerToken: man.token,
    getWaliToken: async () => (await addWali(server, woman)).token,
    openSocket: () => new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH),
    endChat: () => man.post(`${man.path}/chats/${chatId}/end`, {}),
    receiveInterest: async () => (await sendInterest(await createMan(server), woman)).id,
  };
}

function createStandInBackend() {
  const profileId = randomUUID();
  const chat = buildChat({ profileId, partner: buildMember() });
  const accountsByToken = {
    member: buildAccount(),
    partner: buildAccount(),
    wali: buildAccount({ role: 'wali' }),
  };
  const emitter = createSocketEmitter({
    chats: [chat],
    findAccount: token => accountsByToken[token],
  });
  return {
    chatId: chat.id,
    profileId,
    token: 'member',
    partnerToken: 'partner',
    getWaliToken: () => 'wali',
    openSocket: emitter.openSocket,
    endChat: () => emitter.endChat(chat.id),
    receiveInterest() {
      const interestId = randomUUID();
      emitter.sendInterest({ interestId, profileId, sender: buildMember() });
      return interestId;
    },
  };
}

describe.each([
  ['server', createServerBackend],
  ['stand-in', createStandInBackend],
])('the socket of the %s', (_, createBackend) => {
  let backend;
  beforeEach(async () => {
    backend = await createBackend();
  });

  /** Runs the app's own protocol code on a new socket. */
  function startSession(token) {
    const events = new EventEmitter();
    const session = startSocketSession(backend.openSocket(), {
      token,
      onReady: () => events.emit('ready'),
      onEvent: (event, data) => events.emit(event, data),
      onClose: closeCode => events.emit('closed', closeCode),
    });
    onTestFinished(() => session.close());
    return { ...session, waitForEvent: async event => (await once(events, event))[0] };
  }

  async function connectSession(token = backend.token) {
    const session = startSession(token);
    await session.waitForEvent('ready');
    return session;
  }

  function sendText(session, overrides) {
    const { chatId, profileId } = backend;
    const draft = { chatId, profileId, clientId: randomUUID(), type: 'text', text: 'Salam' };
    return session.request('message.send', { ...draft, ...overrides });
  }

  test('closes on an unknown token', async () => {
    const closeCode = await startSession('unknown').waitForEvent('closed');
    expect(closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('acknowledges message.send with the stored message', async () => {
    const clientId = randomUUID();
    expect(await sendText(await connectSession(), { clientId })).toEqual({
      id: expect.any(String),
      chatId: backend.chatId,
      clientId,
      senderProfileId: backend.profileId,
      sequence: 2,
      type: 'text',
      text: 'Salam',
      sentAt: expect.any(String),
    });
  });

  test('sends message.new to the partner', async () => {
    const delivery = (await connectSession(backend.partnerToken)).waitForEvent('message.new');
    const message = await sendText(await connectSession());
    expect(await delivery).toEqual(message);
  });

  test('returns the first message for a repeated clientId', async () => {
    const session = await connectSession();
    const message = await sendText(session);
    expect(await sendText(session, { clientId: message.clientId })).toEqual(message);
  });

  test('increases sentAt strictly', async () => {
    const session = await connectSession();
    const first = await sendText(session);
    const second = await sendText(session);
    expect(Date.parse(second.sentAt)).toBeGreaterThan(Date.parse(first.sentAt));
  });

  test('refuses message.send from a wali', async () => {
    const session = await connectSession(await backend.getWaliToken());
    await expectRefusal(sendText(session), 'wali_read_only');
  });

  test('refuses message.send to an unknown chat', async () => {
    const session = await connectSession();
    await expectRefusal(sendText(session, { chatId: randomUUID() }), 'chat_unavailable');
  });

  test('refuses message.send to an ended chat', async () => {
    await backend.endChat();
    await expectRefusal(sendText(await connectSession()), 'chat_ended');
  });

  test('sends chat.ended', async () => {
    const ending = (await connectSession()).waitForEvent('chat.ended');
    await backend.endChat();
    expect(await ending).toEqual({ chatId: backend.chatId, scope: backend.profileId });
  });

  test('sends interest.new', async () => {
    const arrival = (await connectSession()).waitForEvent('interest.new');
    const interestId = await backend.receiveInterest();
    const member = { firstName: 'Yusuf', gender: 'male' };
    expect(await arrival).toEqual({ interestId, profileId: backend.profileId, member });
  });
});
