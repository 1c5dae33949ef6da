import { array, boolean, object, string } from 'yup';
import { LIMITS } from '../limits.js';
import { field } from './fields.js';

export const interestSchema = object({
  toProfileId: field.id().required(),
  message: field.text(LIMITS.interestLength).required(),
});

const keepForTypes = (types, schema) =>
  schema.when('type', ([type]) => (types.includes(type) ? schema : schema.notRequired().strip()));

/** Names a chat and the profile that acts in it. A wali sends no `profileId`. */
export const chatEventSchema = object({ chatId: field.id().required(), profileId: field.id() });

export const messageSchema = chatEventSchema.shape({
  clientId: field.id().required(),
  type: string().required().oneOf(['text', 'photo', 'voice']),
  text: keepForTypes(['text'], field.text(LIMITS.messageLength).required()),
  mediaKey: keepForTypes(['photo', 'voice'], field.id().required()),
  waveform: keepForTypes(
    ['voice'],
    array(field.integer(0, LIMITS.waveformPeak).required()).max(LIMITS.waveformBars),
  ),
});

export const readMarkSchema = chatEventSchema.shape({ readAt: field.timestamp().required() });

export const messageQuerySchema = object({ before: field.timestamp(), after: field.timestamp() });

export const chatEndSchema = object({
  closingNote: field.choice('closingNote').nullable().default(null),
});

export const revealSchema = object({ isRevealed: boolean().required() });
