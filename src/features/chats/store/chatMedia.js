import { Refusal } from '@rifqa/rules';
import { loadPersistedStore } from '../../../services/storage';

const FILE_EXTENSIONS = { photo: 'jpg', voice: 'm4a' };

/** Keeps opened photos and voice notes on disk for as long as their chat can be read. */
export async function createChatMedia({ api, files, cache, chatStore }) {
  const index = await loadPersistedStore(cache, 'chatMedia', { files: [] });

  function deleteUnreadableFiles(scopes) {
    const isReadable = ({ chatId, senderProfileId }) =>
      Object.values(scopes).some(({ chats }) => {
        const partner = chats[chatId]?.partner;
        return partner && !(partner.hasLeft && partner.id === senderProfileId);
      });
    const unreadableFiles = index.getState().files.filter(file => !isReadable(file));
    if (unreadableFiles.length === 0) return;
    for (const { fileName } of unreadableFiles) files.deleteFile(fileName);
    index.setState(state => ({ files: state.files.filter(isReadable) }));
  }

  chatStore.subscribe(deleteUnreadableFiles);

  return {
    /** Returns the local URI of a message's or an outbox entry's media. */
    async getMediaUri({ file, type, mediaKey, chatId, senderProfileId }) {
      const fileName = file?.fileName ?? `${mediaKey}.${FILE_EXTENSIONS[type]}`;
      const storedUri = await files.getFileUri(fileName);
      if (storedUri) return storedUri;
      if (file) throw new Refusal('file_missing');

      const { url } = await api.get(`/media/${mediaKey}`);
      const uri = await files
        .downloadFile(fileName, url)
        .catch(() => Promise.reject(new Refusal('offline')));
      index.setState(state => ({ files: [...state.files, { fileName, chatId, senderProfileId }] }));
      return uri;
    },
  };
}
