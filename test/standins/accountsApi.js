import { randomInt, randomUUID } from 'node:crypto';
import {
  ERROR_STATUSES,
  LIMITS,
  parseInput,
  Refusal,
  SECOND_MS,
  signInSchema,
  signUpSchema,
} from '@rifqa/rules';
import { AxiosError } from 'axios';
import { createAdjustableClock } from '../support/clock.js';
import { buildAccount } from './records.js';

/** Wraps `handleRequest` as an axios adapter that fails as the XMLHttpRequest one does. */
const createHttpAdapter = handleRequest => async config => {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    const message = `timeout of ${config.timeout}ms exceeded`;
    timer = setTimeout(() => reject(new AxiosError(message, 'ETIMEDOUT', config)), config.timeout);
  });
  const request = {
    route: `${config.method.toUpperCase()} ${config.url}`,
    token: config.headers.authorization?.replace('Bearer ', ''),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
  try {
    const data = await Promise.race([handleRequest(request), timeout]);
    return { status: 200, data: JSON.stringify(data), config };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const response = { status: ERROR_STATUSES[error.code], data: JSON.stringify({ error }) };
    throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
  } finally {
    clearTimeout(timer);
  }
};

/** The accounts endpoints, in memory. `setRoute` adds any other route, for verified accounts. */
export function createAccountsApi() {
  const clock = createAdjustableClock();
  const recordsByEmail = new Map();
  const recordsByToken = new Map();

  function addAccount({ password, ...fields }) {
    const account = buildAccount(fields);
    recordsByEmail.set(account.email, { account, password, code: null, resendAtMs: 0 });
    if (!account.emailVerified) sendCode(recordsByEmail.get(account.email));
  }

  function createSession(email) {
    const token = randomUUID();
    recordsByToken.set(token, recordsByEmail.get(email));
    return token;
  }

  function revokeSessions(email) {
    for (const [token, { account }] of recordsByToken) {
      if (account.email === email) recordsByToken.delete(token);
    }
  }

  function sendCode(record) {
    record.code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
    record.resendAtMs = clock.now().getTime() + LIMITS.resendCooldownSeconds * SECOND_MS;
  }

  const getResendWaitSeconds = ({ account, resendAtMs }) =>
    account.emailVerified ? 0 : Math.max(0, Math.ceil((resendAtMs - clock.now()) / SECOND_MS));

  const publicRoutes = {
    'POST /auth/signup'({ body }) {
      const { email, password } = parseInput(signUpSchema, body);
      addAccount({ email, password, emailVerified: false });
      return { token: createSession(email) };
    },
    'POST /auth/login'({ body }) {
      const { email, password } = parseInput(signInSchema, body);
      if (recordsByEmail.get(email)?.password !== password) {
        throw new Refusal('credentials_incorrect');
      }
      return { token: createSession(email) };
    },
  };

  const sessionRoutes = {
    'GET /auth/me': ({ record }) => ({
      ...record.account,
      resendWaitSeconds: getResendWaitSeconds(record),
    }),
    'POST /auth/verify-email'({ record, body }) {
      if (body.code !== record.code) throw new Refusal('code_incorrect', { field: 'code' });
      record.account.emailVerified = true;
    },
    'POST /auth/verify-email/resend'({ record }) {
      if (getResendWaitSeconds(record) > 0) {
        throw new Refusal('resend_cooldown', { retryAt: new Date(record.resendAtMs) });
      }
      sendCode(record);
    },
    'POST /auth/logout'({ token }) {
      recordsByToken.delete(token);
    },
    'DELETE /account'({ record, body }) {
      if (body.password !== record.password) {
        throw new Refusal('password_incorrect', { field: 'password' });
      }
      revokeSessions(record.account.email);
      recordsByEmail.delete(record.account.email);
    },
  };

  const verifiedRoutes = {};

  async function handleRequest({ route, token, body }) {
    if (route in publicRoutes) return publicRoutes[route]({ body });
    const record = recordsByToken.get(token);
    if (!record) throw new Refusal('unauthorized');
    if (route in sessionRoutes) return sessionRoutes[route]({ record, token, body });
    if (!record.account.emailVerified) throw new Refusal('email_unverified');
    if (route in verifiedRoutes) return verifiedRoutes[route]({ body });
    throw new Refusal('not_found');
  }

  return {
    clock,
    httpAdapter: createHttpAdapter(handleRequest),
    addAccount,
    createSession,
    revokeSessions,
    findAccount: token => recordsByToken.get(token)?.account,
    getEmailedCode: email => recordsByEmail.get(email).code,
    updateAccount: (email, changes) => Object.assign(recordsByEmail.get(email).account, changes),
    setRoute(route, handleRoute) {
      verifiedRoutes[route] = handleRoute;
    },
  };
}
