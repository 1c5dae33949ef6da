import manifest from '../../../package.json';

export const RIGHT_TO_LEFT_FLAG = 'isRightToLeft';
const DEVICE_ID_KEY = 'deviceId';

export function createDevice({ systemStorage, flags }) {
  return {
    async getDetails() {
      const id = (await systemStorage.getItem(DEVICE_ID_KEY)) ?? crypto.randomUUID();
      await systemStorage.setItem(DEVICE_ID_KEY, id);
      return { id, model: 'Browser preview', appVersion: manifest.version };
    },

    getLocale: () => ({
      languageCodes: navigator.languages.map(tag => tag.split('-')[0]),
      countryCode: new Intl.Locale(new Intl.NumberFormat().resolvedOptions().locale).maximize()
        .region,
    }),

    // Reloads as a phone restarts; polyfills.js applies the flag at the next start.
    setLayoutDirection(isRightToLeft) {
      if (isRightToLeft !== flags.getFlag(RIGHT_TO_LEFT_FLAG)) {
        flags.setFlag(RIGHT_TO_LEFT_FLAG, isRightToLeft);
        window.location.reload();
      }
    },

    copyText: text => navigator.clipboard.writeText(text),
  };
}
