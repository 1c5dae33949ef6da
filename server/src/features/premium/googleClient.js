import { createPrivateKey } from 'node:crypto';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '@rifqa/rules';
import { SignJWT } from 'jose';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
// Shorter than the app's 10 s request timeout.
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

async function fetchText(url, options) {
  const response = await fetch(url, {
    ...options,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return { ok: response.ok, status: response.status, text: await response.text() };
}

/** Calls the Play Developer API as `serviceAccount`. Each call resolves to `{ok, status, text}`. */
export function createGoogleClient({ serviceAccount, tokenUrl, apiUrl, clock }) {
  const privateKey = createPrivateKey(serviceAccount.private_key);
  let accessToken = null;

  async function requestAccessToken() {
    const now = clock.now();
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT', kid: serviceAccount.private_key_id })
      .setIssuer(serviceAccount.client_email)
      .setAudience(tokenUrl)
      .setIssuedAt(now)
      .setExpirationTime(addMilliseconds(now, HOUR_MS))
      .sign(privateKey);
    const { ok, status, text } = await fetchText(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: GRANT_TYPE, assertion }),
    });
    if (!ok) throw new Error(`Google's token endpoint returned status ${status}`);

    const { access_token: value, expires_in: lifetimeSeconds } = JSON.parse(text);
    return { value, renewAt: addMilliseconds(now, lifetimeSeconds * SECOND_MS - MINUTE_MS) };
  }

  async function sendRequest(path, options) {
    if (!accessToken || accessToken.renewAt <= clock.now()) {
      accessToken = await requestAccessToken();
    }
    const response = await fetchText(apiUrl + path, {
      ...options,
      headers: { authorization: `Bearer ${accessToken.value}`, 'content-type': 'application/json' },
    });
    if (response.status === 401) accessToken = null;
    return response;
  }

  return {
    get: path => sendRequest(path),
    post: path => sendRequest(path, { method: 'POST', body: '{}' }),
  };
}
