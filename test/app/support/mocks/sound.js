import { readFile, writeFile } from './fileSystem';

let state = {};

export function resetSound() {
  state = {};
}

export const isMicrophoneOn = () => Boolean(state.isRecording);
export const getPlayingUri = () => state.playingUri ?? null;
export const emitRecordingProgress = event => state.onRecordingProgress?.(event);
export const emitPlaybackProgress = event => state.onPlaybackProgress?.(event);
export const emitPlaybackEnd = () => state.onPlaybackEnd?.();

function updateState(changes) {
  Object.assign(state, changes);
}

async function assertPlayerExists() {
  if (!state.playingUri) throw new Error('No player instance');
}

export const sound = {
  startRecorder: jest.fn(async path => {
    await writeFile(path, 'recorded audio');
    updateState({ isRecording: true, recordingUri: `file://${path}` });
    return state.recordingUri;
  }),
  stopRecorder: jest.fn(async () => {
    updateState({ isRecording: false });
    return state.recordingUri ?? 'recorder already stopped';
  }),
  startPlayer: jest.fn(async uri => {
    await readFile(uri);
    updateState({ playingUri: uri });
    emitPlaybackProgress({ currentPosition: 0 });
    return uri;
  }),
  stopPlayer: jest.fn(async () => updateState({ playingUri: null })),
  seekToPlayer: jest.fn(assertPlayerExists),
  setPlaybackSpeed: jest.fn(assertPlayerExists),
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: listener => updateState({ onRecordingProgress: listener }),
  removeRecordBackListener: () => updateState({ onRecordingProgress: null }),
  addPlayBackListener: listener => updateState({ onPlaybackProgress: listener }),
  removePlayBackListener: () => updateState({ onPlaybackProgress: null }),
  addPlaybackEndListener: listener => updateState({ onPlaybackEnd: listener }),
  removePlaybackEndListener: () => updateState({ onPlaybackEnd: null }),
};

export const createSound = () => sound;
