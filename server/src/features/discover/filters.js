import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_FILTERS, getAppliedFilters, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { lockOwnProfile } from '../../access/profiles.js';
import { withTransaction } from '../../database/database.js';

export async function getFilters({ db }, profileId) {
  const row = await db.queryRow(sql`select criteria from filters where profile_id = ${profileId}`);
  return { ...DEFAULT_FILTERS, ...row?.criteria };
}

const ignoreOrder = value => (Array.isArray(value) ? new Set(value) : value);
const isSameValue = (first, second) => isDeepStrictEqual(ignoreOrder(first), ignoreOrder(second));

/** Without Premium, a paid filter can only keep its saved value or be cleared. */
function assertIsEntitled(filters, savedFilters, isPremium) {
  const appliedFilters = getAppliedFilters(filters, isPremium);
  for (const [field, value] of Object.entries(filters)) {
    if (!isSameValue(value, appliedFilters[field]) && !isSameValue(value, savedFilters[field])) {
      throw new Refusal('premium_required', { field });
    }
  }
}

export const saveFilters = withTransaction(async (services, ownProfile, filters) => {
  const profile = await lockOwnProfile(services, ownProfile);
  assertIsEntitled(filters, await getFilters(services, profile.id), profile.isPremium);
  await services.db.execute(sql`
    insert into filters values (${profile.id}, ${filters})
    on conflict (profile_id) do update set criteria = excluded.criteria`);
  return filters;
});
