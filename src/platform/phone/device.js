import Clipboard from '@react-native-clipboard/clipboard';
import { I18nManager } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { getCountry, getLocales } from 'react-native-localize';
import Restart from 'react-native-restart';

/** @returns {import('../interfaces').Device} */
export function createDevice() {
  return {
    getDetails: async () => ({
      id: await DeviceInfo.getUniqueId(),
      model: DeviceInfo.getModel(),
      appVersion: DeviceInfo.getVersion(),
    }),

    getLocale: () => ({
      languageCodes: getLocales().map(locale => locale.languageCode),
      countryCode: getCountry(),
    }),

    setLayoutDirection(isRightToLeft) {
      // allowRTL(false) keeps a left-to-right language unmirrored on a right-to-left phone.
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
      if (I18nManager.isRTL !== isRightToLeft) Restart.restart();
    },

    copyText: text => Clipboard.setString(text),
  };
}
