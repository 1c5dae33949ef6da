import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { getScreens, WARD_SCREENS } from '../../../src/navigation/screenGroups';
import { buildAccount } from '../../standins/records';
import { CANDIDATE, CHAT, createBackend, PARTNER, PROFILE, WARD } from '../support/backend';
import {
  getScreenName,
  launchApp,
  launchSignedIn,
  openScreen,
  pressControl,
  translateKey,
} from '../support/launchApp';
import { countInputsAboveKeyboard, getLargestSpacing } from '../support/layout';

const { insets } = initialWindowMetrics;

const ACCOUNTS_BY_STAGE = {
  signedOut: null,
  unverified: { emailVerified: false, profiles: [] },
  suspended: { suspensionReason: 'harassment' },
  wali: { role: 'wali', profiles: [], wards: [WARD] },
  awaitingHandover: { profiles: [], awaitedHandovers: [{ firstName: 'Maryam' }] },
  onboarding: { profiles: [] },
  member: { profiles: [PROFILE] },
};

const SCREENS = {
  Welcome: { stage: 'signedOut', isDark: true },
  SignUp: { stage: 'signedOut', inputCount: 3 },
  SignIn: { stage: 'signedOut', inputCount: 2 },
  PasswordRecovery: { stage: 'signedOut', params: { email: '' }, inputCount: 1 },
  VerifyEmail: { stage: 'unverified', inputCount: 1 },
  Suspended: { stage: 'suspended' },
  AwaitingHandover: { stage: 'awaitingHandover' },
  Wizard: { stage: 'onboarding' },
  WaliHome: { stage: 'wali', isDark: true },
  WaliChat: { stage: 'wali', params: { chatId: CHAT.id } },
  SuitorProfile: { stage: 'wali', isDark: true, params: { chatId: CHAT.id } },
  ChangePassword: { stage: 'wali', inputCount: 2 },
  DeleteAccount: { stage: 'wali', inputCount: 1 },
  SafetyAdvice: { stage: 'wali' },
  Credits: { stage: 'wali' },
  Discover: {},
  Explore: {},
  Interests: {},
  Chats: {},
  Profile: {},
  ProfileDetail: { isDark: true, params: { memberId: CANDIDATE.id } },
  InterestAccepted: { params: { member: PARTNER, chatId: CHAT.id } },
  Chat: { params: { chatId: CHAT.id }, inputCount: 1 },
  LikedProfiles: {},
  Premium: { isDark: true },
  EditProfile: { inputCount: 4 },
  ProfilePreview: { isDark: true },
  Verification: {},
  WaliManagement: {},
  Consent: { inputCount: 1 },
  Handover: { inputCount: 1 },
  BlockedPeople: {},
  Settings: {},
};

async function launchAtScreen(name) {
  const { stage = 'member', params } = SCREENS[name];
  const account = ACCOUNTS_BY_STAGE[stage];
  await (account ? launchSignedIn(createBackend(account)) : launchApp());
  await openScreen(name, params);
}

test('the table holds every screen', () => {
  const names = Object.values(ACCOUNTS_BY_STAGE).flatMap(account =>
    Object.keys({ ...getScreens(account && buildAccount(account)).screens, ...WARD_SCREENS }),
  );
  expect(['Tabs', ...Object.keys(SCREENS)]).toEqual(expect.arrayContaining(names));
});

test.each(Object.keys(SCREENS))('%s fits the system bars and the keyboard', async name => {
  const { isDark, inputCount = 0 } = SCREENS[name];
  await launchAtScreen(name);
  expect({
    name: getScreenName(),
    clearsStatusBar: getLargestSpacing('Top') >= insets.top,
    clearsHomeIndicator: getLargestSpacing('Bottom') >= insets.bottom,
    barStyle: screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle,
    inputCount: countInputsAboveKeyboard(),
  }).toEqual({
    name,
    clearsStatusBar: true,
    clearsHomeIndicator: true,
    barStyle: isDark ? 'light-content' : 'dark-content',
    inputCount,
  });
});

test.each([
  ['VerifyEmail', ['verifyEmail.change'], 1],
  ['ProfileDetail', ['interests.send'], 1],
  ['ProfileDetail', ['common.more', 'report.action'], 1],
  ['WaliManagement', ['wali.invite'], 2],
])('the sheet of %s opened by %j avoids the keyboard', async (name, labelKeys, inputCount) => {
  await launchAtScreen(name);
  for (const key of labelKeys) await pressControl(translateKey(key));
  expect(countInputsAboveKeyboard()).toBe(inputCount);
});
