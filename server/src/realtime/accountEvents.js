import { publishEvent, publishEvents } from './eventChannel.js';

/** Tells an account's devices that `GET /auth/me` has changed. */
export const publishAccountUpdate = (services, accountId) =>
  publishEvent(services, accountId, 'account.updated');

/** Tells everyone who has the profile on a screen to fetch it again. */
export const publishProfileChange = (services, profileId) =>
  publishEvents(services, [{ event: 'profile.changed', data: { profileId } }]);

/** Removes profiles from the open screens of `accountIds` or, without them, of everyone. */
export const publishProfileRemoval = (services, profileIds, accountIds) =>
  publishEvents(services, [{ accountIds, event: 'profiles.removed', data: { profileIds } }]);
