import { ERROR_STATUSES, MEDIA_PURPOSES, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { createVoiceNote } from '../../../dev/seed/voiceNote.js';
import { buildUploadForm } from '../../support/httpClient.js';
import { createImage } from '../../support/members.js';
import { connectSocket } from '../../support/socketClient.js';
import { CLIENT_EVENT_TABLE } from '../access/eventTable.js';
import { buildEventData, buildRequest, sendRequest } from '../access/requests.js';
import { ROUTE_TABLE } from '../access/routeTable.js';
import { setUpScenario } from '../access/scenario.js';
import {
  corruptBody,
  corruptBytes,
  getRunOptions,
  listPaths,
  malformedUrlPart,
  malformedValue,
} from './arbitraries.js';

const API_QUERY_NAMES = ['cursor', 'before', 'after', 'chatId', 'rendition'];
const CONSOLE_QUERY_NAMES = ['page', 'notice', 'kind', 'list', 'firstName', 'city', 'email'];
const CONTENT_TYPES = [
  'application/json',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=a',
  'text/plain',
  ';',
];

const scenario = setUpScenario();

/** Returns a role that the route accepts, so that the input gets past the access check. */
function chooseRole({ name, outcomes }) {
  const roles = name.includes('/auth/')
    ? ['unverified']
    : ['owner', 'wali', 'stranger', 'moderator'];
  return roles.find(role => outcomes[role] === 'ok') ?? 'owner';
}

async function sendBytes(client, { method, path, contentType, bytes }) {
  const response = await fetch(scenario.server.url + path, {
    method,
    body: bytes,
    redirect: 'manual',
    headers: {
      ...client.consoleHeaders,
      authorization: `Bearer ${client.token}`,
      'content-type': contentType,
    },
  });
  await response.arrayBuffer();
  return response;
}

const assertNoServerError = (client, requests, runCount) =>
  fc.assert(
    fc.asyncProperty(requests, async request => {
      const { status } = await (request.bytes ? sendBytes : sendRequest)(client, request);
      expect(status).toBeLessThan(500);
      // An accepted write or an exhausted rate limit would keep later inputs from the handler.
      const hasChangedState = status < 400 || status === ERROR_STATUSES.rate_limited;
      if (hasChangedState && request.method !== 'GET') await scenario.restoreSnapshot();
    }),
    getRunOptions(runCount),
  );

describe.each(ROUTE_TABLE.map(row => [row.name, chooseRole(row)]))('%s', (name, role) => {
  const paramNames = name.match(/(?<=:)\w+/g);
  const getClient = () => scenario.clients[role];
  const buildValidRequest = changedParams =>
    buildRequest({ params: { ...scenario.params, ...changedParams } }, getClient(), name);

  if (paramNames) {
    test('a malformed path parameter causes no server error', async () => {
      const requests = fc
        .tuple(fc.constantFrom(...paramNames), malformedUrlPart)
        .map(([paramName, value]) => buildValidRequest({ [paramName]: value }));

      await assertNoServerError(getClient(), requests, 6);
    });
  }

  if (name.startsWith('GET')) {
    test('a malformed query causes no server error', async () => {
      const { method, path } = buildValidRequest();
      const queryNames = path.startsWith('/console') ? CONSOLE_QUERY_NAMES : API_QUERY_NAMES;
      const requests = fc
        .tuple(
          fc.constantFrom(...queryNames),
          fc.array(malformedUrlPart, { minLength: 1, maxLength: 2 }),
        )
        .map(([queryName, values]) => values.map(value => `${queryName}=${value}`).join('&'))
        .map(query => ({ method, path: `${path}?${query}` }));

      await assertNoServerError(getClient(), requests, 10);
    });
  } else {
    test('a malformed body causes no server error', async () => {
      const { method, path, body: validBody } = buildValidRequest();
      const wrongValues = fc.record({ body: corruptBody(validBody) });
      const wrongSyntax = fc.record({
        contentType: fc.constantFrom(...CONTENT_TYPES),
        bytes: corruptBytes(Buffer.from(JSON.stringify(validBody ?? {}))),
      });
      const requests = fc
        .oneof({ arbitrary: wrongValues, weight: 3 }, wrongSyntax)
        .map(content => ({ method, path, ...content }));

      await assertNoServerError(getClient(), requests, 4 * listPaths(validBody).length);
    });
  }
});

test.each(MEDIA_PURPOSES)('a corrupt %s file causes no server error', async purpose => {
  const validBytes = await (purpose === 'voice' ? createVoiceNote(1) : createImage());
  const requests = corruptBytes(validBytes).map(bytes => ({
    method: 'POST',
    path: '/media',
    body: buildUploadForm(purpose, bytes),
  }));

  await assertNoServerError(scenario.clients.owner, requests, 10);
});

describe('a socket event', () => {
  const eventNames = CLIENT_EVENT_TABLE.map(row => row.name).filter(name => name !== 'auth');
  afterEach(() => scenario.restoreSnapshot());

  test('auth with a malformed token is refused as unauthorized', async () => {
    const property = fc.asyncProperty(malformedValue, async token => {
      await expect(connectSocket(scenario.server, { token })).rejects.toMatchObject({
        code: SOCKET_CLOSE_CODES.unauthorized,
      });
    });

    await fc.assert(property, getRunOptions(15));
  });

  test.each(eventNames)('%s with malformed data causes no server error', async event => {
    const { owner } = scenario.clients;
    const textData = buildEventData(scenario, owner);
    const mediaKey = await owner.upload('voice', await createVoiceNote(1));
    const voiceData = { ...textData, type: 'voice', mediaKey, waveform: [50] };

    const property = fc.asyncProperty(
      fc.oneof(corruptBody(textData), corruptBody(voiceData)),
      async data => {
        // A socket for each input keeps the frame limit from refusing it.
        const { request, socket } = await connectSocket(scenario.server, owner);
        const [{ reason: error }] = await Promise.allSettled([request(event, data)]);
        socket.close();
        if (error) expect(ERROR_STATUSES[error.code]).toBeLessThan(500);
        else if (event === 'message.send') await scenario.restoreSnapshot();
      },
    );

    await fc.assert(property, getRunOptions(25));
  });
});
