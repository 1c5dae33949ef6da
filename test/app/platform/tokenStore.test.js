import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { setGenericPassword } from 'react-native-keychain';
import { createTokenStore } from '../../../src/platform/phone/tokenStore';

test('returns the token after a restart', async () => {
  await createTokenStore().setToken('token-1');
  expect(await createTokenStore().getToken()).toBe('token-1');
});

test('returns null after the token is cleared', async () => {
  const tokenStore = createTokenStore();
  await tokenStore.setToken('token-1');
  await tokenStore.clearToken();
  expect(await tokenStore.getToken()).toBeNull();
});

test('ignores a token left in the keychain by a previous installation', async () => {
  await createTokenStore().setToken('token-1');
  clearAllMockStorages();
  expect(await createTokenStore().getToken()).toBeNull();
});

test('restricts the token to this device', async () => {
  await createTokenStore().setToken('token-1');
  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toMatch(/ThisDeviceOnly$/);
});
