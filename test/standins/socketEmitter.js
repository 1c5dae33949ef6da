import { Refusal, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import { buildMessage } from './records.js';

const NORMAL_CLOSURE = 1000;

/**
 * The socket's events, in process. Every connected socket receives every event. `chats` are records
 * from `buildChat`, and `findAccount` returns the account of a token.
 */
export function createSocketEmitter({ chats, findAccount }) {
  const threadsById = new Map(chats.map(chat => [chat.id, { chat, messages: [chat.lastMessage] }]));
  const accountsBySocket = new Map();

  // A network never calls back within the call that caused it.
  const deferCall = callback => Promise.resolve().then(callback);
  const sendFrame = (socket, frame) =>
    deferCall(() => socket.onmessage?.({ data: JSON.stringify(frame) }));

  function emitEvent(event, data) {
    for (const socket of accountsBySocket.keys()) sendFrame(socket, { event, data });
  }

  function closeSocket(socket, code) {
    accountsBySocket.delete(socket);
    deferCall(() => socket.onclose?.({ code }));
  }

  function sendMessage({ profileId, ...content }) {
    const thread = threadsById.get(content.chatId);
    if (!thread) throw new Refusal('chat_unavailable');
    const original = thread.messages.find(message => message.clientId === content.clientId);
    if (original) return original;
    if (thread.chat.state === 'ended') throw new Refusal('chat_ended');

    const previous = thread.messages.at(-1);
    const message = buildMessage({
      ...content,
      senderProfileId: profileId,
      sequence: previous.sequence + 1,
      sentAt: new Date(Math.max(Date.now(), Date.parse(previous.sentAt) + 1)).toISOString(),
    });
    thread.messages.push(message);
    emitEvent('message.new', message);
    return message;
  }

  function authenticateSocket(socket, token) {
    const account = findAccount(token);
    if (!account?.emailVerified) return closeSocket(socket, SOCKET_CLOSE_CODES.unauthorized);
    accountsBySocket.set(socket, account);
    return sendFrame(socket, { event: 'ready' });
  }

  function handleFrame(socket, { id, event, data }) {
    if (event === 'auth') return authenticateSocket(socket, data.token);
    if (event !== 'message.send') return sendFrame(socket, { event: 'ack', id });
    try {
      if (accountsBySocket.get(socket).role === 'wali') throw new Refusal('wali_read_only');
      return sendFrame(socket, { event: 'ack', id, data: sendMessage(data) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return sendFrame(socket, { event: 'ack', id, error });
    }
  }

  return {
    emitEvent,
    sendMessage,
    listMessages: chatId => threadsById.get(chatId).messages,
    listChats: () =>
      [...threadsById.values()].map(({ chat, messages }) => ({
        ...chat,
        lastMessage: messages.at(-1),
      })),

    /** Returns the part of a WebSocket that the app uses. */
    openSocket() {
      const socket = {
        send: text => handleFrame(socket, JSON.parse(text)),
        close: () => closeSocket(socket, NORMAL_CLOSURE),
      };
      deferCall(() => socket.onopen?.());
      return socket;
    },

    endChat(chatId) {
      const thread = threadsById.get(chatId);
      thread.chat = { ...thread.chat, state: 'ended' };
      emitEvent('chat.ended', { chatId, scope: thread.chat.profileId });
    },

    sendInterest({ interestId, profileId, sender: { firstName, gender } }) {
      emitEvent('interest.new', { interestId, profileId, member: { firstName, gender } });
    },
  };
}
