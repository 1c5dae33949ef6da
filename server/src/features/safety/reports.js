import { LIMITS, Refusal } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { getPartnerId, requireReadableChat } from '../../access/chats.js';
import { getResponsibleAccountId } from '../../access/profiles.js';
import { runInTransaction } from '../../database/database.js';
import { buildValues } from '../../database/statements.js';
import { consumeRateLimit, getNetwork } from '../../security/rateLimits.js';
import { copyAsEvidence } from '../media/uploads.js';

async function copyLastMessages(services, chatId, targetId) {
  const messages = await services.db.queryRows(sql`
    select sender_profile_id = ${targetId} as is_from_target, type, text, media_key, duration_sec, sent_at
    from messages where chat_id = ${chatId} and type <> 'notice'
    order by sent_at desc limit ${LIMITS.evidenceMessages}`);
  for (const message of messages) {
    message.mediaKey &&= await copyAsEvidence(services, message.mediaKey);
  }
  return messages.reverse();
}

async function collectEvidence(services, { reader, target, chatId }) {
  const interest = await services.db.queryRow(sql`
    select message from interests
    where from_profile_id = ${target.id} and to_profile_id = ${reader.profileId}
    order by created_at desc limit 1`);
  return {
    firstName: target.firstName,
    bio: target.bio,
    interestMessage: interest?.message,
    isFromWali: reader.isWali,
    messages: chatId ? await copyLastMessages(services, chatId, target.id) : [],
  };
}

/** Returns the partner even if the chat has ended or the profile is deleted, for a report. */
export async function requireChatPartner(services, reader, chatId) {
  const chat = await requireReadableChat(services, reader, chatId);
  return services.db.queryRow(sql`select * from profiles where id = ${getPartnerId(chat, reader)}`);
}

export async function reportMember(services, { reader, target, chatId, reason, details }) {
  if (chatId && (await requireChatPartner(services, reader, chatId)).id !== target.id) {
    throw new Refusal('chat_unavailable');
  }
  await consumeRateLimit(services, 'report', reader.accountId);
  const evidence = await collectEvidence(services, { reader, target, chatId });
  const record = {
    reporterAccountId: reader.accountId,
    reporterProfileId: reader.profileId,
    targetProfileId: target.id,
    // Null if that account is deleted meanwhile, which must not lose the report.
    targetAccountId: sql`(
      select id from accounts where id = ${getResponsibleAccountId(target)} for key share)`,
    reason,
    details,
    evidence,
    createdAt: services.clock.now(),
  };
  await runInTransaction(services, async ({ db }) => {
    const { id } = await db.queryRow(sql`insert into reports ${buildValues(record)} returning id`);
    const mediaKeys = evidence.messages.map(message => message.mediaKey);
    await db.execute(sql`update media set report_id = ${id} where key = any(${mediaKeys})`);
  });
}

/** A report, by someone without an account, of a profile made without their consent. */
export async function submitPublicReport(services, { email, firstName, city, details }, ip) {
  await consumeRateLimit(services, 'publicReport', getNetwork(ip));
  const record = {
    contactEmail: email,
    reason: 'no_consent',
    details,
    evidence: { firstName, city, messages: [] },
    createdAt: services.clock.now(),
  };
  await services.db.execute(sql`insert into reports ${buildValues(record)}`);
}
