import { Refusal, SECOND_MS } from '@rifqa/rules';
import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

function toRefusal(error) {
  if (error.response) {
    const { code = 'server_error', ...details } = error.response.data?.error ?? {};
    return new Refusal(code, details);
  }
  return new Refusal(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
}

/** Returns an axios instance whose calls resolve to the response body and reject with a Refusal. */
export function createApi({ serverUrl, httpAdapter, getToken, onRefusal, onResponse }) {
  const api = axios.create({
    baseURL: serverUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  api.interceptors.request.use(config => {
    config.token ??= getToken();
    if (config.token) config.headers.authorization = `Bearer ${config.token}`;
    // On a phone, axios labels an empty body as a form, which the server refuses.
    if (config.method !== 'get') config.data ??= {};
    return config;
  });

  api.interceptors.response.use(
    response => {
      onResponse();
      return response.data;
    },
    error => {
      const refusal = toRefusal(error);
      // A late response to a request with an earlier token must not end the current session.
      if (error.config?.token === getToken()) onRefusal(refusal);
      throw refusal;
    },
  );
  return api;
}
