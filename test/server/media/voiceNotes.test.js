import { beforeAll, describe, expect, test } from 'vitest';
import { createVoiceNote } from '../../../dev/seed/voiceNote.js';
import { openUrl } from '../../support/memberActions.js';
import { createCouple, createImage } from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const server = setUpServer();
const voiceNote = await createVoiceNote(3);
let man;
let chatId;

beforeAll(async () => {
  ({ man, chatId } = await createCouple(server));
});

test.each([
  [0.3, 1],
  [2.36, 2],
  [7.2, 7],
  [120.05, 120],
])('a file of %s s lasts %i s, whatever the client claims', async (seconds, expectedSeconds) => {
  const socket = await connectSocket(server, man);
  const mediaKey = await man.upload('voice', await createVoiceNote(seconds));
  const message = await socket.sendMessage(chatId, { type: 'voice', mediaKey, durationSec: 7200 });
  expect(message.durationSec).toBe(expectedSeconds);
});

test('a file of 125 s is refused', async () => {
  await expectRefusal(man.upload('voice', await createVoiceNote(125)), 'voice_too_long');
});

test.each([
  ['an image', createImage],
  ['a truncated recording', () => voiceNote.subarray(0, 100)],
])('%s is refused as a voice note', async (_, getBytes) => {
  await expectRefusal(man.upload('voice', await getBytes()), 'audio_unreadable', { status: 415 });
});

describe('a download', () => {
  const byteCount = voiceNote.length;
  let url;
  beforeAll(async () => {
    ({ url } = await man.get(`/media/${await man.upload('voice', voiceNote)}`));
  });

  test('has the uploaded bytes and their content type', async () => {
    const { headers, body } = await openUrl(server, url);
    expect(body).toEqual(voiceNote);
    expect(headers.get('content-type')).toBe('audio/mp4');
    expect(headers.get('accept-ranges')).toBe('bytes');
  });

  test.each([
    ['bytes=0-1', 0, 1],
    ['bytes=100-', 100, byteCount - 1],
    ['bytes=-10', byteCount - 10, byteCount - 1],
    ['bytes=5-9999999', 5, byteCount - 1],
  ])('serves the range %s', async (range, start, end) => {
    const { status, headers, body } = await openUrl(server, url, { range });
    expect(status).toBe(206);
    expect(headers.get('content-range')).toBe(`bytes ${start}-${end}/${byteCount}`);
    expect(body).toEqual(voiceNote.subarray(start, end + 1));
  });

  test.each(['bytes=0-1,5-6', 'seconds=0-1', 'all'])('ignores the range %s', async range => {
    expect(await openUrl(server, url, { range })).toMatchObject({ status: 200, body: voiceNote });
  });

  test('refuses a range past the end', async () => {
    const { status, headers } = await openUrl(server, url, { range: `bytes=${byteCount}-` });
    expect(status).toBe(416);
    expect(headers.get('content-range')).toBe(`bytes */${byteCount}`);
  });
});
