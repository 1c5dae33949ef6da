import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SOCKET_PATH } from '@rifqa/rules';
import WebSocket from 'ws';
import { waitUntil } from './waitUntil.js';

/** Opens a socket for an account or member. Rejects with the close `code` if it is refused. */
export async function connectSocket(server, { token, profileId }) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH);
  const frames = [];
  let requestCount = 0;
  let closeCode = null;
  socket.on('message', bytes => frames.push(JSON.parse(bytes)));
  socket.on('close', code => (closeCode = code));
  await once(socket, 'open');

  async function takeFrame(isMatch, description) {
    await waitUntil(() => frames.some(isMatch) || closeCode, description);
    const index = frames.findIndex(isMatch);
    if (index >= 0) return frames.splice(index, 1)[0];
    throw Object.assign(new Error(`Socket closed with code ${closeCode}`), { code: closeCode });
  }

  /** Removes and returns the data of the oldest matching event. */
  async function takeEvent(event, isMatch = () => true) {
    const isExpected = frame => frame.event === event && isMatch(frame.data);
    return (await takeFrame(isExpected, `the event ${event}`)).data;
  }

  /** Resolves to the acknowledgement's data, or rejects with its refusal. */
  async function request(event, data) {
    const id = (requestCount += 1);
    socket.send(JSON.stringify({ id, event, data }));
    const ack = await takeFrame(frame => frame.id === id, `the acknowledgement of ${event}`);
    if (ack.error) throw Object.assign(new Error(`${event} refused: ${ack.error.code}`), ack.error);
    return ack.data;
  }

  /** Resolves once every frame that the server has already sent is in `frames`. */
  async function flushFrames() {
    socket.ping();
    await once(socket, 'pong');
  }

  const sendMessage = (chatId, content) =>
    request('message.send', { chatId, profileId, clientId: randomUUID(), ...content });

  socket.send(JSON.stringify({ event: 'auth', data: { token } }));
  await takeEvent('ready');
  return {
    socket,
    frames,
    takeEvent,
    flushFrames,
    request,
    sendMessage,
    sendText: (chatId, text) => sendMessage(chatId, { type: 'text', text }),
    waitForClose: () => waitUntil(() => closeCode, 'the socket to close'),
  };
}
