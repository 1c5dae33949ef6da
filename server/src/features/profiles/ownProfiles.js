import sql from 'sql-template-tag';
import { buildContactCondition, VIEWER_COLUMNS } from '../../access/profiles.js';
import { pickDetails, presentCard, presentPhoto } from './publicProfiles.js';

function presentOwnProfile(services, profile, account) {
  const member = { ...profile, photosBlurred: false };
  const viewer = { ownerAccountId: account.id };
  return {
    ...presentCard(services, member, viewer),
    ...pickDetails(profile),
    photos: profile.photoKeys.map(key => ({
      key,
      ...presentPhoto(services, { key, member, viewer }),
    })),
    createdFor: profile.createdFor,
    birthDate: profile.birthDate,
    city: profile.city,
    position: { lat: profile.lat, lng: profile.lng },
    locationSource: profile.locationSource,
    photosBlurred: profile.photosBlurred,
    verification: profile.verification,
    rejectReason: profile.rejectReason,
    status: profile.status,
    isPaused: profile.isPaused,
    isTakenDown: profile.isTakenDown,
    isConfirmed: profile.isConfirmed,
    isPremium: account.isPremium,
    waliNames: profile.waliNames,
    pendingInterestCount: profile.pendingInterestCount,
  };
}

export async function listOwnProfiles(services, account) {
  const profiles = await services.db.queryRows(sql`
    select viewer.*,
      array(select wali_name from wali_links
        where ward_profile_id = viewer.id and state = 'active' order by created_at) as wali_names,
      (select count(*) from interests join profiles member on member.id = from_profile_id
        where to_profile_id = viewer.id and state = 'pending'
          and expires_at > ${services.clock.now()}
          and ${buildContactCondition(VIEWER_COLUMNS)}) as pending_interest_count
    from profiles viewer
    where viewer.owner_account_id = ${account.id}
    order by viewer.created_at, viewer.id`);
  return profiles.map(profile => presentOwnProfile(services, profile, account));
}
