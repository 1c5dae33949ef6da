import { calculateDistanceKm, Refusal } from '@rifqa/rules';
import { getProfilePath } from '../session';

// An approximate fix wanders, and a profile's position can change only a few times a day.
const MIN_MOVE_KM = 2;

/** Asks for the permission. Returns null when it is refused. */
export async function readDevicePosition({ permissions, location }) {
  if ((await permissions.requestPermission('location')) !== 'granted') return null;
  return location
    .getApproximatePosition()
    .catch(() => Promise.reject(new Refusal('position_unavailable')));
}

/** Moves the profiles that follow the phone, or returns them to their city without the permission. */
export async function refreshPositions({ api, platform: { permissions, location } }, profiles) {
  const followers = profiles.filter(profile => profile.locationSource === 'device');
  if (followers.length === 0) return;
  const isAllowed = (await permissions.checkPermission('location')) === 'granted';
  const position = isAllowed ? await location.getApproximatePosition() : null;
  await Promise.all(
    followers
      .filter(
        profile => !position || calculateDistanceKm(position, profile.position) >= MIN_MOVE_KM,
      )
      .map(profile => api.put(`${getProfilePath(profile.id)}/position`, { position })),
  );
}
