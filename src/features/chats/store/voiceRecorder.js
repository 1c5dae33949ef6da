import { LIMITS, SECOND_MS, toVoiceSeconds } from '@rifqa/rules';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

const MIN_DURATION_MS = 500;
const IDLE = { phase: 'idle', elapsedMs: 0, levels: [] };

/** Reduces levels from 0 to 1 to a fixed number of bars, scaled to the loudest. */
function buildWaveform(levels) {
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
 * Records one voice note. `phase` is `idle`, `held` (a finger is down) or `locked` (hands-free). Every
 * note that is not discarded goes to `onRecorded`, and `onSend` follows if it is to be sent. The
 * microphone's calls run in order, so a release that overtakes the start cannot leave it on.
 */
export function createVoiceRecorder({
  recorder,
  permissions,
  onRecorded,
  onSend,
  onDenied,
  onError,
}) {
  const store = createStore(() => IDLE);
  const queue = new PQueue({ concurrency: 1 });

  const hasPhase = phase => store.getState().phase === phase;

  const enqueueStep = step =>
    queue.add(async () => {
      try {
        await step();
      } catch (error) {
        store.setState(IDLE);
        onError(error);
      }
    });
  const enqueueIfHeld = step => enqueueStep(() => hasPhase('held') && step());
  const enqueueIfRecording = step => enqueueStep(() => !hasPhase('idle') && step());

  function handleProgress({ elapsedMs, level }) {
    if (hasPhase('idle')) return;
    store.setState(state => ({ elapsedMs, levels: [...state.levels, level] }));
    if (elapsedMs >= LIMITS.voiceSeconds * SECOND_MS) enqueueIfRecording(keepNote);
  }

  async function startMicrophone(phase) {
    if (!hasPhase('idle')) return;
    // The system prompt cancels the gesture, so this press only requests the permission.
    if ((await permissions.checkPermission('microphone')) !== 'granted') {
      if ((await permissions.requestPermission('microphone')) !== 'granted') onDenied();
      return;
    }
    store.setState({ phase });
    await recorder.startRecording(handleProgress);
  }

  async function finishNote() {
    const recording = await recorder.stopRecording();
    if (!recording) throw new Error('The recorder captured no audio');
    const { elapsedMs, levels } = store.getState();
    const durationSec = toVoiceSeconds(elapsedMs / SECOND_MS);
    await onRecorded({ recording, durationSec, waveform: buildWaveform(levels) });
  }

  async function keepNote() {
    await finishNote();
    store.setState(IDLE);
  }

  async function sendNote() {
    await finishNote();
    await onSend();
    store.setState(IDLE);
  }

  async function discardNote() {
    store.setState(IDLE);
    await recorder.stopRecording();
  }

  const setLocked = () => store.setState({ phase: 'locked' });

  return {
    store,
    startRecording: phase => enqueueStep(() => startMicrophone(phase)),
    lockRecording: () => enqueueIfHeld(setLocked),
    /** A tap is too short to hold speech, so it records hands-free instead. */
    releaseHold: () =>
      enqueueIfHeld(() =>
        store.getState().elapsedMs < MIN_DURATION_MS ? setLocked() : sendNote(),
      ),
    interruptHold: () => enqueueIfHeld(keepNote),
    keepRecording: () => enqueueIfRecording(keepNote),
    sendRecording: () => enqueueIfRecording(sendNote),
    discardRecording: () => enqueueIfRecording(discardNote),
  };
}
