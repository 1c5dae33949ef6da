import {
  CHOICES,
  EARTH_RADIUS_KM,
  expandSects,
  getCreatedBy,
  getLatestBirthDate,
  LIMITS,
} from '@rifqa/rules';
import sql, { empty, join } from 'sql-template-tag';
import { buildListedCondition } from '../../access/profiles.js';
import { CARD_COLUMNS } from '../profiles/publicProfiles.js';
import { buildRelationColumns } from '../profiles/relations.js';

const matchAny = (column, codes) => codes.length > 0 && sql`${column} = any(${codes})`;

function buildFilterCondition(filters, now) {
  const createdFor = CHOICES.createdFor.filter(code =>
    filters.createdBy.includes(getCreatedBy(code)),
  );
  const conditions = [
    sql`member.birth_date <= ${getLatestBirthDate(filters.ageMin, now)}`,
    filters.ageMax < LIMITS.filterAgeMax &&
      sql`member.birth_date > ${getLatestBirthDate(filters.ageMax + 1, now)}`,
    matchAny(sql`member.faith_level`, filters.faithLevels),
    matchAny(sql`member.marital_history`, filters.maritalHistory),
    matchAny(sql`member.wants_children`, filters.wantsChildren),
    matchAny(sql`member.ethnicity`, filters.ethnicities),
    matchAny(sql`member.prayer`, filters.prayers),
    matchAny(sql`member.sect`, expandSects(filters.sects)),
    matchAny(sql`member.marriage_timeline`, filters.marriageTimelines),
    matchAny(sql`member.created_for`, createdFor),
    filters.languages.length > 0 && sql`member.languages && ${filters.languages}`,
    filters.verifiedOnly && sql`member.verification = 'verified'`,
    filters.relocateOnly && sql`member.relocate`,
  ];
  return join(conditions.filter(Boolean), ' and ');
}

/** Returns up to `rowCount` matching members that sort after `after`, by distance and then id. */
export function findNearestMembers({ db, clock }, { viewer, filters, radiusKm, after, rowCount }) {
  const now = clock.now();
  return db.queryRows(sql`
    select distance, ${CARD_COLUMNS}, ${buildRelationColumns(viewer, now)}
    from profiles member, lateral (select ${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
      sind((member.lat - ${viewer.lat}) / 2) ^ 2
      + cosd(${viewer.lat}) * cosd(member.lat) * sind((member.lng - ${viewer.lng}) / 2) ^ 2)))
      as distance) haversine
    where ${buildListedCondition(viewer)} and ${buildFilterCondition(filters, now)}
      and distance < ${radiusKm}
      ${after ? sql`and (distance, member.id) > (${after.distance}, ${after.id})` : empty}
    order by distance, member.id
    limit ${rowCount}`);
}
