import { setTimeout as delay } from 'node:timers/promises';
import { addMilliseconds, SECOND_MS } from '@rifqa/rules';
import { createGroupCommit } from './groupCommit.js';
import { CHAT_BUSY, sendMessages } from './sendMessages.js';

export const SEND_TIMEOUT_MS = 5 * SECOND_MS;
// Below PostgreSQL's `deadlock_timeout`, so that in a deadlock the batch is the one to roll back.
const BATCH_LOCK_TIMEOUT_MS = 500;
const MIN_RETRY_DELAY_MS = 2;
const MAX_RETRY_DELAY_MS = 50;

/**
 * Returns a function that sends one `{reader, draft}` request. The requests of one chat are written
 * in order of arrival. Those of different chats share commits, but not failures or waits for a chat.
 */
export function createSendQueue(services) {
  const { clock, logger } = services;
  const lastSendsByChatId = new Map();

  const writeInBatch = createGroupCommit(requests =>
    sendMessages(services, requests, BATCH_LOCK_TIMEOUT_MS).catch(error => {
      logger.warn({ err: error, requestCount: requests.length }, 'Message batch failed');
      throw error;
    }),
  );

  async function writeAlone(request) {
    const [result] = await sendMessages(services, [request], SEND_TIMEOUT_MS);
    return result;
  }

  async function sendWithRetries(request, deadline, retryDelayMs = MIN_RETRY_DELAY_MS) {
    // Any request can have failed the batch. Repeating one is safe, because sends are idempotent.
    const result = await writeInBatch(request).catch(() => writeAlone(request));
    if (result instanceof Error) throw result;
    if (result !== CHAT_BUSY) return result;

    if (clock.now() > deadline) throw new Error(`The chat stayed locked for ${SEND_TIMEOUT_MS} ms`);
    await delay(retryDelayMs);
    return sendWithRetries(request, deadline, Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS));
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
