import { withTransaction } from '../../database/database.js';
import { updateProfile } from '../profiles/records.js';
import { unpublishProfile } from '../profiles/unpublishProfile.js';
import { cancelInvitation, lockInvitation, notifyCreator } from './invitations.js';

export const confirmProfile = withTransaction(async (services, token) => {
  const invitation = await lockInvitation(services, 'consent', token);
  await cancelInvitation(services, invitation.profileId, 'consent');
  await updateProfile(services, invitation.profileId, { isConfirmed: true });
  return invitation;
});

/** No route clears `isTakenDown`: the creator can only delete the profile. */
export const takeDownProfile = withTransaction(async (services, token) => {
  const invitation = await lockInvitation(services, 'consent', token);
  await updateProfile(services, invitation.profileId, { isTakenDown: true, isConfirmed: false });
  await unpublishProfile(services, invitation.profileId);
  await notifyCreator(services, invitation, 'profileTakenDown');
  return invitation;
});
