import { tourProfile, tourStates } from './account.js';
import { tourDiscover, tourInterests } from './browsing.js';
import { tourChats } from './chatting.js';
import { tourSignUp, tourWizard } from './joining.js';

/** Together these visit every screen, for the screenshots and for the accessibility test. */
export const TOURS = {
  joining: tourSignUp,
  wizard: tourWizard,
  discover: tourDiscover,
  interests: tourInterests,
  chats: tourChats,
  profile: tourProfile,
  states: tourStates,
};
