import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { createPermissions } from '../../../src/platform/phone/permissions';

const permissions = createPermissions();

describe.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('system result %s', (result, expected) => {
  test(`is checked as ${expected}`, async () => {
    check.mockResolvedValueOnce(result);
    expect(await permissions.checkPermission('camera')).toBe(expected);
  });

  test(`is requested as ${expected}`, async () => {
    request.mockResolvedValueOnce(result);
    expect(await permissions.requestPermission('camera')).toBe(expected);
  });
});

test.each([
  ['camera', { ios: 'CAMERA', android: 'CAMERA' }],
  ['microphone', { ios: 'MICROPHONE', android: 'RECORD_AUDIO' }],
  ['location', { ios: 'LOCATION_WHEN_IN_USE', android: 'ACCESS_COARSE_LOCATION' }],
])('requests only the system permission for %s', async (name, expected) => {
  await permissions.requestPermission(name);
  expect(request.mock.calls).toEqual([[`${Platform.OS}.permission.${expected[Platform.OS]}`]]);
});

test("opens the app's page in the system settings", async () => {
  await permissions.openSystemSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
