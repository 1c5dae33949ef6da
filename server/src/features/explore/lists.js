import { EXPLORE_LISTS, HOUR_MS } from '@rifqa/rules';
import sql, { join } from 'sql-template-tag';
import { buildListedCondition } from '../../access/profiles.js';
import { queryPage } from '../../database/pagination.js';
import { CARD_COLUMNS, presentCard } from '../profiles/publicProfiles.js';

/** Each source selects the `member_id` and `listed_at` of one list of a profile. */
const LIST_SOURCES = {
  likes: profileId => sql`
    select from_profile_id as member_id, created_at as listed_at from likes
    where to_profile_id = ${profileId}`,
  visits: profileId => sql`
    select from_profile_id as member_id, visited_at as listed_at from visits
    where to_profile_id = ${profileId}`,
  interests: (profileId, now) => sql`
    select from_profile_id as member_id, created_at as listed_at from interests
    where to_profile_id = ${profileId} and state = 'pending' and expires_at > ${now}`,
  liked: profileId => sql`
    select to_profile_id as member_id, created_at as listed_at from likes
    where from_profile_id = ${profileId}`,
};

export const LIST_NAMES = Object.keys(LIST_SOURCES);

const buildEntrySource = ({ clock }, viewer, listName) => sql`
  (${LIST_SOURCES[listName](viewer.id, clock.now())}) entry
  join profiles member on member.id = entry.member_id
  where ${buildListedCondition(viewer)}`;

const buildIsNew = (viewer, listName) => sql`
  listed_at > coalesce((select (explore_seen_at ->> ${listName})::timestamptz
    from profile_activity where profile_id = ${viewer.id}), '-infinity')`;

export async function countEntries(services, viewer) {
  const countQueries = EXPLORE_LISTS.map(
    listName => sql`
      select ${listName}::text as list_name, count(*) as total_count,
        count(*) filter (where ${buildIsNew(viewer, listName)}) as new_count
      from ${buildEntrySource(services, viewer, listName)}`,
  );
  const rows = await services.db.queryRows(join(countQueries, ' union all '));
  return Object.fromEntries(rows.map(({ listName, ...counts }) => [listName, counts]));
}

/** A teaser identifies nobody: no name, id or media key, and a time rounded to the hour. */
const presentTeaser = row => ({
  occurredAt: new Date(Math.floor(row.listedAt / HOUR_MS) * HOUR_MS),
  isNew: row.isNew,
  teaserUri: row.teaserUri,
});

export function listEntries(services, viewer, { listName, cursor }) {
  const isOwnList = !EXPLORE_LISTS.includes(listName);
  const presentEntry = row => ({
    occurredAt: row.listedAt,
    isNew: row.isNew && !isOwnList,
    member: presentCard(services, row, viewer),
  });
  const isUnlocked = isOwnList || viewer.isPremium;
  const columns = isUnlocked
    ? CARD_COLUMNS
    : sql`(select preview_uri from media where key = member.photo_keys[1]) as teaser_uri`;

  return queryPage(services, {
    listId: `explore ${listName} ${viewer.id}`,
    cursor,
    query: sql`
      select listed_at, member_id as list_key, ${buildIsNew(viewer, listName)} as is_new, ${columns}
      from ${buildEntrySource(services, viewer, listName)}`,
    presentRow: isUnlocked ? presentEntry : presentTeaser,
  });
}

export async function markListSeen({ db, clock }, viewer, listName) {
  await db.execute(sql`
    update profile_activity set explore_seen_at = explore_seen_at || ${{ [listName]: clock.now() }}
    where profile_id = ${viewer.id}`);
}
