import { createStore } from 'zustand/vanilla';

const PLAYBACK_RATES = [1, 1.5, 2];
const IDLE = { noteId: null, status: 'paused', positionMs: 0 };

/** The id that a message keeps from the outbox into the thread. */
export const getMessageKey = message =>
  message.clientId
    ? `${message.senderProfileId ?? message.profileId} ${message.clientId}`
    : message.id;

/** Plays one voice note at a time. `status` is `loading`, `playing` or `paused`. */
export function createVoicePlayer({ player, getMediaUri }) {
  const store = createStore(() => ({ ...IDLE, rate: PLAYBACK_RATES[0] }));
  const isCurrent = note => store.getState().noteId === getMessageKey(note);
  const hasStatus = status => store.getState().status === status;

  async function stopWith(state) {
    store.setState(state);
    await player.stopPlayback();
  }

  async function playNote(note) {
    const positionMs = isCurrent(note) ? store.getState().positionMs : 0;
    await stopWith({ noteId: getMessageKey(note), status: 'loading', positionMs });
    try {
      const uri = await getMediaUri(note);
      if (!isCurrent(note) || !hasStatus('loading')) return;
      store.setState({ status: 'playing' });
      await player.startPlayback(uri, {
        positionMs,
        rate: store.getState().rate,
        onProgress: currentMs => isCurrent(note) && store.setState({ positionMs: currentMs }),
        onEnd: () => isCurrent(note) && store.setState(IDLE),
      });
    } catch (error) {
      if (!isCurrent(note) || hasStatus('paused')) return;
      store.setState(IDLE);
      throw error;
    }
  }

  return {
    store,
    playNote,
    pauseNote: () => stopWith({ status: 'paused' }),
    stopPlayback: () => stopWith(IDLE),

    async seekNote(note, positionMs) {
      if (!isCurrent(note) || !hasStatus('playing')) {
        return stopWith({ noteId: getMessageKey(note), status: 'paused', positionMs });
      }
      store.setState({ positionMs });
      return player.seekPlayback(positionMs);
    },

    async cycleRate() {
      const rateIndex = PLAYBACK_RATES.indexOf(store.getState().rate);
      const rate = PLAYBACK_RATES[(rateIndex + 1) % PLAYBACK_RATES.length];
      store.setState({ rate });
      if (hasStatus('playing')) await player.setPlaybackRate(rate);
    },
  };
}
