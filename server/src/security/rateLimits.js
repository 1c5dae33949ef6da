import rateLimit from '@fastify/rate-limit';
import { addMilliseconds, DAY_MS, HOUR_MS, LIMITS, MINUTE_MS, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';

/** Sliding windows, kept in PostgreSQL so that they hold across server processes. */
export const RATE_LIMITS = {
  signInByIp: { maxHits: 100, windowMs: 15 * MINUTE_MS },
  signInByEmailAndIp: { maxHits: 10, windowMs: 15 * MINUTE_MS },
  signInByEmail: { maxHits: 100, windowMs: HOUR_MS },
  passwordCheck: { maxHits: 10, windowMs: 15 * MINUTE_MS },
  emailByIp: { maxHits: 100, windowMs: HOUR_MS },
  emailByRecipientAndIp: { maxHits: 6, windowMs: HOUR_MS },
  emailByRecipient: { maxHits: 30, windowMs: HOUR_MS },
  codeByEmail: { maxHits: 30, windowMs: DAY_MS },
  invitation: { maxHits: 10, windowMs: DAY_MS },
  unblur: { maxHits: 10, windowMs: HOUR_MS },
  profileCreation: { maxHits: 8, windowMs: DAY_MS },
  upload: { maxHits: 200, windowMs: HOUR_MS },
  report: { maxHits: 20, windowMs: DAY_MS },
  publicReport: { maxHits: 5, windowMs: HOUR_MS },
  receipt: { maxHits: 60, windowMs: HOUR_MS },
  export: { maxHits: 3, windowMs: DAY_MS },
  position: { maxHits: LIMITS.positionChangesPerDay, windowMs: DAY_MS, code: 'position_limit' },
  selfie: { maxHits: LIMITS.verificationsPerDay, windowMs: DAY_MS, code: 'verification_limit' },
};

const hashSubject = (keyring, name, subject) => keyring.hash(`rate:${name}`, subject);

const selectRecentHits = (now, windowMs) => sql`array(
  select hit_time from unnest(rate_limits.hit_times) hit_time
  where hit_time > ${addMilliseconds(now, -windowMs)} order by hit_time)`;

/** Throws a Refusal with the time of the next allowed hit if `subject` has none left. */
export async function assertBelowRateLimit(
  { db, clock, keyring },
  name,
  subject,
  now = clock.now(),
) {
  const { maxHits, windowMs, code = 'rate_limited' } = RATE_LIMITS[name];
  const row = await db.queryRow(sql`
    select ${selectRecentHits(now, windowMs)} as hit_times from rate_limits
    where key_hash = ${hashSubject(keyring, name, subject)}`);
  if (row && row.hitTimes.length >= maxHits) {
    throw new Refusal(code, { retryAt: addMilliseconds(row.hitTimes[0], windowMs) });
  }
}

/** Records one hit for `subject`, or throws as `assertBelowRateLimit` does. */
export async function consumeRateLimit(services, name, subject) {
  const { maxHits, windowMs } = RATE_LIMITS[name];
  const now = services.clock.now();
  const keyHash = hashSubject(services.keyring, name, subject);
  const recentHits = selectRecentHits(now, windowMs);

  const rowCount = await services.db.execute(sql`
    insert into rate_limits values (${keyHash}, ${[now]}, ${addMilliseconds(now, windowMs)})
    on conflict (key_hash) do update
    set hit_times = ${recentHits} || excluded.hit_times, expires_at = excluded.expires_at
    where cardinality(${recentHits}) < ${maxHits}`);
  if (rowCount === 0) await assertBelowRateLimit(services, name, subject, now);
}

/** One IPv6 client controls a whole /64, so limits count the network and not the address. */
export const getNetwork = ip => rateLimit.normalizeIP(ip);

// The narrow limit is consumed first, so that one IP address cannot exhaust an email's allowance.

export async function limitSignIn(services, email, ip) {
  const network = getNetwork(ip);
  await consumeRateLimit(services, 'signInByEmailAndIp', `${email} ${network}`);
  await consumeRateLimit(services, 'signInByIp', network);
  await consumeRateLimit(services, 'signInByEmail', email);
}

export async function limitEmailRequest(services, email, ip) {
  const network = getNetwork(ip);
  await consumeRateLimit(services, 'emailByRecipientAndIp', `${email} ${network}`);
  await consumeRateLimit(services, 'emailByIp', network);
  await consumeRateLimit(services, 'emailByRecipient', email);
}
