import { NativeModules } from 'react-native';
import { createPhonePlatform } from '../../../src/platform/phone';

test('derives the config from the build settings', () => {
  expect(createPhonePlatform().config).toEqual({
    serverUrl: 'https://rifqa.test',
    linkPrefixes: ['rifqa://', 'https://rifqa.test/app'],
  });
});

test('has a map when the build has a Maps key', () => {
  expect(createPhonePlatform().views.RadiusMap).toEqual(expect.any(Function));
});

test('has no map when the build has no Maps key', () => {
  NativeModules.RifqaBuildSettings.getConstants.mockReturnValueOnce({
    serverUrl: 'https://rifqa.test',
    hasMapsKey: false,
  });
  expect(createPhonePlatform().views.RadiusMap).toBeNull();
});

test('has no push service', () => {
  expect(createPhonePlatform()).not.toHaveProperty('push');
});
