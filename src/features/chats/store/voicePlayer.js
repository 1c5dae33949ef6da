import { createStore } from 'zustand/vanilla';
import { ignoreError } from '../../../services/ignoreError';
import { getMessageKey } from './messageKey';

const PLAYBACK_RATES = [1, 1.5, 2];
const IDLE = { noteId: null, status: 'paused', positionMs: 0 };

/** Plays one voice note at a time. `status` is `loading`, `playing` or `paused`. */
export function createVoicePlayer({ player, getMediaUri }) {
  const store = createStore(() => ({ ...IDLE, rate: PLAYBACK_RATES[0] }));
  const isCurrent = note => store.getState().noteId === getMessageKey(note);
  const hasStatus = (note, status) => isCurrent(note) && store.getState().status === status;
  const isActive = note => hasStatus(note, 'loading') || hasStatus(note, 'playing');

  async function stopPlayer(state) {
    store.setState(state);
    await player.stopPlayback().catch(ignoreError);
  }

  async function playNote(note) {
    const positionMs = isCurrent(note) ? store.getState().positionMs : 0;
    await stopPlayer({ noteId: getMessageKey(note), status: 'loading', positionMs });
    try {
      const uri = await getMediaUri(note);
      if (!hasStatus(note, 'loading')) return;
      store.setState({ status: 'playing' });
      await player.startPlayback(uri, {
        positionMs: store.getState().positionMs,
        rate: store.getState().rate,
        onProgress: currentMs =>
          hasStatus(note, 'playing') && store.setState({ positionMs: currentMs }),
        onEnd: () => isCurrent(note) && store.setState(IDLE),
      });
    } catch (error) {
      if (!isActive(note)) return;
      store.setState(IDLE);
      throw error;
    }
  }

  return {
    store,
    playNote,
    pauseNote: () => stopPlayer({ status: 'paused' }),
    stopPlayback: () => stopPlayer(IDLE),

    async seekNote(note, positionMs) {
      if (!isActive(note)) {
        await stopPlayer({ noteId: getMessageKey(note), status: 'paused', positionMs });
        return;
      }
      store.setState({ positionMs });
      if (hasStatus(note, 'playing')) await player.seekPlayback(positionMs);
    },

    async cycleRate() {
      const rateIndex = PLAYBACK_RATES.indexOf(store.getState().rate);
      const rate = PLAYBACK_RATES[(rateIndex + 1) % PLAYBACK_RATES.length];
      store.setState({ rate });
      if (store.getState().status === 'playing') await player.setPlaybackRate(rate);
    },
  };
}
