// One woman, and everyone who can have a relation to her:
//   owner        runs her own profile, and those of a sister and a brother
//   formerOwner  her parent, who created her profile and handed it over, and now runs a son's
//   partner      shares an open chat with her
//   stranger     a member who has had no contact with her
//   blocked      had a chat with her, until she blocked him
//   suspended    had a chat with her, until a moderator suspended him
//   wali         supervises her chats; revokedWali did so before
//   unverified   has signed up and not verified the address
import { MINUTE_MS } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { beforeAll } from 'vitest';
import { createDevReceiptVerifier } from '../../../dev/standins/devReceiptVerifier.js';
import { issueEmailToken } from '../../../server/src/features/accounts/emailTokens.js';
import { createMediaUrl } from '../../../server/src/features/moderation/consoleMedia.js';
import {
  createModerator,
  signInModerator,
} from '../../../server/src/features/moderation/moderators.js';
import { createAppleVerifier } from '../../../server/src/features/premium/appleVerifier.js';
import { markSuspended } from '../../support/accountStates.js';
import { createHttpClient } from '../../support/httpClient.js';
import * as actions from '../../support/memberActions.js';
import {
  addProfile,
  addWali,
  createMan,
  generateEmail,
  PASSWORD,
  sendInterest,
  signUp,
  startChat,
} from '../../support/members.js';
import { startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { submitAttempt, submitPublicReport } from '../moderation/consoleClient.js';
import { takeSnapshot } from './snapshot.js';

const getLastSegment = path => path.split('/').at(-1);

async function createModeratorClient(server) {
  const credentials = { email: generateEmail(), password: PASSWORD };
  const moderator = await createModerator(server.services, credentials);
  const token = await signInModerator(server.services, credentials, '127.0.0.1');
  return { ...moderator, ...createHttpClient(server, token) };
}

/** Every role also presents its token as the console's cookie, with a valid CSRF token. */
async function buildConsoleHeaders(client, role) {
  const sessionCookie = `console_session=${client.token ?? ''}`;
  const path = role === 'moderator' ? '/console/log' : '/console/sign-in';
  const { headers, body } = await client.send('GET', path, undefined, { cookie: sessionCookie });
  return {
    cookie: `${sessionCookie}; ${headers.get('set-cookie').split(';')[0]}`,
    'csrf-token': body.match(/name="_csrf" value="(.+?)"/)[1],
  };
}

async function createRoles(server) {
  const [parent, unverified, moderator, stranger, partner, blocked, suspended] = await Promise.all([
    actions.createParent(server),
    signUp(server),
    createModeratorClient(server),
    ...startConcurrently(4, () => createMan(server)),
  ]);
  const [chatId] = await Promise.all(
    [partner, blocked, suspended].map(man => startChat(man, parent)),
  );
  const voiceNote = await actions.sendVoiceNote(
    parent,
    await connectSocket(server, parent),
    chatId,
  );
  const owner = await actions.handOverProfile(server, parent);
  const formerOwner = await addProfile(parent, { createdFor: 'son' });
  const [wali, revokedWali] = await Promise.all(startConcurrently(2, () => addWali(server, owner)));
  await actions.revokeWali(owner, revokedWali.email);
  await actions.blockMember(owner, blocked);
  for (const member of [stranger, blocked, partner, owner, formerOwner, suspended]) {
    member.unusedPhotoKey = await actions.uploadImage(member);
  }
  await markSuspended(server, suspended);

  const signedOut = { ...createHttpClient(server), email: generateEmail() };
  const members = { stranger, blocked, partner, owner, formerOwner, suspended };
  return {
    clients: { ...members, signedOut, unverified, wali, revokedWali, moderator },
    chatParams: { chatId, voiceNoteKey: voiceNote.mediaKey },
  };
}

/** The sister's handover is accepted, and the brother's is still an invitation. */
async function createFamilyParams(server, owner) {
  const sister = await addProfile(owner, { createdFor: 'sibling', gender: 'female' });
  const brother = await addProfile(owner, { createdFor: 'sibling' });
  const acceptedHandover = await actions.inviteSubject(server, sister, 'handover');
  await actions.submitForm(server, acceptedHandover.link, actions.NEW_ACCOUNT_FORM);
  const getToken = email => getLastSegment(email.link);
  return {
    sisterId: sister.profileId,
    sisterEmail: acceptedHandover.to,
    attemptId: getLastSegment(await submitAttempt(server, sister)),
    waliToken: getToken(await actions.inviteWali(server, sister)),
    consentToken: getToken(await actions.inviteSubject(server, sister, 'consent')),
    handoverToken: getToken(await actions.inviteSubject(server, brother, 'handover')),
  };
}

async function createLinkParams(server, { owner, unverified, moderator }) {
  const { services } = server;
  const [key] = owner.photoKeys;
  const { link, code } = await server.takeEmail(unverified.email);
  const issueToken = async purpose =>
    getLastSegment(await issueEmailToken(services, owner.accountId, purpose));
  return {
    code,
    verifyToken: getLastSegment(link),
    resetToken: await issueToken('resetPassword'),
    deletionToken: await issueToken('deleteAccount'),
    exportToken: await issueToken('exportData'),
    unsubscribeToken: services.keyring.encrypt('unsubscribe', owner.accountId),
    fileToken: (await owner.get(`/media/${key}`)).url.split('/').at(-2),
    consoleMediaToken: getLastSegment(
      createMediaUrl(services, moderator, { key, rendition: 'full' }),
    ),
  };
}

async function createRecordParams(server, { owner, stranger, suspended }) {
  const sender = await createMan(server);
  const recipient = await addProfile(sender, { createdFor: 'sibling' });
  const findId = async query => (await server.services.db.queryRow(query)).id;
  await owner.post(`${owner.path}/verification/pose`);
  return {
    profileId: owner.profileId,
    strangerId: stranger.profileId,
    suspendedId: suspended.accountId,
    photoKey: owner.photoKeys[0],
    selfieKey: await actions.uploadImage(owner, 'selfie'),
    receivedId: (await sendInterest(sender, owner)).id,
    sentId: (await sendInterest(owner, recipient)).id,
    reportId: getLastSegment(await submitPublicReport(server)),
    blockId: await findId(sql`select id from blocks`),
    linkId: await findId(sql`select id from wali_links where state = 'active'`),
  };
}

function createRouteCollector(routeNames) {
  async function collectRoutes(app) {
    app.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') routeNames.push(`${method} ${url}`);
    });
  }
  // Fastify's marker for a plugin whose hooks also apply to the plugins after it.
  return Object.assign(collectRoutes, { [Symbol.for('skip-override')]: true });
}

/** Returns an object that has `server`, `routeNames`, `clients`, `params` and `restoreSnapshot`. */
export function setUpScenario(overrides) {
  const routeNames = [];
  const server = setUpServer({
    environment: { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERTIFICATE_SHA256: 'AB:CD' },
    receiptVerifiers: { dev: createDevReceiptVerifier(), apple: createAppleVerifier({}) },
    plugins: [createRouteCollector(routeNames)],
    ...overrides,
  });
  const scenario = { server, routeNames };

  beforeAll(async () => {
    const { clients, chatParams } = await createRoles(server);
    for (const [role, client] of Object.entries(clients)) {
      client.consoleHeaders = await buildConsoleHeaders(client, role);
    }
    const params = {
      screen: 'chats',
      fileName: 'site.css',
      rendition: 'full',
      ...chatParams,
      ...(await createFamilyParams(server, clients.owner)),
      ...(await createLinkParams(server, clients)),
      ...(await createRecordParams(server, clients)),
    };
    // Ends the cooldown of the unverified account's email.
    server.clock.advance(MINUTE_MS);
    Object.assign(scenario, { clients, params, restoreSnapshot: await takeSnapshot(server) });
  });
  return scenario;
}
