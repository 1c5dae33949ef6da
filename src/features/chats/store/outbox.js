import { MEDIA_PURPOSES_BY_MESSAGE_TYPE, SECOND_MS } from '@rifqa/rules';
import PQueue from 'p-queue';
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import { isTransient } from '../../../services/refusals';

const STORAGE_KEY = 'outbox';
const RETRY_DELAY_MS = 2 * SECOND_MS;

/**
 * Messages that the server has not acknowledged. An entry's `status` is `uploading`, `waiting`, or
 * `failed` with an `errorCode`. It is saved before it is sent, and sent under the same `clientId`
 * until an answer comes.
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
  let retryTimer;

  const getEntries = () => store.getState().entries;

  function saveEntries(entries) {
    store.setState({ entries });
    return local.setItem(STORAGE_KEY, entries);
  }

  const updateEntry = (clientId, changes) =>
    saveEntries(
      getEntries().map(entry => (entry.clientId === clientId ? { ...entry, ...changes } : entry)),
    );

  async function discardEntries(isMatch) {
    const discarded = getEntries().filter(isMatch);
    if (discarded.length === 0) return;
    await saveEntries(getEntries().filter(entry => !isMatch(entry)));
    await Promise.all(discarded.map(({ file }) => file && uploads.deleteFile(file)));
  }

  /** Returns false when the entry must wait, which holds back the ones after it. */
  async function sendEntry({
    chatId,
    profileId,
    clientId,
    type,
    text,
    mediaKey,
    durationSec,
    waveform,
  }) {
    const draft = { chatId, profileId, clientId, type, text, mediaKey, durationSec, waveform };
    let message;
    try {
      message = await connection.request('message.send', draft);
    } catch (error) {
      if (isTransient(error) || error.code === 'rate_limited') return false;
      await updateEntry(clientId, { status: 'failed', errorCode: error.code });
      return true;
    }
    await onSent(message);
    await discardEntries(entry => entry.clientId === clientId);
    return true;
  }

  const flushEntries = () =>
    sendQueue.add(async () => {
      clearTimeout(retryTimer);
      for (const entry of getEntries().filter(({ status }) => status === 'waiting')) {
        if (await sendEntry(entry)) continue;
        if (connection.isReady()) retryTimer = setTimeout(flushEntries, RETRY_DELAY_MS);
        return;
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
    await flushEntries();
  }

  connection.events.on('ready', flushEntries);

  return {
    store,
    discardEntries,
    stop: () => clearTimeout(retryTimer),

    /** Resolves once `{profileId, chatId, type, text | file}` is on disk. */
    async addEntry(content) {
      const entry = {
        ...content,
        clientId: uuid.v4(),
        status: content.file ? 'uploading' : 'waiting',
      };
      await saveEntries([...getEntries(), entry]);
      if (entry.file) uploadEntry(entry);
      else flushEntries();
    },

    async retryUpload(entry) {
      await updateEntry(entry.clientId, { status: 'uploading' });
      await uploadEntry(entry);
    },
  };
}
