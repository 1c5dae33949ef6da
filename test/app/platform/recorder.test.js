import { createRecorder } from '../../../src/platform/phone/recorder';
import { emitRecordingProgress, isMicrophoneOn, sound } from '../support/mocks/sound';

const RECORDING = {
  uri: expect.stringMatching(/^file:\/\/\/caches\/.+\.m4a$/),
  mimeType: 'audio/mp4',
};
const onProgress = jest.fn();
let recorder;

beforeEach(() => {
  recorder = createRecorder();
});

test('returns the recorded file', async () => {
  await recorder.startRecording(onProgress);
  expect(await recorder.stopRecording()).toEqual(RECORDING);
});

test('records mono at a bit rate that keeps 120 seconds under 2 MB', async () => {
  await recorder.startRecording(onProgress);
  const [, settings] = sound.startRecorder.mock.lastCall;
  expect(settings.AudioChannels).toBe(1);
  expect((settings.AudioEncodingBitRate / 8) * 120).toBeLessThan(2_000_000);
});

test('passes the 100 ms progress interval in seconds', async () => {
  await recorder.startRecording(onProgress);
  expect(sound.setSubscriptionDuration).toHaveBeenCalledWith(0.1);
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [0, 1],
  [3, 1],
  [undefined, 0],
])('reports %s dB as level %d', async (currentMetering, level) => {
  await recorder.startRecording(onProgress);
  emitRecordingProgress({ currentPosition: 7200, currentMetering });
  expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 7200, level });
});

test('returns null when stopped before any start', async () => {
  expect(await recorder.stopRecording()).toBeNull();
});

test('does not return the previous recording on a second stop', async () => {
  await recorder.startRecording(onProgress);
  await recorder.stopRecording();
  expect(await recorder.stopRecording()).toBeNull();
});

test('releases the microphone when stopped while the start is pending', async () => {
  await Promise.all([recorder.startRecording(onProgress), recorder.stopRecording()]);
  expect(isMicrophoneOn()).toBe(false);
});

test('records again after a rejected start', async () => {
  sound.startRecorder.mockRejectedValueOnce(new Error('Recording permission denied'));
  await expect(recorder.startRecording(onProgress)).rejects.toThrow('permission denied');
  await recorder.startRecording(onProgress);
  expect(await recorder.stopRecording()).toEqual(RECORDING);
});

describe('when an interruption leaves no audio', () => {
  beforeEach(async () => {
    await recorder.startRecording(onProgress);
    sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));
  });

  test('returns null', async () => {
    expect(await recorder.stopRecording()).toBeNull();
  });

  test('stops reporting progress', async () => {
    await recorder.stopRecording();
    emitRecordingProgress({ currentPosition: 300, currentMetering: -160 });
    expect(onProgress).not.toHaveBeenCalled();
  });
});
