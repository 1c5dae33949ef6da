import { profileDetailsSchema } from '@rifqa/rules';
import sql from 'sql-template-tag';

// Everything here is an allow-list. Other members appear only as profile ids, and what they did or
// wrote is left out: their messages, likes, visits, blocks and reports.

const ACCOUNT_FIELDS = [
  'id',
  'email',
  'role',
  'language',
  'units',
  'emailNotices',
  'consentVersion',
  'consentedAt',
  'premiumUntil',
  'suspensionReason',
  'createdAt',
];

const PROFILE_FIELDS = [
  'id',
  'createdFor',
  ...Object.keys(profileDetailsSchema.fields),
  'lat',
  'lng',
  'locationSource',
  'photoKeys',
  'photosBlurred',
  'verification',
  'rejectReason',
  'isConfirmed',
  'isHandedOver',
  'status',
  'filters',
  'lastActiveAt',
  'createdAt',
];

const pickFields = (record, names) => Object.fromEntries(names.map(name => [name, record[name]]));

const buildAccountQueries = accountId => ({
  devices: sql`
    select device_id, device_model, app_version, created_at as signed_in_at from sessions
    where account_id = ${accountId} order by created_at, id`,
  subscriptions: sql`
    select store, product_id, expires_at, is_entitled from subscriptions
    where account_id = ${accountId} order by store, purchase_id`,
  blocks: sql`
    select blocked_profile_id, created_at from blocks
    where blocker_account_id = ${accountId} order by created_at, id`,
  reports: sql`
    select target_profile_id, reason, details, created_at from reports
    where reporter_account_id = ${accountId} order by created_at, id`,
  wards: sql`
    select ward_profile_id, wali_name, state, created_at from wali_links
    where wali_account_id = ${accountId} order by created_at, id`,
});

const buildProfileQueries = profileId => ({
  likes: sql`
    select to_profile_id, created_at from likes
    where from_profile_id = ${profileId} order by to_profile_id`,
  visits: sql`
    select to_profile_id, visited_at from visits
    where from_profile_id = ${profileId} order by to_profile_id`,
  interests: sql`
    select to_profile_id, message, state, created_at from interests
    where from_profile_id = ${profileId} order by created_at, id`,
  chats: sql`
    select id, woman_profile_id, man_profile_id, state, is_revealed, created_at from chats
    where ${profileId} in (woman_profile_id, man_profile_id) order by created_at, id`,
  messages: sql`
    select chat_id, type, text, media_key, duration_sec, sent_at
    from messages join chats on chats.id = chat_id
    where ${profileId} in (woman_profile_id, man_profile_id) and sender_profile_id = ${profileId}
    order by sent_at, chat_id`,
  walis: sql`
    select wali_name, wali_email, state, created_at from wali_links
    where ward_profile_id = ${profileId} order by created_at, id`,
  invitations: sql`
    select kind, email, expires_at from profile_invitations
    where profile_id = ${profileId} order by kind`,
  verifications: sql`
    select pose_code, selfie_key, result, submitted_at, reviewed_at from verification_attempts
    where profile_id = ${profileId} and result is not null order by submitted_at, id`,
});

const toListDocuments = (directory, queries) =>
  Object.entries(queries).map(([name, query]) => ({ path: `${directory}/${name}.json`, query }));

/** Returns the archive's JSON files. Each has a `path`, and a `record` or an ordered `query`. */
export async function listDocuments({ db }, account) {
  const profiles = await db.queryRows(sql`
    select profiles.*, criteria as filters, last_active_at from profiles
    left join filters on filters.profile_id = id
    left join profile_activity on profile_activity.profile_id = id
    where owner_account_id = ${account.id} order by created_at`);
  return [
    { path: 'account/account.json', record: pickFields(account, ACCOUNT_FIELDS) },
    ...toListDocuments('account', buildAccountQueries(account.id)),
    ...profiles.flatMap((profile, index) => [
      { path: `profile-${index + 1}/profile.json`, record: pickFields(profile, PROFILE_FIELDS) },
      ...toListDocuments(`profile-${index + 1}`, buildProfileQueries(profile.id)),
    ]),
  ];
}

const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'audio/mp4': 'm4a', 'audio/webm': 'webm' };

/** Returns the `path` and `key` of each of the account's uploads. */
export async function listMediaFiles({ db }, account) {
  const rows = await db.queryRows(sql`
    select key, purpose, content_type from media where owner_account_id = ${account.id}`);
  return rows.map(({ key, purpose, contentType }) => ({
    key,
    path: `media/${purpose}/${key}.${FILE_EXTENSIONS[contentType]}`,
  }));
}
