import { Refusal } from '@rifqa/rules';
import { useAction, useServices } from '../../hooks';
import { useDraft } from './useChats';
import { useTypingSignal } from './useTyping';

/** A chat's draft, and the actions that change or send it. */
export function useComposer(chat) {
  const { chats, uploads, connectivity, voicePlayer } = useServices();
  const { drafts, outbox } = chats;
  const signalTyping = useTypingSignal(chat);

  function assertOnline() {
    if (!connectivity.store.getState().isOnline) throw new Refusal('needs_connection');
  }

  const sendText = useAction(() => drafts.sendText(chat));
  const sendVoiceNote = useAction(() => {
    assertOnline();
    voicePlayer.stopPlayback();
    return drafts.sendVoiceNote(chat);
  });

  return {
    draft: useDraft(chat),
    assertOnline,
    sendText: sendText.run,
    sendVoiceNote: sendVoiceNote.run,
    keepVoiceNote: note => drafts.keepVoiceNote(chat, note),

    changeText(text) {
      drafts.setText(chat, text);
      signalTyping();
    },

    discardVoiceNote() {
      voicePlayer.stopPlayback();
      drafts.discardVoiceNote(chat);
    },

    async sendPhoto(photo) {
      assertOnline();
      const file = await uploads.storePhoto(photo);
      await outbox.addEntry({ chatId: chat.id, profileId: chat.profileId, type: 'photo', file });
    },
  };
}
