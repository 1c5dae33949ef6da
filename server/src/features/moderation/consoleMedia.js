import { addMilliseconds, HOUR_MS, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { appendLogEntry } from './auditLog.js';

const URL_LIFETIME_MS = HOUR_MS;

const getTokenPurpose = moderator => `console media ${moderator.id}`;

/** Only a console page makes these URLs, so a moderator cannot open media by its key. */
export function createMediaUrl({ keyring, clock }, moderator, { key, rendition }) {
  const expiresAtMs = addMilliseconds(clock.now(), URL_LIFETIME_MS).getTime();
  return `/console/media/${keyring.encrypt(getTokenPurpose(moderator), [key, rendition, expiresAtMs])}`;
}

export async function viewMedia(services, moderator, token) {
  const { db, clock, keyring, mediaStore } = services;
  const [key, rendition, expiresAtMs] = keyring.decrypt(getTokenPurpose(moderator), token) ?? [];
  if (!key || expiresAtMs <= clock.now()) throw new Refusal('not_found');
  const media = await db.queryRow(sql`
    select purpose, report_id, content_type from media where key = ${key}`);
  const bytes = media && (await mediaStore.getRendition(key, rendition));
  if (!bytes) throw new Refusal('not_found');

  await appendLogEntry(services, moderator, {
    action: 'view_media',
    subjectId: key,
    reportId: media.reportId,
    code: media.purpose,
  });
  return { bytes, contentType: media.contentType };
}
