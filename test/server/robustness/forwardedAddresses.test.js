import { describe, expect, test } from 'vitest';
import { RATE_LIMITS } from '../../../server/src/security/rateLimits.js';
import { createHttpClient } from '../../support/httpClient.js';
import { generateEmail } from '../../support/members.js';
import { countOutcomes, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';

const REQUESTS_PER_MINUTE = 10;
const { maxHits } = RATE_LIMITS.emailByRecipientAndIp;

/** Requests one more email than a client may, each with `buildHeader(index)` as X-Forwarded-For. */
function requestEmails(server, buildHeader) {
  const body = { email: generateEmail() };
  return countOutcomes(
    startConcurrently(maxHits + 1, index =>
      createHttpClient(server, null, buildHeader(index)).post('/auth/password-reset', body),
    ),
  );
}

describe('behind a trusted proxy', () => {
  const server = setUpServer({ environment: { REQUESTS_PER_MINUTE: `${REQUESTS_PER_MINUTE}` } });

  test('each client has its own limit', async () => {
    expect(await requestEmails(server, index => `198.51.100.${index}`)).toEqual({
      ok: maxHits + 1,
    });
  });

  test("an address that the client put before the proxy's entry is ignored", async () => {
    const outcomes = await requestEmails(server, index => `198.51.100.${index}, 203.0.113.1`);

    expect(outcomes).toEqual({ ok: maxHits, rate_limited: 1 });
  });

  test('the addresses of one IPv6 network share a limit', async () => {
    const outcomes = await requestEmails(server, index => `2001:db8::${index}`);

    expect(outcomes).toEqual({ ok: maxHits, rate_limited: 1 });
  });

  test('a client over the request limit is told when to retry', async () => {
    const client = createHttpClient(server);
    await Promise.all(startConcurrently(REQUESTS_PER_MINUTE, () => client.get('/health')));

    const { code, headers } = await client.send('GET', '/auth/me');

    expect(code).toBe('rate_limited');
    expect(headers.get('retry-after')).toMatch(/^\d+$/);
  });
});

describe('from an untrusted peer', () => {
  const server = setUpServer({ environment: { TRUSTED_PROXIES: '192.0.2.0/24' } });

  test('a forwarded address is ignored', async () => {
    const outcomes = await requestEmails(server, index => `198.51.100.${index}`);

    expect(outcomes).toEqual({ ok: maxHits, rate_limited: 1 });
  });
});
