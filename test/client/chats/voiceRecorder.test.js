import { beforeEach, expect, test, vi } from 'vitest';
import { createVoiceRecorder } from '../../../src/features/chats/store/voiceRecorder.js';

const RECORDING = { uri: 'file:///note.m4a', mimeType: 'audio/mp4' };
const PROGRESS_INTERVAL_MS = 100;

let reportProgress;
let microphone;
let permissions;
let listeners;
let recorder;

const getPhase = () => recorder.store.getState().phase;
const isMicrophoneOn = () => reportProgress !== null;
const getNote = () => listeners.onRecorded.mock.lastCall[0];

/** Reports progress, one event-loop turn apart, for as long as the microphone stays on. */
async function holdButton(durationMs, getLevel = () => 0.5) {
  await recorder.startRecording('held');
  for (
    let elapsedMs = PROGRESS_INTERVAL_MS;
    elapsedMs <= durationMs;
    elapsedMs += PROGRESS_INTERVAL_MS
  ) {
    reportProgress?.({ elapsedMs, level: getLevel(elapsedMs) });
    await new Promise(setImmediate);
  }
}

beforeEach(() => {
  reportProgress = null;
  microphone = {
    startRecording: vi.fn(async onProgress => {
      reportProgress = onProgress;
    }),
    stopRecording: vi.fn(async () => {
      reportProgress = null;
      return RECORDING;
    }),
  };
  permissions = {
    checkPermission: vi.fn().mockResolvedValue('granted'),
    requestPermission: vi.fn().mockResolvedValue('granted'),
  };
  listeners = { onRecorded: vi.fn(), onSend: vi.fn(), onDenied: vi.fn(), onError: vi.fn() };
  recorder = createVoiceRecorder({ recorder: microphone, permissions, ...listeners });
});

test('releasing after 7,200 ms sends a note of 7 seconds', async () => {
  await holdButton(7200);
  await recorder.releaseHold();

  expect(getNote()).toMatchObject({ recording: RECORDING, durationSec: 7 });
  expect(listeners.onSend).toHaveBeenCalledOnce();
  expect(getPhase()).toBe('idle');
});

test('the waveform follows the recorded levels, scaled to the loudest', async () => {
  await holdButton(6400, elapsedMs => (elapsedMs <= 3200 ? 0.1 : 0.4));
  await recorder.releaseHold();

  expect(getNote().waveform).toEqual([...Array(16).fill(25), ...Array(16).fill(100)]);
});

test('a hold of 125 s stops at 120 and keeps the note unsent', async () => {
  await holdButton(125_000);
  expect(isMicrophoneOn()).toBe(false);
  await recorder.releaseHold();

  expect(listeners.onRecorded).toHaveBeenCalledOnce();
  expect(getNote().durationSec).toBe(120);
  expect(listeners.onSend).not.toHaveBeenCalled();
});

test('a hold that prompts for permission leaves the microphone off, and the next records', async () => {
  permissions.checkPermission.mockResolvedValueOnce('denied');
  recorder.startRecording('held');
  await recorder.releaseHold();
  expect(isMicrophoneOn()).toBe(false);

  await holdButton(1000);
  await recorder.releaseHold();

  expect(listeners.onSend).toHaveBeenCalledOnce();
});

test('a refused permission is reported', async () => {
  permissions.checkPermission.mockResolvedValue('denied');
  permissions.requestPermission.mockResolvedValue('blocked');

  await recorder.startRecording('held');

  expect(listeners.onDenied).toHaveBeenCalledOnce();
  expect(isMicrophoneOn()).toBe(false);
});

test('a tap records hands-free', async () => {
  recorder.startRecording('held');
  await recorder.releaseHold();

  expect(getPhase()).toBe('locked');
  expect(isMicrophoneOn()).toBe(true);
});

test.each(['releaseHold', 'interruptHold'])('a locked recording ignores %s', async method => {
  await holdButton(1000);
  recorder.lockRecording();
  await recorder[method]();

  expect(getPhase()).toBe('locked');
  expect(isMicrophoneOn()).toBe(true);
});

test('the release after a cancel sends nothing', async () => {
  await holdButton(1000);
  recorder.discardRecording();
  await recorder.releaseHold();

  expect(listeners.onRecorded).not.toHaveBeenCalled();
  expect(isMicrophoneOn()).toBe(false);
});

test('a touch that the system cancels keeps the note unsent', async () => {
  await holdButton(1000);
  recorder.interruptHold();
  await recorder.releaseHold();

  expect(listeners.onRecorded).toHaveBeenCalledOnce();
  expect(listeners.onSend).not.toHaveBeenCalled();
});

test('a cancel that overtakes the start still turns the microphone off', async () => {
  recorder.startRecording('held');
  await recorder.discardRecording();

  expect(microphone.startRecording).toHaveBeenCalledOnce();
  expect(isMicrophoneOn()).toBe(false);
});

test('two taps on Send send one note', async () => {
  await holdButton(1000);
  await Promise.all([recorder.sendRecording(), recorder.sendRecording()]);

  expect(listeners.onSend).toHaveBeenCalledOnce();
});

test('a microphone that fails to start is reported', async () => {
  microphone.startRecording.mockRejectedValue(new Error('Device busy'));

  recorder.startRecording('held');
  await recorder.releaseHold();

  expect(listeners.onError).toHaveBeenCalledOnce();
  expect(getPhase()).toBe('idle');
});

test('a recording without audio is reported', async () => {
  microphone.stopRecording.mockResolvedValue(null);

  await holdButton(1000);
  await recorder.releaseHold();

  expect(listeners.onError).toHaveBeenCalledOnce();
  expect(listeners.onSend).not.toHaveBeenCalled();
});
