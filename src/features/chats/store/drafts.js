import { countCharacters, isBlank, LIMITS, normalizeText } from '@rifqa/rules';
import { ignoreError } from '../../../services/ignoreError';
import { loadPersistedStore } from '../../../services/storage';

const EMPTY_DRAFT = { text: '', voiceNote: null };

const isDraftOf = (draft, chat) => draft.chatId === chat.id && draft.profileId === chat.profileId;

export const selectDraft = ({ drafts }, chat) =>
  drafts.find(draft => isDraftOf(draft, chat)) ?? EMPTY_DRAFT;

export const isTooLong = text => countCharacters(text) > LIMITS.messageLength;

/**
 * The unsent `text` and `voiceNote` of each chat. Sending moves one to the outbox at once, so that a
 * second tap finds nothing, and moves it back if the outbox cannot save it.
 */
export async function createDrafts({ local, uploads, outbox }) {
  const store = await loadPersistedStore(local, 'drafts', { drafts: [] });
  let isStopped = false;

  const getDraft = chat => selectDraft(store.getState(), chat);

  function updateDraft(chat, changes) {
    const draft = { ...getDraft(chat), ...changes, chatId: chat.id, profileId: chat.profileId };
    const others = store.getState().drafts.filter(other => !isDraftOf(other, chat));
    store.setState({ drafts: draft.text || draft.voiceNote ? [...others, draft] : others });
  }

  function deleteVoiceFile({ voiceNote }) {
    if (voiceNote?.file) uploads.deleteFile(voiceNote.file).catch(ignoreError);
  }

  const addEntry = (chat, content) =>
    outbox.addEntry({ chatId: chat.id, profileId: chat.profileId, ...content });

  async function addVoiceEntry(chat, { recording, file, durationSec, waveform }) {
    const storedFile = file ?? (await uploads.storeFile(recording));
    await addEntry(chat, { type: 'voice', file: storedFile, durationSec, waveform });
  }

  return {
    store,
    setText: (chat, text) => updateDraft(chat, { text }),

    async sendText(chat) {
      const { text } = getDraft(chat);
      if (isBlank(text) || isTooLong(text)) return;
      const save = addEntry(chat, { type: 'text', text: normalizeText(text) });
      updateDraft(chat, { text: '' });
      try {
        await save;
      } catch (error) {
        updateDraft(chat, { text: text + getDraft(chat).text });
        throw error;
      }
    },

    /** `note` is `{recording, durationSec, waveform}`. A copy that fails is repeated on sending. */
    async keepVoiceNote(chat, note) {
      // Signing out also stops a recording, which must not be written after the wipe.
      if (isStopped) return;
      const file = await uploads.storeFile(note.recording).catch(ignoreError);
      updateDraft(chat, { voiceNote: { ...note, file } });
    },

    async sendVoiceNote(chat) {
      const { voiceNote } = getDraft(chat);
      if (!voiceNote) return;
      const save = addVoiceEntry(chat, voiceNote);
      updateDraft(chat, { voiceNote: null });
      try {
        await save;
      } catch (error) {
        updateDraft(chat, { voiceNote });
        throw error;
      }
    },

    discardVoiceNote(chat) {
      deleteVoiceFile(getDraft(chat));
      updateDraft(chat, { voiceNote: null });
    },

    discardDrafts(isMatch) {
      const { drafts } = store.getState();
      if (!drafts.some(isMatch)) return;
      drafts.filter(isMatch).forEach(deleteVoiceFile);
      store.setState({ drafts: drafts.filter(draft => !isMatch(draft)) });
    },

    stop() {
      isStopped = true;
    },
  };
}
