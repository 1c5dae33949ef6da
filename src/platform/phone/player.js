import PQueue from 'p-queue';
import { createSound } from 'react-native-nitro-sound';

const PROGRESS_INTERVAL_SECONDS = 0.1;

/** @returns {import('../interfaces').Player} */
export function createPlayer() {
  const sound = createSound();
  // On iOS, a stop that overtook a pending start would leave the file playing.
  const queue = new PQueue({ concurrency: 1 });
  let isPlaying = false;

  async function stopPlayback() {
    isPlaying = false;
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  async function startPlayback(uri, { positionMs, rate, onProgress, onEnd }) {
    await stopPlayback();
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    // iOS cancels its progress timer unless the listener is added before the start. Positions
    // reported before the initial seek are dropped.
    sound.addPlayBackListener(({ currentPosition }) => {
      if (isPlaying) onProgress(currentPosition);
    });
    sound.addPlaybackEndListener(() => {
      isPlaying = false;
      onEnd();
    });
    await sound.startPlayer(uri);
    await sound.setPlaybackSpeed(rate);
    if (positionMs > 0) await sound.seekToPlayer(positionMs);
    isPlaying = true;
  }

  // An idle player rejects a seek, and on Android a rate change restarts a finished one.
  function enqueueIfPlaying(task) {
    return queue.add(async () => {
      if (isPlaying) await task();
    });
  }

  return {
    startPlayback: (uri, options) => queue.add(() => startPlayback(uri, options)),
    stopPlayback: () => queue.add(stopPlayback),
    seekPlayback: positionMs => enqueueIfPlaying(() => sound.seekToPlayer(positionMs)),
    setPlaybackRate: rate => enqueueIfPlaying(() => sound.setPlaybackSpeed(rate)),
  };
}
