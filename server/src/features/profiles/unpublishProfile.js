import sql from 'sql-template-tag';
import { buildParticipantCondition } from '../../access/chats.js';
import { publishProfileRemoval } from '../../realtime/accountEvents.js';
import { publishProfileChats } from '../chats/events.js';
import { endChats } from '../chats/lifecycle.js';
import { cancelInvitation, INVITATION_KINDS } from '../family/invitations.js';
import { cancelInterests } from '../interests/states.js';
import { resetVerification } from '../verification/attempts.js';
import { endWaliLinks } from '../wali/links.js';
import { updateProfile } from './records.js';

/** Ends everything in progress for a profile that is being deleted or taken down. */
export async function unpublishProfile(services, profileId) {
  await cancelInterests(services, sql`${profileId} in (from_profile_id, to_profile_id)`);
  await endChats(services, buildParticipantCondition([profileId]));
  await endWaliLinks(services, sql`ward_profile_id = ${profileId}`, 'revoked');
  await resetVerification(services, profileId);
  for (const kind of INVITATION_KINDS) await cancelInvitation(services, profileId, kind);
  await publishProfileChats(services, [profileId]);
  await publishProfileRemoval(services, [profileId]);
}

/** No route clears `isTakenDown`: the creator can only delete the profile. */
export async function markTakenDown(services, profileId) {
  await updateProfile(services, profileId, { isTakenDown: true, isConfirmed: false });
  await unpublishProfile(services, profileId);
}
