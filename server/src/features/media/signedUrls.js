import { DAY_MS, Refusal } from '@rifqa/rules';

const getDayIndex = clock => Math.floor(clock.now() / DAY_MS);

/**
 * Returns a function from a rendition name to its URL. A URL is the same all day, so that image
 * caches work, and is valid through the next day. It names a viewer but grants nothing: access is
 * decided again at each download.
 */
export function createUrlSigner({ keyring, clock, settings }, { key, accountId, chatId = null }) {
  const token = keyring.encrypt('media', [key, accountId, chatId, getDayIndex(clock)]);
  return rendition => `${settings.publicUrl}/files/${token}/${rendition}`;
}

export function decodeUrlToken({ keyring, clock }, token) {
  const [key, accountId, chatId, dayIndex] = keyring.decrypt('media', token) ?? [];
  if (!key || getDayIndex(clock) > dayIndex + 1) throw new Refusal('media_unavailable');
  return { key, accountId, chatId };
}
