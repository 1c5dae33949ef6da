import { screen } from '@testing-library/react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { CHAT, EMAIL, PARTNER, PASSWORD } from '../support/backend';
import {
  enterText,
  launchApp,
  launchSignedIn,
  openScreen,
  performAction,
  pressControl,
  translateKey,
} from '../support/launchApp';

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
