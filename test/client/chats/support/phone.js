import { onTestFinished } from 'vitest';
import { createChats } from '../../../../src/features/chats/store/chats.js';
import { createUploads } from '../../../../src/features/media/uploads.js';
import { createApi } from '../../../../src/services/api.js';
import { createConnection } from '../../../../src/services/connection.js';
import { CACHE_PREFIX, createNamespace, LOCAL_PREFIX } from '../../../../src/services/storage.js';
import { createCouple } from '../../../support/members.js';
import { connectSocket } from '../../../support/socketClient.js';
import { waitUntil } from '../../../support/waitUntil.js';
import { createDisk } from './disk.js';
import { createNetwork } from './network.js';

async function startApp({ token, account, disk, network }) {
  const { storage, files } = disk;
  const cache = createNamespace(storage, CACHE_PREFIX);
  const local = createNamespace(storage, LOCAL_PREFIX);
  const api = createApi({
    httpAdapter: network.httpAdapter,
    getToken: () => token,
    onResponse() {},
    onRefusal() {},
  });
  const connection = createConnection({ token, openSocket: network.openSocket });
  const uploads = createUploads({ api, platform: { files } });
  const chats = await createChats({ account, api, connection, uploads, files, cache, local });
  connection.resume();
  const stopFunctions = [cache.close, local.close, chats.stop, connection.stop];
  return { chats, connection, kill: () => stopFunctions.forEach(stop => stop()) };
}

/** Runs the app's chat logic for `member` without its screens. Resolves once `scope` has loaded. */
export async function startPhone(server, member, scope = member.profileId) {
  const phone = {
    token: member.token,
    account: await member.get('/auth/me'),
    disk: createDisk(),
    network: createNetwork(server.url),

    getChat: chatId => phone.chats.store.getState()[scope]?.chats[chatId],
    getThread: chatId => phone.chats.store.getState()[scope]?.threads[chatId],
    getEntries: () => phone.chats.outbox.store.getState().entries,
    /** The texts that follow the interest's message. */
    listTexts: chatId =>
      phone
        .getThread(chatId)
        ?.filter(message => message.sequence > 1)
        .map(message => message.text),
    sendText: (chatId, text) =>
      phone.chats.outbox.addEntry({ chatId, profileId: scope, type: 'text', text }),
    waitForEmptyOutbox: () => waitUntil(() => phone.getEntries().length === 0, 'an empty outbox'),

    async goOffline() {
      phone.network.disconnect();
      await waitUntil(() => !phone.connection.isReady(), 'the socket to close');
    },

    async goOnline() {
      phone.network.isUp = true;
      phone.connection.resume();
      await waitUntil(() => phone.connection.isReady(), 'the socket to be ready');
    },

    async restart() {
      phone.kill();
      Object.assign(phone, await startApp(phone));
    },
  };

  Object.assign(phone, await startApp(phone));
  onTestFinished(() => phone.kill());
  await waitUntil(() => phone.chats.store.getState()[scope], `the scope ${scope}`);
  return phone;
}

/** A couple in which the woman has a phone and the man a bare socket. */
export async function startCouple(server) {
  const couple = await createCouple(server);
  const phone = await startPhone(server, couple.woman);
  return { ...couple, phone, manSocket: await connectSocket(server, couple.man) };
}
