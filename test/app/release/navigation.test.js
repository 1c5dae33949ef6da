import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { buildOwnProfile } from '../../standins/records';
import { CANDIDATE, createBackend, EMAIL, PASSWORD, PROFILE, WARD } from '../support/backend';
import {
  enterText,
  getScreenName,
  launchApp,
  launchSignedIn,
  listVisibleElements,
  openScreen,
  performAction,
  pressControl,
  translateKey,
} from '../support/launchApp';

const listSheetTitles = () =>
  listVisibleElements()
    .filter(({ props }) => props.role === 'dialog')
    .map(({ props }) => props['aria-label']);

describe('a link from an email', () => {
  const CHATS_URL = 'https://rifqa.test/app/chats';
  const openLink = url => performAction(() => DeviceEventEmitter.emit('url', { url }));

  beforeEach(() => {
    Linking.getInitialURL.mockResolvedValue(null);
    Linking.addEventListener.mockImplementation((event, listener) =>
      DeviceEventEmitter.addListener(event, listener),
    );
  });

  test('opens its screen when it starts the app', async () => {
    Linking.getInitialURL.mockResolvedValue(CHATS_URL);
    await launchSignedIn();
    expect(getScreenName()).toBe('Chats');
  });

  test('opens its screen while another is open', async () => {
    await launchSignedIn();
    await openScreen('Credits');
    await openLink('rifqa://interests');
    expect(getScreenName()).toBe('Interests');
  });

  test('opens its screen after sign-in', async () => {
    Linking.getInitialURL.mockResolvedValue(CHATS_URL);
    await launchApp();
    await pressControl('Sign in');
    await enterText('Email', EMAIL);
    await enterText('Password', PASSWORD);
    await pressControl('Sign in');
    expect(getScreenName()).toBe('Chats');
  });

  test('is not opened again when navigation restarts', async () => {
    Linking.getInitialURL.mockResolvedValue(CHATS_URL);
    const { api, socket } = await launchSignedIn();
    api.updateAccount(EMAIL, { profiles: [PROFILE, buildOwnProfile()] });
    await performAction(() => socket.emitEvent('account.updated'));
    expect(getScreenName()).toBe('Discover');
  });

  test('is ignored when the account has no such screen', async () => {
    await launchSignedIn(createBackend({ role: 'wali', profiles: [], wards: [WARD] }));
    await openLink(CHATS_URL);
    expect(getScreenName()).toBe('WaliHome');
  });
});

describe('the birth date picker', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await openScreen('EditProfile');
    await pressControl(/Date of birth/);
  });

  if (Platform.OS === 'ios') {
    test('opens in a sheet', () => {
      expect(listSheetTitles()).toEqual(['Date of birth']);
    });
  } else {
    test('opens as a dialog with no sheet behind it', () => {
      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
      expect(listSheetTitles()).toEqual([]);
    });
  }
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBack = () => performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
    beforeAll(() => {
      jest.spyOn(BackHandler, 'exitApp');
    });

    test('closes a sheet before its screen', async () => {
      await launchSignedIn();
      await openScreen('ProfileDetail', { memberId: CANDIDATE.id });
      await pressControl('More options');
      await pressBack();
      expect([getScreenName(), listSheetTitles()]).toEqual(['ProfileDetail', []]);
      await pressBack();
      expect(getScreenName()).toBe('Discover');
    });

    test('closes only the upper of two sheets', async () => {
      await launchSignedIn();
      await pressControl(/^Filters/);
      await pressControl(/Verified only/);
      await pressBack();
      expect(listSheetTitles()).toEqual(['Filters for Maryam']);
    });

    test('asks before discarding an edit', async () => {
      await launchSignedIn();
      await openScreen('EditProfile');
      await enterText('Profession', 'Teacher');
      await pressBack();
      expect(listSheetTitles()).toEqual([translateKey('profile.discardTitle')]);
    });

    test('returns to the previous step of the wizard', async () => {
      await launchSignedIn(createBackend({ profiles: [] }));
      await pressControl(/Myself/, 'radio');
      await pressControl('Continue');
      await pressBack();
      expect(screen.getByRole('radio', { name: /Myself/ })).toBeChecked();
      expect(BackHandler.exitApp).not.toHaveBeenCalled();
    });

    test('leaves the app from the first step of the wizard', async () => {
      await launchSignedIn(createBackend({ profiles: [] }));
      await pressBack();
      expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
