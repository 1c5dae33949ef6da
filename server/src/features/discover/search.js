import { calculateDistanceKm, EARTH_RADIUS_KM } from '@rifqa/rules';
import sql, { join } from 'sql-template-tag';
import { buildListedCondition } from '../../access/profiles.js';
import { CARD_COLUMNS } from '../profiles/publicProfiles.js';
import { buildRelationColumns } from '../profiles/relations.js';
import { buildFilterConditions } from './filterConditions.js';

export const getSortKey = row => [row.chordLength, row.recencyRank];

/** Selects the nearest `rowCount` matches in the bounding box of `radiusKm` that follow `afterKey`. */
export function selectNearestMembers(viewer, { filters, radiusKm, afterKey, rowCount }, now) {
  const origin = sql`to_unit_vector(${viewer.lat}, ${viewer.lng})`;
  const chordLength = sql`member.unit_vector <-> ${origin}`;

  const conditions = [buildListedCondition(viewer), ...buildFilterConditions(filters, now)];
  if (Number.isFinite(radiusKm)) {
    const boundingBox = sql`cube_enlarge(${origin}, ${radiusKm / EARTH_RADIUS_KM}, 3)`;
    conditions.push(sql`member.unit_vector <@ ${boundingBox}`);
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
