import { createFiles } from './adapters/files.js';
import { createStorage } from './adapters/storage.js';
import { createTokenStore } from './adapters/tokenStore.js';

/** The phones of the preview page. phone.html accepts any name and defaults to the first. */
export const PHONE_NAMES = ['1', '2'];

const getPrefix = phoneName => `rifqa/${encodeURIComponent(phoneName)}/`;

/**
 * Opens the persistent state of the phone `phoneName`. `systemStorage` holds what the operating
 * system and the app store would, so the app cannot read or wipe it.
 */
export function openPhoneStores(phoneName) {
  const prefix = getPrefix(phoneName);
  const systemPrefix = `${prefix}system/`;
  const systemStorage = createStorage(systemPrefix);
  return {
    storage: createStorage(`${prefix}app/`),
    files: createFiles(`${prefix}files`),
    tokenStore: createTokenStore(systemStorage),
    systemStorage,
    // Synchronous, because the adapters need these values before the first render.
    flags: {
      getFlag: name => localStorage.getItem(systemPrefix + name) === 'true',
      setFlag: (name, value) => localStorage.setItem(systemPrefix + name, value),
    },
  };
}

/** Returns the phone `phoneName` to the state of a fresh install. */
export async function resetPhone(phoneName) {
  const allItems = createStorage(getPrefix(phoneName));
  await allItems.removeMany(await allItems.getAllKeys());
  await openPhoneStores(phoneName).files.deleteAllFiles();
}
