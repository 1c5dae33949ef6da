import { lockOwnProfile } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';
import { consumeRateLimit } from '../../security/rateLimits.js';
import { updateProfile } from './records.js';

export const resolvePosition = (devicePosition, city) => ({
  lat: (devicePosition ?? city).lat,
  lng: (devicePosition ?? city).lng,
  locationSource: devicePosition ? 'device' : 'city',
});

export const isSamePosition = (first, second) =>
  first.lat === second.lat && first.lng === second.lng;

/** The limit on changes stops trilateration. Returning to the city's position is always allowed. */
export const setPosition = withTransaction(async (services, ownProfile, devicePosition) => {
  const profile = await lockOwnProfile(services, ownProfile);
  if (devicePosition && !isSamePosition(devicePosition, profile)) {
    await consumeRateLimit(services, 'position', profile.id);
  }
  await updateProfile(services, profile.id, resolvePosition(devicePosition, profile.city));
});
