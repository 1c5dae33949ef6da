import sql, { raw } from 'sql-template-tag';

/** Advances one column of `account_activity` to each account's timestamp, by default now. */
export const updateActivityTimestamp = ({ db, clock }, accountIds, columnName, timestamps = []) =>
  db.execute(sql`
    insert into account_activity (account_id, ${raw(columnName)})
    select id, coalesce(occurred_at, ${clock.now()})
    from unnest(${accountIds}::uuid[], ${timestamps}::timestamptz[]) activity (id, occurred_at)
    join accounts using (id) order by id
    on conflict (account_id) do update
      set ${raw(columnName)} = greatest(account_activity.${raw(columnName)}, excluded.${raw(columnName)})`);

export const recordPresence = (services, accountIds, timestamps) =>
  updateActivityTimestamp(services, accountIds, 'connected_at', timestamps);
