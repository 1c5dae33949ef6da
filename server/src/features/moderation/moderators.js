import { addMilliseconds, HOUR_MS, parseInput, Refusal, signUpSchema } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { withTransaction } from '../../database/database.js';
import { hashPassword, verifyPassword } from '../../security/passwords.js';
import { limitSignIn } from '../../security/rateLimits.js';
import { generateToken, hashToken } from '../../security/tokens.js';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;
const credentialsSchema = signUpSchema.pick(['email', 'password']);

const deleteSessions = ({ db }, moderatorId) =>
  db.execute(sql`delete from moderator_sessions where moderator_id = ${moderatorId}`);

/** For an address that is already a moderator's, replaces the password and ends the sessions. */
export const createModerator = withTransaction(async (services, credentials) => {
  const { email, password } = parseInput(credentialsSchema, credentials);
  const moderator = await services.db.queryRow(sql`
    insert into moderators (email, password_hash, created_at)
    values (${email}, ${await hashPassword(password)}, ${services.clock.now()})
    on conflict (email) do update set password_hash = excluded.password_hash
    returning id, email`);
  await deleteSessions(services, moderator.id);
  return moderator;
});

export const removeModerator = withTransaction(async (services, email) => {
  const moderator = await services.db.queryRow(sql`
    update moderators set password_hash = null
    where email = ${email} and password_hash is not null returning id`);
  if (!moderator) throw new Refusal('not_found');
  await deleteSessions(services, moderator.id);
});

/** Returns the token of a new session. */
export async function signInModerator(services, { email, password }, ip) {
  const { db, clock } = services;
  // The prefix keeps this allowance apart from that of a member with the same address.
  await limitSignIn(services, `console ${email}`, ip);
  const moderator = await db.queryRow(sql`select * from moderators where email = ${email}`);
  if (!(await verifyPassword(moderator?.passwordHash, password))) {
    throw new Refusal('credentials_incorrect');
  }

  const token = generateToken();
  await db.execute(sql`delete from moderator_sessions where expires_at <= ${clock.now()}`);
  await db.execute(sql`
    insert into moderator_sessions
    values (${hashToken(token)}, ${moderator.id}, ${addMilliseconds(clock.now(), SESSION_LIFETIME_MS)})`);
  return token;
}

export const signOutModerator = ({ db }, token) =>
  db.execute(sql`delete from moderator_sessions where token_hash = ${hashToken(token)}`);

export const findSignedInModerator = ({ db, clock }, token) =>
  db.queryRow(sql`
    select id, email from moderator_sessions join moderators on moderators.id = moderator_id
    where token_hash = ${hashToken(token)} and expires_at > ${clock.now()}
      and password_hash is not null`);
