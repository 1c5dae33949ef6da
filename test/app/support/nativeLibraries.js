// Replaces every library that needs a device. A test imports the library to control its mock.
import { NativeModules } from 'react-native';

// Mocks that the libraries publish.
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  // Named, so that a test can tell them from plain views.
  KeyboardAvoidingView: 'KeyboardAvoidingView',
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
  KeyboardStickyView: 'KeyboardStickyView',
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

// Mocks written from each library's source.
jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystem'));
jest.mock('@react-native-community/netinfo', () => ({ ...require('./mocks/netInfo') }));
jest.mock('react-native-keychain', () => require('./mocks/keychain'));
jest.mock('react-native-nitro-sound', () => require('./mocks/sound'));
jest.mock('react-native-vision-camera', () => require('./mocks/camera'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => {
    const uri = 'file:///caches/resized.JPEG';
    await require('./mocks/fileSystem').writeFile(uri, 'resized photo');
    return { uri, size: 250_000 };
  }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(onSuccess =>
    onSuccess({ coords: { latitude: 53.8, longitude: -1.55 } }),
  ),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 393, height: 852 },
    // Larger than any spacing in the design, so that a test can tell when they are applied.
    insets: { top: 130, right: 0, bottom: 120, left: 0 },
  },
}));
jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

NativeModules.FastImageView = {
  preload: jest.fn(async () => []),
  clearMemoryCache: jest.fn(async () => {}),
  clearDiskCache: jest.fn(async () => {}),
};
NativeModules.RifqaBuildSettings = {
  getConstants: jest.fn(() => ({ serverUrl: 'https://rifqa.test', hasMapsKey: true })),
};
NativeModules.RifqaBilling = {
  getProducts: jest.fn(async productIds => productIds.map(id => ({ id, displayPrice: '£9.99' }))),
  purchase: jest.fn(async () => 'store-payload'),
  restorePurchases: jest.fn(async () => []),
  getEntitlements: jest.fn(async () => []),
};

beforeEach(async () => {
  // clearAllMockStorages would detach the databases that index.js opened when it loaded.
  const { createAsyncStorage } = require('@react-native-async-storage/async-storage');
  for (const name of ['rifqa', 'installation']) await createAsyncStorage(name).clear();
  require('./mocks/fileSystem').resetFileSystem();
  require('./mocks/keychain').resetKeychain();
  require('./mocks/netInfo').resetNetInfo();
  require('./mocks/sound').resetSound();
});
