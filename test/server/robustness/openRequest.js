import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

async function readResponse(request) {
  const [response] = await once(request, 'response');
  const body = await json(response);
  return { status: response.statusCode, code: body.error?.code };
}

/** Sends the headers of a POST. The test writes as much of the body to `request` as it needs. */
export function openRequest(server, path, headers) {
  const request = createRequest(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
  });
  request.flushHeaders();
  onTestFinished(() => request.destroy());
  return { request, response: readResponse(request) };
}
