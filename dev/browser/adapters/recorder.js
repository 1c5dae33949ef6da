const PROGRESS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;
const AUDIO_BITS_PER_SECOND = 32_000;

function measureLevel(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  const decibels = 10 * Math.log10(meanSquare);
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Starts recording. Resolves to a function that releases the microphone and returns the Blob. */
async function openRecording(onProgress) {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const mediaRecorder = new MediaRecorder(stream, { audioBitsPerSecond: AUDIO_BITS_PER_SECOND });
  const recordedBlob = new Promise(resolve => {
    mediaRecorder.addEventListener('dataavailable', event => resolve(event.data));
  });
  // With a timeslice, Chromium writes no duration into the file.
  mediaRecorder.start();

  const startedAt = performance.now();
  const timer = setInterval(() => {
    onProgress({
      elapsedMs: Math.round(performance.now() - startedAt),
      level: measureLevel(analyser),
    });
  }, PROGRESS_INTERVAL_MS);

  return async function closeRecording() {
    // A shorter recording is a file header without audio.
    const hasAudio = performance.now() - startedAt >= PROGRESS_INTERVAL_MS;
    clearInterval(timer);
    mediaRecorder.stop();
    stream.getTracks().forEach(track => track.stop());
    await audioContext.close();
    return hasAudio ? recordedBlob : null;
  };
}

export function createRecorder() {
  // A promise, so that a stop issued while the microphone is opening still releases it.
  let activeRecording = null;

  async function startRecording(onProgress) {
    const recording = openRecording(onProgress);
    // A failed start rejects this call only, and leaves nothing to stop.
    activeRecording = recording.catch(() => null);
    await recording;
  }

  async function stopRecording() {
    const recording = activeRecording;
    activeRecording = null;
    const closeRecording = await recording;
    const blob = await closeRecording?.();
    return blob?.size
      ? { uri: URL.createObjectURL(blob), mimeType: blob.type.split(';')[0] }
      : null;
  }

  return { startRecording, stopRecording };
}
