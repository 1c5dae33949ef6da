import { Refusal } from '@rifqa/rules';
import { ignoreError } from '../../../services/ignoreError';
import { loadPersistedStore } from '../../../services/storage';

const FILE_EXTENSIONS = { photo: 'jpg', voice: 'm4a' };

const getFileName = ({ file, mediaKey, type }) =>
  file?.fileName ?? `${mediaKey}.${FILE_EXTENSIONS[type]}`;

/** Keeps sent and opened photos and voice notes on disk for as long as their chat can be read. */
export async function createChatMedia({ api, files, local, chatStore }) {
  // The index is not in the cache, because dropping it would orphan the files.
  const index = await loadPersistedStore(local, 'chatMedia', { files: [] });
  let isStopped = false;

  const isReadable = ({ chatId, senderProfileId }) =>
    Object.values(chatStore.getState()).some(({ chats }) => {
      const partner = chats[chatId]?.partner;
      return partner && !(partner.hasLeft && partner.id === senderProfileId);
    });

  function deleteUnreadableFiles() {
    const unreadableFiles = index.getState().files.filter(file => !isReadable(file));
    if (unreadableFiles.length === 0) return;
    for (const { fileName } of unreadableFiles) files.deleteFile(fileName).catch(ignoreError);
    index.setState(state => ({ files: state.files.filter(isReadable) }));
  }

  /** `writeFile(fileName)` resolves to the URI. The index is first, so a crash leaves no orphan. */
  async function storeMedia(message, writeFile) {
    const { chatId, senderProfileId } = message;
    const fileName = getFileName(message);
    const others = index.getState().files.filter(file => file.fileName !== fileName);
    index.setState({ files: [...others, { fileName, chatId, senderProfileId }] });

    const uri = await writeFile(fileName);
    if (!isStopped && isReadable(message)) return uri;
    // A sign-out or a revocation happened during the write.
    await files.deleteFile(fileName);
    throw new Refusal('media_unavailable');
  }

  /** Returns the local URI of the media of a message, outbox entry or draft, or null. */
  const findMediaUri = message => files.getFileUri(getFileName(message));

  deleteUnreadableFiles();
  chatStore.subscribe(deleteUnreadableFiles);

  return {
    findMediaUri,

    /** Like `findMediaUri`, but downloads media that is not on disk. */
    async getMediaUri(message) {
      const storedUri = await findMediaUri(message);
      if (storedUri) return storedUri;
      if (!message.sentAt) throw new Refusal('file_missing');

      const { url } = await api.get(`/media/${message.mediaKey}`);
      return storeMedia(message, fileName =>
        files.downloadFile(fileName, url).catch(() => Promise.reject(new Refusal('offline'))),
      );
    },

    /** Copies the uploaded `file` of a sent message, so that its sender need not download it. */
    async keepSentFile(message, file) {
      const uri = await findMediaUri({ file });
      if (uri) await storeMedia(message, fileName => files.saveFile(fileName, uri));
    },

    stop() {
      isStopped = true;
    },
  };
}
