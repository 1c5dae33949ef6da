import sql from 'sql-template-tag';

/** Inside a transaction, the job exists only if the transaction commits. */
export const enqueueJob = ({ db }, taskName, payload) =>
  db.execute(sql`select graphile_worker.add_job(${taskName}, ${JSON.stringify(payload)}::json)`);
