import { addMilliseconds, HOUR_MS } from '@rifqa/rules';
import sql from 'sql-template-tag';

export async function recordActivity({ db, clock }, profileId) {
  await db.execute(sql`
    update profile_activity set last_active_at = ${clock.now()}
    where profile_id = ${profileId} and last_active_at <= ${addMilliseconds(clock.now(), -HOUR_MS)}`);
}
