import { Refusal } from '@rifqa/rules';
import { useMemo } from 'react';
import { useServices } from '../../hooks';

export function useSendMessage({ id: chatId, profileId }) {
  const { chats, uploads, connectivity } = useServices();
  return useMemo(() => {
    const addEntry = content => chats.outbox.addEntry({ chatId, profileId, ...content });

    function assertOnline() {
      if (!connectivity.store.getState().isOnline) throw new Refusal('needs_connection');
    }

    return {
      assertOnline,
      sendText: text => addEntry({ type: 'text', text }),
      async sendPhoto(photo) {
        assertOnline();
        await addEntry({ type: 'photo', file: await uploads.storePhoto(photo) });
      },
      // A recording cannot be picked again, so it is kept with Retry even when the link has dropped.
      async sendVoiceNote({ recording, ...measurements }) {
        await addEntry({
          type: 'voice',
          file: await uploads.storeFile(recording),
          ...measurements,
        });
      },
    };
  }, [chats, uploads, connectivity, chatId, profileId]);
}
