import { createPlayer } from '../../../src/platform/phone/player';
import { writeFile } from '../support/mocks/fileSystem';
import {
  emitPlaybackEnd,
  emitPlaybackProgress,
  getPlayingUri,
  sound,
} from '../support/mocks/sound';

const URI = 'file:///documents/media/voice.m4a';
const options = { positionMs: 3000, rate: 1.5, onProgress: jest.fn(), onEnd: jest.fn() };
let player;

beforeEach(async () => {
  await writeFile(URI, 'audio');
  player = createPlayer();
});

test('starts at the given position and rate', async () => {
  await player.startPlayback(URI, options);
  expect(sound.seekToPlayer).toHaveBeenCalledWith(3000);
  expect(sound.setPlaybackSpeed).toHaveBeenCalledWith(1.5);
});

test('reports only positions that follow the initial seek', async () => {
  await player.startPlayback(URI, options);
  emitPlaybackProgress({ currentPosition: 3100 });
  expect(options.onProgress.mock.calls).toEqual([[3100]]);
});

test('seeks while playing', async () => {
  await player.startPlayback(URI, options);
  await player.seekPlayback(500);
  expect(sound.seekToPlayer).toHaveBeenLastCalledWith(500);
});

test('reports the end only to the latest playback', async () => {
  const onEnd = jest.fn();
  await player.startPlayback(URI, options);
  await player.startPlayback(URI, { ...options, onEnd });
  emitPlaybackEnd();
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect(options.onEnd).not.toHaveBeenCalled();
});

test('stops a playback whose start is pending', async () => {
  await Promise.all([player.startPlayback(URI, options), player.stopPlayback()]);
  expect(getPlayingUri()).toBeNull();
});

test('ignores a seek when idle', async () => {
  await expect(player.seekPlayback(500)).resolves.toBeUndefined();
});

test('ignores a rate change after the end', async () => {
  await player.startPlayback(URI, options);
  emitPlaybackEnd();
  await player.setPlaybackRate(2);
  expect(sound.setPlaybackSpeed).not.toHaveBeenCalledWith(2);
});

test('rejects when the file is missing', async () => {
  await expect(player.startPlayback('file:///missing.m4a', options)).rejects.toThrow('ENOENT');
});
