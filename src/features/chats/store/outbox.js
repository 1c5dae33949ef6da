import { MEDIA_PURPOSES_BY_MESSAGE_TYPE, SECOND_MS } from '@rifqa/rules';
import PQueue from 'p-queue';
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import { ignoreError } from '../../../services/ignoreError';
import { isTransient } from '../../../services/refusals';

const STORAGE_KEY = 'outbox';
const RETRY_DELAY_MS = 2 * SECOND_MS;

/**
 * Messages that the server has not acknowledged. An entry's `status` is `uploading`, `waiting`, or
 * `failed` with an `errorCode`. It is saved before it is sent, and sent under the same `clientId`
 * until `onSent(message, entry)` resolves to true, which means that the thread now shows it.
 */
export async function createOutbox({ connection, uploads, local, onSent }) {
  const savedEntries = (await local.getItem(STORAGE_KEY)) ?? [];
  const store = createStore(() => ({
    entries: savedEntries.map(entry =>
      entry.status === 'uploading' ? { ...entry, status: 'failed', errorCode: 'offline' } : entry,
    ),
    progressById: {},
  }));
  const sendQueue = new PQueue({ concurrency: 1 });
  const unsavedIds = new Set();
  let retryTimer;

  const getEntries = () => store.getState().entries;

  function saveEntries(entries) {
    store.setState({ entries });
    return local.setItem(STORAGE_KEY, entries);
  }

  // These two writes may fail: a stale entry on disk only repeats a send, which is idempotent.
  const updateEntry = (clientId, changes) =>
    saveEntries(
      getEntries().map(entry => (entry.clientId === clientId ? { ...entry, ...changes } : entry)),
    ).catch(ignoreError);
  const removeEntries = isMatch =>
    saveEntries(getEntries().filter(entry => !isMatch(entry))).catch(ignoreError);

  async function discardEntries(isMatch) {
    const discarded = getEntries().filter(isMatch);
    if (discarded.length === 0) return;
    await removeEntries(isMatch);
    await Promise.allSettled(discarded.map(({ file }) => file && uploads.deleteFile(file)));
  }

  /** Returns false when the entry must be sent again. */
  async function sendEntry(entry) {
    const { status, errorCode, file, ...content } = entry;
    let message;
    try {
      message = await connection.request('message.send', content);
    } catch (error) {
      if (isTransient(error) || error.code === 'rate_limited') return false;
      await updateEntry(entry.clientId, { status: 'failed', errorCode: error.code });
      return true;
    }
    if (!(await onSent(message, entry))) return false;
    await discardEntries(({ clientId }) => clientId === entry.clientId);
    return true;
  }

  /** An entry that must wait holds back the later ones of its own chat only. */
  const flushEntries = () =>
    sendQueue.add(async () => {
      clearTimeout(retryTimer);
      const blockedChatIds = new Set();
      const isSendable = entry => entry.status === 'waiting' && !unsavedIds.has(entry.clientId);
      for (const entry of getEntries().filter(isSendable)) {
        if (blockedChatIds.has(entry.chatId)) continue;
        if (!(await sendEntry(entry))) blockedChatIds.add(entry.chatId);
      }
      if (blockedChatIds.size > 0 && connection.isReady()) {
        retryTimer = setTimeout(flushEntries, RETRY_DELAY_MS);
      }
    });

  async function uploadEntry({ clientId, type, file }) {
    const reportProgress = progress =>
      store.setState(state => ({ progressById: { ...state.progressById, [clientId]: progress } }));
    const changes = await uploads
      .uploadFile(file, MEDIA_PURPOSES_BY_MESSAGE_TYPE[type], reportProgress)
      .then(
        mediaKey => ({ status: 'waiting', mediaKey }),
        error => ({ status: 'failed', errorCode: error.code }),
      );
    await updateEntry(clientId, changes);
    reportProgress(0);
    await flushEntries();
  }

  connection.events.on('ready', flushEntries);

  return {
    store,
    discardEntries,
    stop: () => clearTimeout(retryTimer),

    /** Resolves once `{profileId, chatId, type, text | file}` is on disk, or rejects and adds nothing. */
    async addEntry(content) {
      const clientId = uuid.v4();
      const entry = { ...content, clientId, status: content.file ? 'uploading' : 'waiting' };
      unsavedIds.add(clientId);
      try {
        await saveEntries([...getEntries(), entry]);
      } catch (error) {
        await removeEntries(other => other === entry);
        throw error;
      } finally {
        unsavedIds.delete(clientId);
      }
      if (entry.file) uploadEntry(entry);
      else flushEntries();
    },

    async retryUpload(entry) {
      await updateEntry(entry.clientId, { status: 'uploading' });
      await uploadEntry(entry);
    },
  };
}
