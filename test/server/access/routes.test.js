import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { SESSIONS_REVOKED } from '../../../server/src/features/accounts/sessions.js';
import { listenForEvents } from '../../../server/src/realtime/eventChannel.js';
import { SERVER_EVENT_TABLE } from './eventTable.js';
import { buildRequest, sendRequest } from './requests.js';
import { ROLES } from './roles.js';
import { LINK_ROUTES, ROUTE_TABLE } from './routeTable.js';
import { setUpScenario } from './scenario.js';

const KNOWN_EVENTS = [SESSIONS_REVOKED, ...SERVER_EVENT_TABLE.map(row => row.name)];

const scenario = setUpScenario();
const publishedEvents = [];
let listener;

beforeAll(async () => {
  listener = await listenForEvents(scenario.server.services, {
    onEnvelopes: envelopes => publishedEvents.push(...envelopes.map(({ event }) => event)),
    onInterrupt() {},
  });
});
afterAll(() => listener.close());

// Every route runs here, so this finds an event that is missing from its table.
afterEach(() => {
  expect(publishedEvents.splice(0).filter(event => !KNOWN_EVENTS.includes(event))).toEqual([]);
});

function getOutcome({ status, headers }) {
  // Signing out also redirects there, and clears the cookie.
  const isSentToSignIn =
    headers.get('location') === '/console/sign-in' && !headers.has('set-cookie');
  if (isSentToSignIn) return '401';
  return status < 400 ? 'ok' : String(status);
}

const listPatterns = routeNames =>
  [...new Set(routeNames.map(name => name.replace(/:[^/]+/g, ':param')))].sort();

test("the table has exactly the server's routes", () => {
  expect(listPatterns(ROUTE_TABLE.map(row => row.name))).toEqual(listPatterns(scenario.routeNames));
});

test.each(ROUTE_TABLE.map(row => [row.name, row.outcomes]))('%s', async (name, expected) => {
  const outcomes = {};
  for (const role of ROLES) {
    const client = scenario.clients[role];
    const request = buildRequest(scenario, client, name);
    outcomes[role] = getOutcome(await sendRequest(client, request));
    if (outcomes[role] === 'ok' && request.method !== 'GET') await scenario.restoreSnapshot();
  }

  expect(outcomes).toEqual(expected);
});

test.each(LINK_ROUTES.map(row => row.name))('%s refuses every other kind of token', async name => {
  const { owner } = scenario.clients;
  const [tokenName] = name.match(/\w+Token/);
  const otherTokens = Object.entries({ ...scenario.params, sessionToken: owner.token }).filter(
    ([paramName]) => paramName.endsWith('Token') && paramName !== tokenName,
  );

  for (const [otherName, token] of otherTokens) {
    const params = { ...scenario.params, [tokenName]: token };
    const { status } = await sendRequest(owner, buildRequest({ params }, owner, name));
    expect(status, otherName).toBeOneOf([404, 410]);
  }
});
