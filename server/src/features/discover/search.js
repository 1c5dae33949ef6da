import { calculateDistanceKm, EARTH_RADIUS_KM, LIMITS } from '@rifqa/rules';
import sql, { join } from 'sql-template-tag';
import { buildListedCondition } from '../../access/profiles.js';
import { CARD_COLUMNS } from '../profiles/publicProfiles.js';
import { buildRelationColumns } from '../profiles/relations.js';
import { buildFilterConditions, buildTraitCondition, getTraitGroups } from './filterConditions.js';

export const getSortKey = row => [row.chordLength, row.recencyRank];

const buildBoxCondition = (origin, radiusKm) =>
  sql`member.unit_vector <@ cube_enlarge(${origin}, ${radiusKm / EARTH_RADIUS_KM}, 3)`;

/**
 * False, before the scan starts, when nobody has the traits, which would make it read a whole index.
 * Counting is slow for a common combination, so one nearby match settles it first.
 */
const buildAnyMatchCondition = (viewer, origin, hasTraits) => sql`(
  (select true from profiles member
    where member.status = 'active' and member.gender <> ${viewer.gender} and ${hasTraits}
      and ${buildBoxCondition(origin, LIMITS.distanceMaxKm)}
    order by member.unit_vector <-> ${origin} limit (select 1)) is true
  or (select count(*) > 0 from profiles member where member.status = 'active' and ${hasTraits}))`;

/** Selects the nearest `rowCount` matches in the bounding box of `radiusKm` that follow `afterKey`. */
export function selectNearestMembers(viewer, { filters, radiusKm, afterKey, rowCount }, now) {
  const origin = sql`to_unit_vector(${viewer.lat}, ${viewer.lng})`;
  const chordLength = sql`member.unit_vector <-> ${origin}`;

  const conditions = [buildListedCondition(viewer), ...buildFilterConditions(filters, now)];
  if (Number.isFinite(radiusKm)) {
    conditions.push(buildBoxCondition(origin, radiusKm));
  } else if (!afterKey && getTraitGroups(filters).length > 1) {
    conditions.push(buildAnyMatchCondition(viewer, origin, buildTraitCondition(filters)));
  }
  if (afterKey) conditions.push(sql`(${chordLength}, member.recency_rank) > (${join(afterKey)})`);

  // GiST can order only by distances, so the rank is written as its distance from 0.
  // The planner underestimates the rows in a bounding box. Hiding the limit in a subquery keeps it
  // from concluding that fetching and sorting all of them is as cheap as the ordered scan.
  return sql`
    select ${chordLength} as chord_length, member.recency_rank, ${CARD_COLUMNS},
      ${buildRelationColumns(viewer, now)}
    from profiles member
    where ${join(conditions, ' and ')}
    order by chord_length, member.recency_rank <-> 0
    limit (select ${rowCount}::integer)`;
}

export async function findNearestMembers({ db, clock }, viewer, search) {
  const rows = await db.queryRows(selectNearestMembers(viewer, search, clock.now()));
  // As a condition of the query, this would read every row in the bounding box's corners.
  return rows.filter(row => calculateDistanceKm(viewer, row) < search.radiusKm);
}
