import Clipboard from '@react-native-clipboard/clipboard';
import { I18nManager } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { getCountry, getLocales } from 'react-native-localize';
import Restart from 'react-native-restart';
import { createDevice } from '../../../src/platform/phone/device';

const device = createDevice();
jest.spyOn(I18nManager, 'allowRTL');
jest.spyOn(I18nManager, 'forceRTL');

test('returns the id, model and app version', async () => {
  DeviceInfo.getUniqueId.mockResolvedValueOnce('device-1');
  DeviceInfo.getModel.mockReturnValueOnce('Pixel 9');
  DeviceInfo.getVersion.mockReturnValueOnce('1.0.0');
  expect(await device.getDetails()).toEqual({
    id: 'device-1',
    model: 'Pixel 9',
    appVersion: '1.0.0',
  });
});

test('returns the languages in order of preference', () => {
  getLocales.mockReturnValueOnce([{ languageCode: 'ur' }, { languageCode: 'en' }]);
  getCountry.mockReturnValueOnce('PK');
  expect(device.getLocale()).toEqual({ languageCodes: ['ur', 'en'], countryCode: 'PK' });
});

describe.each([true, false])('setLayoutDirection(%s)', isRightToLeft => {
  test('overrides the direction of the system language', () => {
    device.setLayoutDirection(isRightToLeft);
    expect(I18nManager.allowRTL).toHaveBeenCalledWith(isRightToLeft);
    expect(I18nManager.forceRTL).toHaveBeenCalledWith(isRightToLeft);
  });

  test('restarts when the direction changes', () => {
    I18nManager.isRTL = !isRightToLeft;
    device.setLayoutDirection(isRightToLeft);
    expect(Restart.restart).toHaveBeenCalledTimes(1);
  });

  test('does not restart when the direction is unchanged', () => {
    I18nManager.isRTL = isRightToLeft;
    device.setLayoutDirection(isRightToLeft);
    expect(Restart.restart).not.toHaveBeenCalled();
  });
});

test('copies text to the clipboard', () => {
  device.copyText('السلام عليكم');
  expect(Clipboard.setString).toHaveBeenCalledWith('السلام عليكم');
});
