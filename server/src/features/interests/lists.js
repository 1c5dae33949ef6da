import sql from 'sql-template-tag';
import { buildVisibleCondition } from '../../access/profiles.js';
import { queryPage } from '../../database/pagination.js';
import { CARD_COLUMNS, presentCard } from '../profiles/publicProfiles.js';
import { CHAT_ID_COLUMN } from './states.js';

const COLUMNS_BY_DIRECTION = {
  received: { ownColumn: sql`to_profile_id`, memberColumn: sql`from_profile_id` },
  sent: { ownColumn: sql`from_profile_id`, memberColumn: sql`to_profile_id` },
};

export const INTEREST_DIRECTIONS = Object.keys(COLUMNS_BY_DIRECTION);

export function listInterests(services, viewer, { direction, cursor }) {
  const { ownColumn, memberColumn } = COLUMNS_BY_DIRECTION[direction];
  return queryPage(services, {
    listId: `interests ${direction} ${viewer.id}`,
    cursor,
    query: sql`
      select interests.id as list_key, interests.created_at as listed_at, message, state,
        expires_at, ${CARD_COLUMNS}, ${CHAT_ID_COLUMN}
      from interests join profiles member on member.id = ${memberColumn}
      where ${ownColumn} = ${viewer.id} and ${buildVisibleCondition(viewer)}`,
    presentRow: row => ({
      id: row.listKey,
      message: row.message,
      state:
        row.state === 'pending' && row.expiresAt <= services.clock.now() ? 'expired' : row.state,
      createdAt: row.listedAt,
      expiresAt: row.expiresAt,
      chatId: row.chatId,
      member: presentCard(services, row, viewer),
    }),
  });
}
