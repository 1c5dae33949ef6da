import { number, object, string } from 'yup';

const createUrlSchema = (...schemes) =>
  string().test(
    'url',
    `must start with ${schemes.map(scheme => `${scheme}://`).join(' or ')}`,
    value => value === undefined || schemes.some(scheme => value.startsWith(`${scheme}://`)),
  );

// Each message is explicit because the shared rules replace yup's defaults with error codes.
const REQUIRED = 'is required';

function createIntegerSchema(min, max) {
  const message = `must be an integer from ${min} to ${max}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

const environmentSchema = object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql').required(REQUIRED),
  SMTP_URL: createUrlSchema('smtp', 'smtps').required(REQUIRED),
  MAIL_FROM: string().required(REQUIRED).matches(/@/, 'must hold an email address'),
  PUBLIC_URL: createUrlSchema('https', 'http')
    .required(REQUIRED)
    .transform(value => value.replace(/\/+$/, '')),
  SECRET_KEY: string().required(REQUIRED).min(32, 'must have at least 32 characters'),
  HOST: string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65535).default(3000),
  TRUSTED_PROXIES: string().default('loopback'),
  REQUESTS_PER_MINUTE: createIntegerSchema(1, Number.MAX_SAFE_INTEGER).default(3000),
  LOG_LEVEL: string()
    .oneOf(['debug', 'info', 'warn', 'error', 'silent'], 'must be one of ${values}')
    .default('info'),
  OPERATOR_NAME: string().default('Rifqa'),
  OPERATOR_EMAIL: string().email('must be an email address'),
  APP_STORE_URL: createUrlSchema('https'),
  PLAY_STORE_URL: createUrlSchema('https'),
  APP_ID: string().default('app.rifqa'),
  APPLE_TEAM_ID: string(),
  APPLE_ENVIRONMENTS: string().matches(
    /^(Production|Sandbox)(,(Production|Sandbox))?$/,
    'must be Production, Sandbox, or both with a comma between',
  ),
  ANDROID_CERTIFICATE_SHA256: string(),
  GOOGLE_SERVICE_ACCOUNT_FILE: string(),
});

export class SettingsError extends Error {}

/** Returns the settings in `environment` with camelCase keys, or throws one SettingsError. */
export function parseSettings(environment) {
  const entries = Object.keys(environmentSchema.fields).map(name => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  let variables;
  try {
    variables = environmentSchema.validateSync(Object.fromEntries(entries), { abortEarly: false });
  } catch (error) {
    const problems = error.inner.map(({ path, message }) => `  ${path}: ${message}`);
    throw new SettingsError(`Correct these in the environment or .env:\n${problems.join('\n')}`);
  }
  const settings = object().camelCase().cast(variables);
  const [senderAddress] = settings.mailFrom.match(/[^\s<]*@[^\s>]*/);
  return { ...settings, operatorEmail: settings.operatorEmail ?? senderAddress };
}
