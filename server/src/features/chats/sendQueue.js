import { setTimeout as delay } from 'node:timers/promises';
import { addMilliseconds, SECOND_MS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { withTransaction } from '../../database/database.js';
import { LOCK_NOT_AVAILABLE } from '../../database/errorCodes.js';
import { createGroupCommit } from './groupCommit.js';
import { CHAT_BUSY, sendMessages } from './sendMessages.js';

export const SEND_TIMEOUT_MS = 5 * SECOND_MS;
// Below PostgreSQL's `deadlock_timeout`, so that in a deadlock the send is the one to roll back.
const LOCK_TIMEOUT_MS = 500;
const MIN_RETRY_DELAY_MS = 2;
const MAX_RETRY_DELAY_MS = 50;

const writeBatch = withTransaction(async (services, requests) => {
  await services.db.execute(sql`select set_config('lock_timeout', ${LOCK_TIMEOUT_MS}, true)`);
  return sendMessages(services, requests);
});

async function writeUnbatched(services, request) {
  try {
    const [result] = await writeBatch(services, [request]);
    return result;
  } catch (error) {
    if (error.code === LOCK_NOT_AVAILABLE) return CHAT_BUSY;
    throw error;
  }
}

async function retryWhileBusy({ clock }, deadline, writeRequest) {
  let result = await writeRequest();
  let delayMs = MIN_RETRY_DELAY_MS;
  while (result === CHAT_BUSY && clock.now() < deadline) {
    await delay(delayMs);
    delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS);
    result = await writeRequest();
  }
  return result;
}

/**
 * Returns a function that sends one `{reader, draft}` request. The requests of one chat are written
 * in order of arrival. Those of different chats share commits, but not failures or waits for a chat.
 */
export function createSendQueue(services) {
  const { clock, logger } = services;
  const lastSendsByChatId = new Map();

  const writeInBatch = createGroupCommit(requests =>
    writeBatch(services, requests).catch(error => {
      logger.warn({ err: error, requestCount: requests.length }, 'Message batch failed');
      throw error;
    }),
  );

  async function sendWithRetries(request, deadline) {
    const result = await retryWhileBusy(services, deadline, () => writeInBatch(request)).catch(
      // Any request can have failed the batch. Repeating each is safe, because sends are idempotent.
      () => retryWhileBusy(services, deadline, () => writeUnbatched(services, request)),
    );
    if (result === CHAT_BUSY) throw new Error(`A send was blocked for ${SEND_TIMEOUT_MS} ms`);
    if (result instanceof Error) throw result;
    return result;
  }

  return async request => {
    const { chatId } = request.draft;
    const deadline = addMilliseconds(clock.now(), SEND_TIMEOUT_MS);
    const previousSend = Promise.allSettled([lastSendsByChatId.get(chatId)]);
    const send = previousSend.then(() => sendWithRetries(request, deadline));
    lastSendsByChatId.set(chatId, send);
    try {
      return await send;
    } finally {
      if (lastSendsByChatId.get(chatId) === send) lastSendsByChatId.delete(chatId);
    }
  };
}
