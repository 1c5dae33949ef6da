import { Refusal } from '@rifqa/rules';
import { FOREIGN_KEY_VIOLATION } from '../database/errorCodes.js';

const CODES_BY_STATUS = { 404: 'not_found', 413: 'too_large', 429: 'rate_limited' };

/** Converts any error into the Refusal that is sent, and logs the unexpected ones. */
export function toRefusal(error, logger) {
  if (error instanceof Refusal) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(CODES_BY_STATUS[error.statusCode] ?? 'invalid');
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    logger.warn({ err: error }, 'A referenced row was deleted during the request');
    return new Refusal('not_found');
  }
  logger.error({ err: error }, 'Unexpected error');
  return new Refusal('server_error');
}
