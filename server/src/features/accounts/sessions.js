import { addDays } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { buildValues } from '../../database/statements.js';
import { publishEvent } from '../../realtime/eventChannel.js';
import { generateToken, hashToken } from '../../security/tokens.js';

const SESSION_LIFETIME_DAYS = 90;

/** An event between server processes. It closes sockets and never reaches a client. */
export const SESSIONS_REVOKED = 'sessions.revoked';

export async function createSession({ db, clock }, accountId, device = {}) {
  const token = generateToken();
  const record = {
    tokenHash: hashToken(token),
    accountId,
    deviceId: device.id,
    deviceModel: device.model,
    appVersion: device.appVersion,
    createdAt: clock.now(),
    expiresAt: addDays(clock.now(), SESSION_LIFETIME_DAYS),
  };
  await db.execute(sql`insert into sessions ${buildValues(record)}`);
  return token;
}

/** Restarts the session's lifetime, at most once a day. */
export const extendSession = ({ db, clock }, sessionId) =>
  db.execute(sql`
    update sessions set expires_at = ${addDays(clock.now(), SESSION_LIFETIME_DAYS)}
    where id = ${sessionId} and expires_at < ${addDays(clock.now(), SESSION_LIFETIME_DAYS - 1)}`);

/** Ends the account's sessions that match `condition`, and closes their sockets. */
export async function revokeSessions(services, accountId, condition = sql`true`) {
  const sessions = await services.db.queryRows(sql`
    delete from sessions where account_id = ${accountId} and ${condition} returning id`);
  const sessionIds = sessions.map(session => session.id);
  await publishEvent(services, accountId, SESSIONS_REVOKED, { sessionIds });
}

export async function findValidSessionIds({ db, clock }, sessionIds) {
  const sessions = await db.queryRows(sql`
    select id from sessions where id = any(${sessionIds}) and expires_at > ${clock.now()}`);
  return new Set(sessions.map(session => session.id));
}
