import { randomUUID } from 'node:crypto';
import { Refusal } from '@rifqa/rules';
import PQueue from 'p-queue';
import sql from 'sql-template-tag';
import { buildValues } from '../../database/statements.js';
import { processImage } from './images.js';
import { processVoiceNote } from './voiceNotes.js';

export const MAX_WAITING_IMAGES = 32;

// A decoded image is far larger than its file, so decoding one at a time bounds the memory.
const imageQueue = new PQueue({ concurrency: 1 });

function enqueueImage(bytes, purpose) {
  if (imageQueue.size >= MAX_WAITING_IMAGES) throw new Refusal('rate_limited');
  return imageQueue.add(() => processImage(bytes, purpose));
}

/** The row is written first, so that the sweep finds the bytes of an interrupted upload. */
async function insertMedia({ db, clock, mediaStore }, { renditions, ...fields }) {
  const key = randomUUID();
  await db.execute(
    sql`insert into media ${buildValues({ key, createdAt: clock.now(), ...fields })}`,
  );
  await mediaStore.putRenditions(key, renditions);
  // If the owner was deleted meanwhile, the job that erases the bytes may already have run.
  const rowCount = await db.execute(sql`select from media where key = ${key}`);
  if (rowCount === 0) await mediaStore.deleteRenditions([key]);
  return key;
}

/** Validates and stores an upload, and returns its key. */
export async function storeUpload(services, { ownerAccountId, purpose, bytes }) {
  const content = await (purpose === 'voice'
    ? processVoiceNote(bytes)
    : enqueueImage(bytes, purpose));
  return insertMedia(services, { ownerAccountId, purpose, ...content });
}

/** Returns the key of an ownerless copy that outlives the original, or null if that is gone. */
export async function copyAsEvidence(services, key) {
  const media = await services.db.queryRow(sql`select content_type from media where key = ${key}`);
  const bytes = media && (await services.mediaStore.getRendition(key, 'full'));
  if (!bytes) return null;
  return insertMedia(services, { ...media, purpose: 'evidence', renditions: { full: bytes } });
}
