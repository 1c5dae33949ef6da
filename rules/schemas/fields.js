import { array, boolean, number, object, setLocale, string } from 'yup';
import { CHOICES } from '../choices.js';
import { Refusal } from '../errors.js';
import { LANGUAGES } from '../languages.js';
import { LIMITS } from '../limits.js';
import { countCharacters, isBlank, normalizeEmail, normalizeLine, normalizeText } from '../text.js';

// A validation message is an error code, so that a form and the server report the same thing.
setLocale({
  mixed: {
    default: 'invalid',
    required: 'required',
    defined: 'required',
    notNull: 'required',
    notType: 'invalid',
    oneOf: 'invalid',
  },
  string: { max: 'too_long', matches: 'invalid', email: 'email_invalid' },
  number: { min: 'out_of_range', max: 'out_of_range', integer: 'invalid' },
  array: { min: 'required', max: 'too_many' },
});

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const createNormalizedString = normalize =>
  string().transform(value => (typeof value === 'string' ? normalize(value) : value));

const createBoundedText = (normalize, maxLength) =>
  createNormalizedString(value => (isBlank(value) ? '' : normalize(value))).test(
    'length',
    'too_long',
    value => !value || countCharacters(value) <= maxLength,
  );

/** Schema builders. They are nouns, as yup's own are. */
export const field = {
  text: maxLength => createBoundedText(normalizeText, maxLength),
  line: maxLength => createBoundedText(normalizeLine, maxLength),
  choice: name => string().oneOf(CHOICES[name]),
  integer: (min, max) => number().integer().min(min).max(max),
  id: () => string().matches(UUID_PATTERN),
  language: () => string().oneOf(LANGUAGES),
  consent: code => boolean().required(code).oneOf([true], code),

  set: item =>
    array(item.required()).transform(value => (Array.isArray(value) ? [...new Set(value)] : value)),

  timestamp: () =>
    string()
      .matches(/^[12]\d{3}-/)
      .test('iso', 'invalid', value => value === undefined || new Date(value).toJSON() === value),

  email: () =>
    createNormalizedString(normalizeEmail)
      .required()
      .max(LIMITS.emailLength)
      .email()
      .matches(/\.[^.@]{2,}$/, { message: 'email_invalid', excludeEmptyString: true }),

  position: () =>
    object({
      lat: number().required().min(-90).max(90),
      lng: number().required().min(-180).max(180),
    }),
};

export const pageQuerySchema = object({ cursor: string().max(1000) });

/** Returns `input` cast by `schema`, or throws a Refusal that names the first invalid field. */
export function parseInput(schema, input, context) {
  try {
    return schema.validateSync(input ?? {}, { stripUnknown: true, context });
  } catch (error) {
    // yup's casts throw a TypeError, which has no `errors`, for values such as `{toString: 1}`.
    throw new Refusal(error.errors?.[0] ?? 'invalid', error.path ? { field: error.path } : {});
  }
}
