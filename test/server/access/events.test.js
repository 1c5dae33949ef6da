import { ERROR_STATUSES, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { createChatEventHandlers } from '../../../server/src/features/chats/socketEvents.js';
import { blockMember, setVisibility } from '../../support/memberActions.js';
import { sendInterest, startChat } from '../../support/members.js';
import { connectSocket } from '../../support/socketClient.js';
import { endChat, flushEvents, listEvents } from '../chats/support.js';
import { CLIENT_EVENT_TABLE, SERVER_EVENT_TABLE } from './eventTable.js';
import { buildEventData, buildRequest, sendRequest } from './requests.js';
import { ROLES } from './roles.js';
import { setUpScenario } from './scenario.js';

const PROTOCOL_EVENTS = ['auth', 'ping'];
const APPROVAL_ROUTE = 'POST /console/verifications/:attemptId/approve';

const scenario = setUpScenario();
/** By role. A role whose connection is refused has no entry. */
const sockets = {};

beforeAll(async () => {
  for (const role of ROLES) {
    try {
      sockets[role] = await connectSocket(scenario.server, scenario.clients[role]);
    } catch (error) {
      if (error.code !== SOCKET_CLOSE_CODES.unauthorized) throw error;
    }
  }
});

const flushSockets = () =>
  Promise.all(Object.values(sockets).map(socket => flushEvents(scenario.server, socket)));

afterEach(async () => {
  await scenario.restoreSnapshot();
  await flushSockets();
  for (const socket of Object.values(sockets)) socket.frames.length = 0;
});

const sendEvent = (role, event) =>
  sockets[role].request(event, buildEventData(scenario, scenario.clients[role]));

async function getOutcome(role, event) {
  if (!sockets[role]) return '401';
  if (event === 'auth') return 'ok';
  return sendEvent(role, event).then(
    () => 'ok',
    error => String(ERROR_STATUSES[error.code]),
  );
}

const TRIGGERS = {
  'message.new': () => sendEvent('owner', 'message.send'),
  'chat.read': () => sendEvent('owner', 'chat.read'),
  'chat.typing': () => sendEvent('owner', 'chat.typing'),
  'chat.updated': ({ owner }) =>
    owner.put(`${owner.path}/chats/${scenario.params.chatId}/reveal`, { isRevealed: true }),
  'chat.ended': ({ owner }) => endChat(owner, scenario.params.chatId),
  'interest.new': ({ owner, stranger }) => sendInterest(stranger, owner),
  'interest.updated': ({ owner, stranger }) => sendInterest(stranger, owner),
  'interest.accepted': ({ owner, stranger }) => startChat(owner, stranger),
  'profiles.removed': ({ owner, stranger }) => blockMember(owner, stranger),
  'account.updated': ({ owner }) => setVisibility(owner, { isPaused: true }),
  'verification.decided': ({ moderator }) =>
    sendRequest(moderator, buildRequest(scenario, moderator, APPROVAL_ROUTE)),
};

test('the table has exactly the events that a client can send', () => {
  const handledEvents = Object.keys(createChatEventHandlers(scenario.server.services));

  expect(CLIENT_EVENT_TABLE.map(row => row.name).sort()).toEqual(
    [...PROTOCOL_EVENTS, ...handledEvents].sort(),
  );
});

test.each(CLIENT_EVENT_TABLE)('sending $name', async ({ name, outcomes: expected }) => {
  const outcomes = {};
  for (const role of ROLES) outcomes[role] = await getOutcome(role, name);

  expect(outcomes).toEqual(expected);
});

test.each(SERVER_EVENT_TABLE)('receiving $name', async ({ name, outcomes }) => {
  await TRIGGERS[name](scenario.clients);
  await flushSockets();

  const recipients = Object.keys(sockets).filter(
    role => listEvents(sockets[role], name).length > 0,
  );
  expect(recipients).toEqual(ROLES.filter(role => outcomes[role] === 'ok'));
});
