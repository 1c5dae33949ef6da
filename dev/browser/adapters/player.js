const PROGRESS_INTERVAL_MS = 100;

export function createPlayer() {
  const audio = new Audio();
  let timer;

  async function stopPlayback() {
    clearInterval(timer);
    audio.pause();
  }

  async function startPlayback(uri, { positionMs, rate, onProgress, onEnd }) {
    clearInterval(timer);
    audio.src = uri;
    audio.currentTime = positionMs / 1000;
    audio.playbackRate = rate;
    audio.onended = () => {
      clearInterval(timer);
      onEnd();
    };
    try {
      await audio.play();
    } catch (error) {
      // A stop or another start superseded this call.
      if (error.name === 'AbortError') {
        return;
      }
      throw error;
    }
    timer = setInterval(() => onProgress(audio.currentTime * 1000), PROGRESS_INTERVAL_MS);
  }

  async function seekPlayback(positionMs) {
    audio.currentTime = positionMs / 1000;
  }

  async function setPlaybackRate(rate) {
    audio.playbackRate = rate;
  }

  return { startPlayback, stopPlayback, seekPlayback, setPlaybackRate };
}
