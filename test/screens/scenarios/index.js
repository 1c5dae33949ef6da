import { captureProfileScreens, captureStateScreens } from './account.js';
import { captureDiscoverScreens, captureInterestScreens } from './browsing.js';
import { captureChatScreens } from './chats.js';
import { captureSignUpScreens, captureWizardScreens } from './onboarding.js';

/** Together these visit every screen, for the screenshots and for the accessibility test. */
export const SCENARIOS = {
  joining: captureSignUpScreens,
  wizard: captureWizardScreens,
  discover: captureDiscoverScreens,
  interests: captureInterestScreens,
  chats: captureChatScreens,
  profile: captureProfileScreens,
  states: captureStateScreens,
};
