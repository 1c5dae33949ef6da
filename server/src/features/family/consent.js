import { withTransaction } from '../../database/database.js';
import { updateProfile } from '../profiles/records.js';
import { markTakenDown } from '../profiles/unpublishProfile.js';
import { cancelInvitation, lockInvitation, notifyCreator } from './invitations.js';

export const confirmProfile = withTransaction(async (services, token) => {
  const invitation = await lockInvitation(services, 'consent', token);
  await cancelInvitation(services, invitation.profileId, 'consent');
  await updateProfile(services, invitation.profileId, { isConfirmed: true });
  return invitation;
});

export const takeDownProfile = withTransaction(async (services, token) => {
  const invitation = await lockInvitation(services, 'consent', token);
  await markTakenDown(services, invitation.profileId);
  await notifyCreator(services, invitation, 'profileTakenDown');
  return invitation;
});
