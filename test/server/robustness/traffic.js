import { expect } from 'vitest';
import { uploadImage } from '../../support/memberActions.js';
import { connectSocket } from '../../support/socketClient.js';
import { waitUntil } from '../../support/waitUntil.js';
import { getMessagePage } from '../chats/support.js';

const MAX_WRITE_COUNT = 90;

async function writeUntilFailure(acknowledgements, sendWrite) {
  while (acknowledgements.length < MAX_WRITE_COUNT) acknowledgements.push(await sendWrite());
}

/** Sends messages and uploads until each kind fails. Resolves once both have been acknowledged. */
export async function startTraffic(server, { man, woman, chatId }) {
  const messages = [];
  const mediaKeys = [];
  const sockets = await Promise.all([man, woman].map(member => connectSocket(server, member)));
  const completion = Promise.allSettled([
    ...sockets.map(socket => writeUntilFailure(messages, () => socket.sendText(chatId, 'Salam'))),
    writeUntilFailure(mediaKeys, () => uploadImage(man, 'chat_photo')),
  ]);
  await waitUntil(() => messages.length > 5 && mediaKeys.length > 0, 'acknowledged writes');
  return { messages, mediaKeys, completion };
}

export async function expectTrafficStored({ messages, mediaKeys }, { man, chatId }) {
  let page = await getMessagePage(man, chatId);
  const storedMessages = page.items;
  while (page.hasMore) {
    page = await getMessagePage(man, chatId, { before: page.items[0].sentAt });
    storedMessages.push(...page.items);
  }
  expect(storedMessages).toEqual(expect.arrayContaining(messages));

  for (const key of mediaKeys) {
    const { url } = await man.get(`/media/${key}`);
    expect((await man.send('GET', url)).status).toBe(200);
  }
}
