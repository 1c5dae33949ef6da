import { screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import Restart from 'react-native-restart';
import arabicCatalog from '../../../locales/ar/app.json';
import { createEmptyAnswers } from '../../../src/features/wizard/answers';
import { STEPS } from '../../../src/features/wizard/steps';
import { LOCAL_PREFIX } from '../../../src/services/storage';
import {
  ACCOUNT_ID,
  CHAT,
  createBackend,
  EMAIL,
  PARTNER,
  PASSWORD,
  PROFILE,
} from '../support/backend';
import {
  enterText,
  launchApp,
  launchSignedIn,
  openScreen,
  performAction,
  pressControl,
  storage,
  translateKey,
} from '../support/launchApp';
import { countInputsAboveKeyboard } from '../support/layout';

test('a member signs in, browses Discover and writes in a chat', async () => {
  const { socket } = await launchApp();
  await pressControl('Sign in');
  await enterText('Email', EMAIL);
  await enterText('Password', PASSWORD);
  await pressControl('Sign in');
  expect(screen.getByTestId('candidate-card')).toHaveTextContent(/12 km.*Idris, 28/);

  await pressControl('Chats', 'tab');
  await pressControl(/Yusuf/);
  await enterText('Message', 'Wa alaikum assalam.');
  await pressControl('Send');
  expect(socket.listMessages(CHAT.id).at(-1).text).toBe('Wa alaikum assalam.');
  expect(screen.getByText('Wa alaikum assalam.')).toBeOnTheScreen();
});

describe('an open chat', () => {
  let socket;
  beforeEach(async () => {
    ({ socket } = await launchSignedIn());
    await openScreen('Chat', { chatId: CHAT.id });
  });

  test('shows an incoming message', async () => {
    const message = { chatId: CHAT.id, profileId: PARTNER.id, text: 'How is your family?' };
    await performAction(() => socket.sendMessage(message));
    expect(screen.getByText(message.text)).toBeOnTheScreen();
  });

  test('sends a photo from the library', async () => {
    const assets = [{ uri: 'file:///caches/picked.jpg', type: 'image/jpeg' }];
    launchImageLibrary.mockResolvedValueOnce({ assets });
    await pressControl(translateKey('chat.sendPhoto'));
    await pressControl(translateKey('photos.library'));
    await pressControl('Send');
    expect(socket.listMessages(CHAT.id).at(-1)).toMatchObject({
      type: 'photo',
      mediaKey: 'media-1',
    });
  });

  test('removes the composer when the chat ends', async () => {
    await performAction(() => socket.endChat(CHAT.id));
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('the wizard', () => {
  const INPUT_COUNTS = { basics: 1, about: 3, wali: 2 };

  async function launchAtStep(stepName) {
    const photos = [{ key: 'media-1', file: { fileName: 'photo.jpeg' } }];
    const draft = { stepName, answers: { ...createEmptyAnswers('en'), ...PROFILE, photos } };
    await storage.setItem(`${LOCAL_PREFIX}${ACCOUNT_ID}/wizard`, JSON.stringify(draft));
    await launchSignedIn(createBackend({ profiles: [] }));
  }

  test.each(Object.keys(STEPS))('keeps the inputs of %s above the keyboard', async stepName => {
    await launchAtStep(stepName);
    expect(screen.UNSAFE_queryByType(STEPS[stepName].Content)).not.toBeNull();
    expect(countInputsAboveKeyboard()).toBe(INPUT_COUNTS[stepName] ?? 0);
  });

  test('finds a city by its name in Urdu', async () => {
    await launchAtStep('basics');
    await pressControl(/Leeds/);
    await enterText(translateKey('city.search'), 'لاہور');
    expect(screen.getByText('Lahore')).toBeOnTheScreen();
  });
});

describe('an account in Arabic', () => {
  afterEach(() => {
    I18nManager.isRTL = false;
  });

  test('restarts an app that is not mirrored', async () => {
    await launchSignedIn(createBackend({ language: 'ar' }));
    expect(Restart.restart).toHaveBeenCalledTimes(1);
  });

  test('is still signed in after that restart, and needs no other', async () => {
    const backend = await launchSignedIn(createBackend({ language: 'ar' }));
    await performAction(screen.unmount);
    I18nManager.isRTL = true;
    await launchApp(backend);
    expect(screen.getByRole('tab', { name: arabicCatalog.tabs.Discover })).toBeSelected();
    expect(Restart.restart).toHaveBeenCalledTimes(1);
  });
});
