import { calculateDistanceKm, isSelfRun, Refusal } from '@rifqa/rules';
import { getProfilePath } from '../session';

// Approximate positions jitter, and the server rate-limits position changes.
const MIN_MOVE_KM = 2;

/** Asks for the permission. Returns null when it is refused. */
export async function readDevicePosition({ permissions, location }) {
  if ((await permissions.requestPermission('location')) !== 'granted') return null;
  return location
    .getApproximatePosition()
    .catch(() => Promise.reject(new Refusal('position_unavailable')));
}

/**
 * Updates the owner's device-located profile, or resets it to its city without the permission. A
 * relative's profile keeps its position when the creator travels.
 */
export async function refreshPositions({ api, platform: { permissions, location } }, profiles) {
  const deviceLocatedProfiles = profiles.filter(
    profile => profile.locationSource === 'device' && isSelfRun(profile),
  );
  if (deviceLocatedProfiles.length === 0) return;
  const isAllowed = (await permissions.checkPermission('location')) === 'granted';
  const position = isAllowed ? await location.getApproximatePosition() : null;
  await Promise.all(
    deviceLocatedProfiles
      .filter(
        profile => !position || calculateDistanceKm(position, profile.position) >= MIN_MOVE_KM,
      )
      .map(profile => api.put(`${getProfilePath(profile.id)}/position`, { position })),
  );
}
