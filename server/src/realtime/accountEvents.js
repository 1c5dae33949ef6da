import { publishEvent, publishEvents } from './eventChannel.js';

/** Tells an account's devices that `GET /auth/me` has changed. */
export const publishAccountUpdate = (services, accountId) =>
  publishEvent(services, accountId, 'account.updated');

/** Removes profiles from the open screens of `accountIds` or, without them, of everyone. */
export const publishProfileRemoval = (services, profileIds, accountIds) =>
  publishEvents(services, [{ accountIds, event: 'profiles.removed', data: { profileIds } }]);
