import { CHOICES, expandSects, getCreatedBy, getLatestBirthDate, LIMITS } from '@rifqa/rules';
import sql from 'sql-template-tag';

const addPrefix = (prefix, codes) => codes.map(code => `${prefix}:${code}`);

/** Returns a group of `profiles.traits` lexemes for each filter in use. A match has one of each. */
export function getTraitGroups(filters) {
  const createdFor = CHOICES.createdFor.filter(code =>
    filters.createdBy.includes(getCreatedBy(code)),
  );
  return [
    filters.languages,
    addPrefix('ethnicity', filters.ethnicities),
    addPrefix('faith', filters.faithLevels),
    addPrefix('prayer', filters.prayers),
    addPrefix('sect', expandSects(filters.sects)),
    addPrefix('marital', filters.maritalHistory),
    addPrefix('children', filters.wantsChildren),
    addPrefix('timeline', filters.marriageTimelines),
    addPrefix('for', createdFor),
    filters.relocateOnly ? ['relocate'] : [],
    filters.verifiedOnly ? ['verified'] : [],
  ].filter(traits => traits.length > 0);
}

const formatTraitGroup = traits => `(${traits.map(trait => `'${trait}'`).join(' | ')})`;

export const buildTraitCondition = filters =>
  sql`member.traits @@ ${getTraitGroups(filters).map(formatTraitGroup).join(' & ')}::tsquery`;

/** Returns the conditions on the `member` row for every filter in use but the distance. */
export function buildFilterConditions(filters, now) {
  const conditions = [];
  if (filters.ageMin > LIMITS.ageMin) {
    conditions.push(sql`member.birth_date <= ${getLatestBirthDate(filters.ageMin, now)}`);
  }
  if (filters.ageMax < LIMITS.filterAgeMax) {
    conditions.push(sql`member.birth_date > ${getLatestBirthDate(filters.ageMax + 1, now)}`);
  }
  if (getTraitGroups(filters).length > 0) conditions.push(buildTraitCondition(filters));
  return conditions;
}
