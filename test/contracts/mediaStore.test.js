import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createDirectoryMediaStore } from '../../dev/standins/directoryMediaStore.js';
import { createDatabase } from '../../server/src/database/database.js';
import { createPostgresMediaStore } from '../../server/src/features/media/postgresMediaStore.js';
import { createLogger } from '../../server/src/logger.js';
import { createTestDatabase } from '../support/templateDatabase.js';

const RENDITIONS = {
  full: Buffer.from(Array.from({ length: 256 }, (_, byte) => byte)),
  blurred: Buffer.from('blurred'),
};

async function openPostgresStore() {
  const database = await createTestDatabase();
  const db = createDatabase(database.url, createLogger('error'));
  return { store: createPostgresMediaStore(db), close: () => db.pool.end().then(database.drop) };
}

async function openDirectoryStore() {
  const directory = await mkdtemp(join(tmpdir(), 'rifqa-media-'));
  return {
    store: createDirectoryMediaStore(directory),
    close: () => rm(directory, { recursive: true }),
  };
}

describe.each([
  ['PostgreSQL', openPostgresStore],
  ['directory', openDirectoryStore],
])('the %s media store', (_, openStore) => {
  let store;
  let close;
  beforeAll(async () => {
    ({ store, close } = await openStore());
  });
  afterAll(() => close());

  async function putMedia() {
    const key = randomUUID();
    await store.putRenditions(key, RENDITIONS);
    return key;
  }

  test.each(Object.keys(RENDITIONS))('returns the exact bytes of the %s rendition', async name => {
    expect(await store.getRendition(await putMedia(), name)).toEqual(RENDITIONS[name]);
  });

  test('returns null for an unknown key', async () => {
    expect(await store.getRendition(randomUUID(), 'full')).toBeNull();
  });

  test('returns null for an unknown rendition', async () => {
    expect(await store.getRendition(await putMedia(), 'card')).toBeNull();
  });

  test('deletes every rendition of a key', async () => {
    const key = await putMedia();
    await store.deleteRenditions([key]);
    expect(await store.getRendition(key, 'full')).toBeNull();
    expect(await store.getRendition(key, 'blurred')).toBeNull();
  });

  test('ignores unknown keys in a deletion and keeps the other media', async () => {
    const key = await putMedia();
    await store.deleteRenditions([randomUUID(), await putMedia()]);
    expect(await store.getRendition(key, 'full')).toEqual(RENDITIONS.full);
  });
});
