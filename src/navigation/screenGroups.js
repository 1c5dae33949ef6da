import { PasswordRecovery } from '../features/auth/screens/PasswordRecovery';
import { SignIn } from '../features/auth/screens/SignIn';
import { SignUp } from '../features/auth/screens/SignUp';
import { VerifyEmail } from '../features/auth/screens/VerifyEmail';
import { Welcome } from '../features/auth/screens/Welcome';
import { Chat } from '../features/chats/screens/Chat';
import { ProfileDetail } from '../features/discover/screens/ProfileDetail';
import { LikedProfiles } from '../features/explore/screens/LikedProfiles';
import { AwaitingHandover } from '../features/family/screens/AwaitingHandover';
import { Consent } from '../features/family/screens/Consent';
import { Handover } from '../features/family/screens/Handover';
import { InterestAccepted } from '../features/interests/screens/InterestAccepted';
import { Premium } from '../features/premium/screens/Premium';
import { EditProfile } from '../features/profile/screens/EditProfile';
import { ProfilePreview } from '../features/profile/screens/ProfilePreview';
import { BlockedPeople } from '../features/safety/screens/BlockedPeople';
import { SafetyAdvice } from '../features/safety/screens/SafetyAdvice';
import { ChangePassword } from '../features/settings/screens/ChangePassword';
import { Credits } from '../features/settings/screens/Credits';
import { DeleteAccount } from '../features/settings/screens/DeleteAccount';
import { Settings } from '../features/settings/screens/Settings';
import { Suspended } from '../features/settings/screens/Suspended';
import { Verification } from '../features/verification/screens/Verification';
import { SuitorProfile } from '../features/wali/screens/SuitorProfile';
import { WaliChat } from '../features/wali/screens/WaliChat';
import { WaliHome } from '../features/wali/screens/WaliHome';
import { WaliManagement } from '../features/wali/screens/WaliManagement';
import { Wizard } from '../features/wizard/screens/Wizard';
import { Tabs } from './Tabs';

const ACCOUNT_SCREENS = {
  WaliHome,
  Settings,
  ChangePassword,
  DeleteAccount,
  SafetyAdvice,
  Credits,
};

/** The screens of each stage of an account. The first one is its root. */
const SCREENS_BY_STAGE = {
  signedOut: { Welcome, SignUp, SignIn, PasswordRecovery },
  unverified: { VerifyEmail },
  suspended: { Suspended, DeleteAccount },
  wali: ACCOUNT_SCREENS,
  awaitingHandover: { AwaitingHandover, ...ACCOUNT_SCREENS },
  onboarding: { Wizard, ...ACCOUNT_SCREENS },
  member: {
    Tabs,
    ProfileDetail,
    InterestAccepted,
    Chat,
    LikedProfiles,
    Premium,
    EditProfile,
    ProfilePreview,
    Verification,
    WaliManagement,
    Consent,
    Handover,
    BlockedPeople,
    Wizard,
    ...ACCOUNT_SCREENS,
  },
};

function getStage(account) {
  if (!account) return 'signedOut';
  if (!account.emailVerified) return 'unverified';
  if (account.suspensionReason) return 'suspended';
  if (account.role === 'wali') return 'wali';
  if (account.profiles.length > 0) return 'member';
  return account.awaitedHandovers.length > 0 ? 'awaitingHandover' : 'onboarding';
}

export const WARD_SCREENS = { WaliChat, SuitorProfile };

/** `key` changes, and navigation starts afresh, when the stage or the set of live profiles does. */
export function getScreens(account) {
  const stage = getStage(account);
  const profileIds = account?.profiles.filter(profile => !profile.isTakenDown).map(({ id }) => id);
  return { key: `${stage} ${profileIds}`, screens: SCREENS_BY_STAGE[stage] };
}
