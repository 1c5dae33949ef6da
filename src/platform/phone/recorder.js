import PQueue from 'p-queue';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createSound } from 'react-native-nitro-sound';
import uuid from 'react-native-uuid';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -60;
// Both systems default to AAC in an MPEG-4 container. 120 s at this bit rate is 960 KB.
const AUDIO_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

function convertToLevel(decibels = SILENCE_DECIBELS) {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** @returns {import('../interfaces').Recorder} */
export function createRecorder() {
  const sound = createSound();
  // A stop that overtook a pending start would leave the microphone on.
  const queue = new PQueue({ concurrency: 1 });
  let isRecording = false;

  async function stopRecording() {
    // When idle, stopRecorder resolves to the previous recording's URI or to a status message.
    if (!isRecording) return null;
    isRecording = false;
    sound.removeRecordBackListener();
    try {
      return { uri: await sound.stopRecorder(), mimeType: 'audio/mp4' };
    } catch {
      // Android rejects when it captured no audio; the library has released the microphone.
      return null;
    }
  }

  async function startRecording(onProgress) {
    await stopRecording();
    const isMeteringEnabled = true;
    const path = `${CachesDirectoryPath}/${uuid.v4()}.m4a`;
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    await sound.startRecorder(path, AUDIO_SETTINGS, isMeteringEnabled);
    isRecording = true;
    sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress({ elapsedMs: currentPosition, level: convertToLevel(currentMetering) }),
    );
  }

  return {
    startRecording: onProgress => queue.add(() => startRecording(onProgress)),
    stopRecording: () => queue.add(stopRecording),
  };
}
