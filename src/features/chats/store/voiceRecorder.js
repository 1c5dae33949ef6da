import { LIMITS, SECOND_MS, toVoiceSeconds } from '@rifqa/rules';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

const MIN_DURATION_MS = 500;
const IDLE = { phase: 'idle', elapsedMs: 0, levels: [] };

/** Reduces levels from 0 to 1 to a fixed number of bars, scaled to the loudest. */
export function buildWaveform(levels) {
  const peak = Math.max(...levels, 0.01);
  return Array.from({ length: LIMITS.waveformBars }, (_, barIndex) => {
    const start = Math.floor((barIndex * levels.length) / LIMITS.waveformBars);
    const end = Math.floor(((barIndex + 1) * levels.length) / LIMITS.waveformBars);
    const barLevels = levels.slice(start, Math.max(end, start + 1));
    const meanLevel = barLevels.reduce((sum, level) => sum + level, 0) / (barLevels.length || 1);
    return Math.round((meanLevel / peak) * LIMITS.waveformPeak);
  });
}

/**
 * Records one voice note. `phase` is `idle`, `held` (a finger is down), `locked` (hands-free) or
 * `stopped` (kept, to be sent or discarded). The microphone's calls run in order, so a release that
 * overtakes the start cannot leave it on.
 */
export function createVoiceRecorder({ recorder, permissions, onRecorded, onDenied, onError }) {
  const store = createStore(() => IDLE);
  const queue = new PQueue({ concurrency: 1 });
  let isRecording = false;
  let recording = null;

  const enqueueStep = step =>
    queue.add(step).catch(error => {
      store.setState(IDLE);
      onError(error);
    });

  async function stopMicrophone() {
    if (!isRecording) return;
    isRecording = false;
    recording = await recorder.stopRecording();
  }

  const stopAndKeep = () =>
    enqueueStep(async () => {
      if (!isRecording) return;
      await stopMicrophone();
      store.setState(recording ? { phase: 'stopped' } : IDLE);
    });

  function handleProgress({ elapsedMs, level }) {
    if (!isRecording) return;
    store.setState(state => ({ elapsedMs, levels: [...state.levels, level] }));
    if (elapsedMs >= LIMITS.voiceSeconds * SECOND_MS) stopAndKeep();
  }

  async function startMicrophone(phase) {
    if (store.getState().phase !== 'idle') return;
    // The system prompt takes the finger off the button, so this press only asks.
    if ((await permissions.checkPermission('microphone')) !== 'granted') {
      if ((await permissions.requestPermission('microphone')) !== 'granted') onDenied();
      return;
    }
    store.setState({ phase });
    await recorder.startRecording(handleProgress);
    isRecording = true;
  }

  async function takeRecording() {
    await stopMicrophone();
    const { elapsedMs, levels } = store.getState();
    const note = recording && {
      recording,
      durationSec: toVoiceSeconds(elapsedMs / SECOND_MS),
      waveform: buildWaveform(levels),
    };
    recording = null;
    store.setState(IDLE);
    return note;
  }

  async function sendRecording() {
    const note = await takeRecording();
    if (note) await onRecorded(note);
  }

  const whileHeld = step => enqueueStep(() => store.getState().phase === 'held' && step());
  const setLocked = () => store.setState({ phase: 'locked' });

  return {
    store,
    stopAndKeep,
    startRecording: phase => enqueueStep(() => startMicrophone(phase)),
    lockRecording: () => whileHeld(setLocked),
    /** A tap is too short to hold speech, so it records hands-free instead. */
    releaseHold: () =>
      whileHeld(() =>
        store.getState().elapsedMs < MIN_DURATION_MS ? setLocked() : sendRecording(),
      ),
    sendRecording: () => enqueueStep(sendRecording),
    discardRecording: () => enqueueStep(takeRecording),
  };
}
