import { getAppliedFilters, getSearchRadiusKm, LIMITS } from '@rifqa/rules';
import { decodeCursor, encodeCursor } from '../../database/pagination.js';
import { presentCard } from '../profiles/publicProfiles.js';
import { pickRelation } from '../profiles/relations.js';
import { getFilters } from './filters.js';
import { findNearestMembers, getSortKey } from './search.js';

/** Returns one page of the viewer's Discover list, nearest first. */
export async function listCandidates(services, viewer, cursor) {
  const savedFilters = await getFilters(services, viewer.id);
  const { maxKm, ...filters } = getAppliedFilters(savedFilters, viewer.isPremium);
  const radiusKm = maxKm === null ? Infinity : getSearchRadiusKm(maxKm, viewer.units);
  // A cursor is valid only for the search that made it: in another it would repeat or skip cards.
  const listId = JSON.stringify(['discover', viewer.id, viewer.lat, viewer.lng, radiusKm, filters]);

  const rows = await findNearestMembers(services, viewer, {
    filters,
    radiusKm,
    afterKey: cursor ? decodeCursor(services, listId, cursor) : null,
    rowCount: LIMITS.pageSize + 1,
  });
  const pageRows = rows.slice(0, LIMITS.pageSize);
  const hasNextPage = rows.length > pageRows.length;
  return {
    items: pageRows.map(row => ({ ...presentCard(services, row, viewer), ...pickRelation(row) })),
    nextCursor: hasNextPage ? encodeCursor(services, listId, getSortKey(pageRows.at(-1))) : null,
  };
}
