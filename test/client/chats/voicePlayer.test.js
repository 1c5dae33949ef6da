import { beforeEach, expect, test, vi } from 'vitest';
import { createVoicePlayer } from '../../../src/features/chats/store/voicePlayer.js';

const FIRST_NOTE = { id: 'first' };
const SECOND_NOTE = { id: 'second' };

let playback;
let getMediaUri;
let voicePlayer;

const getState = () => voicePlayer.store.getState();

beforeEach(() => {
  playback = null;
  getMediaUri = vi.fn(async note => `file:///${note.id}`);
  const player = {
    startPlayback: async (uri, options) => (playback = { uri, ...options }),
    stopPlayback: async () => (playback = null),
    seekPlayback: async positionMs => (playback.positionMs = positionMs),
    setPlaybackRate: async rate => (playback.rate = rate),
  };
  voicePlayer = createVoicePlayer({ player, getMediaUri });
});

test('a paused note resumes from its position', async () => {
  await voicePlayer.playNote(FIRST_NOTE);
  playback.onProgress(3000);
  await voicePlayer.pauseNote();
  expect(playback).toBeNull();

  await voicePlayer.playNote(FIRST_NOTE);

  expect(playback.positionMs).toBe(3000);
});

test('a note that ends returns to its start', async () => {
  await voicePlayer.playNote(FIRST_NOTE);
  playback.onProgress(7000);
  playback.onEnd();

  expect(getState()).toMatchObject({ status: 'paused', positionMs: 0 });
});

test('a second note replaces the first, whose late reports are ignored', async () => {
  await voicePlayer.playNote(FIRST_NOTE);
  const firstPlayback = playback;

  await voicePlayer.playNote(SECOND_NOTE);
  firstPlayback.onProgress(3000);
  firstPlayback.onEnd();

  expect(playback.uri).toBe('file:///second');
  expect(getState()).toMatchObject({ noteId: 'second', status: 'playing', positionMs: 0 });
});

test('a slow download does not interrupt a note started after it', async () => {
  getMediaUri.mockImplementationOnce(() => voicePlayer.playNote(SECOND_NOTE));

  await voicePlayer.playNote(FIRST_NOTE);

  expect(playback.uri).toBe('file:///second');
});

test('a note stopped during its download stays silent', async () => {
  getMediaUri.mockImplementationOnce(voicePlayer.stopPlayback);

  await voicePlayer.playNote(FIRST_NOTE);

  expect(playback).toBeNull();
});

test('seeking moves a playing note', async () => {
  await voicePlayer.playNote(FIRST_NOTE);
  await voicePlayer.seekNote(FIRST_NOTE, 4000);

  expect(playback.positionMs).toBe(4000);
});

test('seeking during the download sets where playback starts', async () => {
  getMediaUri.mockImplementationOnce(() => voicePlayer.seekNote(FIRST_NOTE, 4000));

  await voicePlayer.playNote(FIRST_NOTE);

  expect(playback.positionMs).toBe(4000);
});

test('the speed cycles through 1.5, 2 and 1', async () => {
  await voicePlayer.playNote(FIRST_NOTE);

  for (const expectedRate of [1.5, 2, 1]) {
    await voicePlayer.cycleRate();
    expect(playback.rate).toBe(expectedRate);
  }
});

test('a failed download rejects and leaves the player idle', async () => {
  getMediaUri.mockRejectedValue(new Error('Download failed'));

  await expect(voicePlayer.playNote(FIRST_NOTE)).rejects.toThrow('Download failed');

  expect(getState()).toMatchObject({ noteId: null, status: 'paused' });
});
