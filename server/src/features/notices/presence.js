import sql, { raw } from 'sql-template-tag';

/** Sets one timestamp column of `account_activity` to the current time. */
export const updateActivityTimestamp = ({ db, clock }, accountIds, columnName) =>
  db.execute(sql`
    insert into account_activity (account_id, ${raw(columnName)})
    select id, ${clock.now()} from accounts where id = any(${accountIds}) order by id
    on conflict (account_id) do update set ${raw(columnName)} = excluded.${raw(columnName)}`);

export const recordPresence = (services, accountIds) =>
  updateActivityTimestamp(services, accountIds, 'connected_at');
