import { Refusal } from '@rifqa/rules';
import { expect, test } from 'vitest';
import { createUploads } from '../../../src/features/media/uploads.js';
import { createDisk, toDataUri } from './support/disk.js';

/** Starts two uploads together, and resolves to their settled results. */
async function uploadTwoFiles(post) {
  const uploads = createUploads({ api: { post }, platform: createDisk() });
  const file = await uploads.storeFile({
    uri: toDataUri(Buffer.from('photo')),
    mimeType: 'image/jpeg',
  });
  return Promise.allSettled([file, file].map(item => uploads.uploadFile(item, 'chat_photo')));
}

test('an upload starts only after the previous one has ended', async () => {
  const events = [];

  await uploadTwoFiles(async () => {
    events.push('start');
    await new Promise(setImmediate);
    events.push('end');
    return { key: 'key' };
  });

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a failed upload does not stop the next one', async () => {
  const responses = [() => Promise.reject(new Refusal('timeout')), () => ({ key: 'second' })];

  const results = await uploadTwoFiles(() => responses.shift()());

  expect(results).toMatchObject([{ reason: { code: 'timeout' } }, { value: 'second' }]);
});
