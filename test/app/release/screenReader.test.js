import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { CANDIDATE, CHAT, PARTNER, PROFILE } from '../support/backend';
import {
  launchApp,
  launchSignedIn,
  openScreen,
  performAction,
  pressControl,
  translateKey,
} from '../support/launchApp';
import { emitRecordingProgress } from '../support/mocks/sound';

const sendAction = (label, actionName) =>
  performAction(() =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } }),
  );

/** A double tap in VoiceOver emits accessibilityTap, and in TalkBack the `activate` action. */
const activateControl = label =>
  Platform.OS === 'ios'
    ? performAction(() => fireEvent(screen.getByLabelText(label), 'accessibilityTap'))
    : sendAction(label, 'activate');

test('a voice note is recorded without holding', async () => {
  const { socket } = await launchSignedIn();
  await openScreen('Chat', { chatId: CHAT.id });
  await activateControl('Record a voice note');
  await performAction(() => emitRecordingProgress({ currentPosition: 7200, currentMetering: -20 }));
  await pressControl('Send');
  expect(socket.listMessages(CHAT.id).at(-1)).toMatchObject({ type: 'voice', durationSec: 7 });
  expect(screen.getByText('0:07')).toBeOnTheScreen();
});

describe('a slider', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await pressControl(/^Filters/);
  });

  test('has the role that both systems can adjust', () => {
    const { role, accessibilityRole } = screen.getByLabelText('Youngest age').props;
    expect(role ?? accessibilityRole).toBe('adjustable');
  });

  test('moves by one step', async () => {
    await sendAction('Distance', 'increment');
    expect(screen.getByLabelText('Distance')).toHaveAccessibilityValue({ text: 'Within 75 km' });
  });

  test('stops at its minimum', async () => {
    await sendAction('Youngest age', 'decrement');
    expect(screen.getByLabelText('Youngest age')).toHaveAccessibilityValue({ now: 18 });
  });
});

describe('an announcement', () => {
  const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

  test('reports an invalid field', async () => {
    await launchApp();
    await openScreen('PasswordRecovery', { email: 'not an address' });
    await pressControl('Email me the link');
    expect(listAnnouncements()).toEqual([translateKey('errors.email_invalid')]);
  });

  test('reports a new message', async () => {
    const { socket } = await launchSignedIn();
    const message = { chatId: CHAT.id, profileId: PARTNER.id, text: 'Salam' };
    await performAction(() => socket.sendMessage(message));
    expect(listAnnouncements()).toEqual([expect.stringContaining(PARTNER.firstName)]);
  });

  test('reports a new interest', async () => {
    const { socket } = await launchSignedIn();
    await performAction(() => socket.sendInterest({ profileId: PROFILE.id, sender: CANDIDATE }));
    expect(listAnnouncements()).toEqual([expect.stringContaining(CANDIDATE.firstName)]);
  });
});
