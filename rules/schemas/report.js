import { boolean, object } from 'yup';
import { LIMITS } from '../limits.js';
import { field } from './fields.js';

export const reportSchema = object({
  reason: field.choice('reportReason').required(),
  details: field.text(LIMITS.reportLength).default(''),
  chatId: field.id(),
  alsoBlock: boolean().default(false),
});
