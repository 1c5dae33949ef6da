import { boolean, object, string } from 'yup';
import { DEFAULT_LANGUAGE } from '../languages.js';
import { LIMITS } from '../limits.js';
import { extractDigits } from '../text.js';
import { createNormalizedString, field } from './fields.js';

// Keyboards differ in whether they compose accents, so both forms must give the same hash.
const password = createNormalizedString(value => value.normalize('NFC')).required();

const newPassword = password.test('length', 'password_length', value => {
  const length = Array.from(value ?? '').length;
  return length === 0 || (length >= LIMITS.passwordMin && length <= LIMITS.passwordMax);
});

const passwordConfirmation = password.test(
  'match',
  'password_mismatch',
  (value, { parent }) => !value || value === parent.password,
);

const device = object({
  id: field.line(200),
  model: field.line(200),
  appVersion: field.line(50),
});

export const emailSchema = object({ email: field.email() });

export const newAccountSchema = object({
  password: newPassword,
  consent: field.consent('consent_required'),
});

export const signUpSchema = newAccountSchema.shape({
  email: field.email(),
  language: field.language().default(DEFAULT_LANGUAGE),
  units: field.choice('units').default('km'),
  device,
});

export const signUpFormSchema = newAccountSchema.shape({
  email: field.email(),
  passwordConfirmation,
});

export const signInSchema = object({ email: field.email(), password, device });

export const verificationCodeSchema = object({
  code: createNormalizedString(extractDigits)
    .required()
    .length(LIMITS.codeLength, 'code_incorrect'),
});

export const passwordSchema = object({ password });

export const passwordResetSchema = object({ password: newPassword, passwordConfirmation });

export const passwordChangeSchema = object({ currentPassword: password, password: newPassword });

export const preferencesSchema = object({
  language: field.language(),
  units: field.choice('units'),
  emailNotices: boolean(),
});

export const receiptSchema = object({
  store: string().required().max(20),
  payload: string().required().max(20_000),
});
