// A valid request for each row of the tables, so that only the sender's role can refuse it.
import { randomUUID } from 'node:crypto';
import { DEFAULT_FILTERS, PREMIUM_PLANS } from '@rifqa/rules';
import { buildUploadForm } from '../../support/httpClient.js';
import { NEW_ACCOUNT_FORM } from '../../support/memberActions.js';
import { buildAnswers, createImage, PASSWORD } from '../../support/members.js';

const PHOTO = await createImage();
const EMAIL = 'someone@example.org';
const INVITATION = { email: EMAIL, language: 'en' };
const POSITION = { lat: 53.8, lng: -1.6 };
const DEVICE = { id: 'a1', model: 'Pixel 8', appVersion: '1.0.0' };
const REPORT = {
  reason: 'harassment',
  details: 'He was rude.',
  chatId: undefined,
  alsoBlock: false,
};

const buildReceipt = accountId =>
  JSON.stringify({
    accountId,
    transactionId: '1',
    productId: PREMIUM_PLANS[0].id,
    expiresAt: '2100-01-01',
  });

const buildBodies = (params, client) => ({
  'POST /auth/signup': { ...NEW_ACCOUNT_FORM, ...INVITATION, units: 'km', device: DEVICE },
  'POST /auth/login': { email: client.email, password: PASSWORD, device: DEVICE },
  'POST /auth/password-reset': { email: EMAIL },
  'POST /auth/verify-email': { code: params.code },
  'PUT /auth/email': { email: EMAIL },
  'PATCH /account': { language: 'ar', units: 'mi', emailNotices: false },
  'DELETE /account': { password: PASSWORD },
  'PUT /account/password': { currentPassword: PASSWORD, password: PASSWORD },
  'POST /account/receipts': { store: 'dev', payload: buildReceipt(client.accountId) },
  'POST /stores/apple/notifications': { signedPayload: 'unsigned' },
  'POST /media': buildUploadForm('profile_photo', PHOTO),

  'POST /profiles': buildAnswers({
    createdFor: 'son',
    photoKeys: [client.unusedPhotoKey ?? params.photoKey],
    position: POSITION,
    wali: null,
  }),
  'DELETE /profiles/:profileId': { reason: 'found_spouse' },
  'PUT /profiles/:profileId/details': buildAnswers({ gender: 'female' }),
  'PUT /profiles/:profileId/photos': { photoKeys: [params.photoKey] },
  'PUT /profiles/:profileId/position': { position: POSITION },
  'PATCH /profiles/:profileId/visibility': { photosBlurred: false, isPaused: true },
  'POST /profiles/:profileId/verification': { selfieKey: params.selfieKey },
  'PUT /profiles/:profileId/filters': { ...DEFAULT_FILTERS, languages: ['ur'] },
  'POST /profiles/:profileId/members/:strangerId/report': REPORT,
  'POST /profiles/:profileId/interests': { toProfileId: params.strangerId, message: 'Salam' },
  'POST /profiles/:profileId/chats/:chatId/end': { closingNote: 'not_ready' },
  'PUT /profiles/:profileId/chats/:chatId/reveal': { isRevealed: true },
  'POST /profiles/:profileId/walis': { ...INVITATION, name: 'Bilal' },
  'PUT /profiles/:sisterId/invitations/consent': INVITATION,
  'PUT /profiles/:sisterId/invitations/handover': INVITATION,
  'POST /profiles/:sisterId/handover': { email: params.sisterEmail },
  'POST /profiles/:ownId/members/:profileId/report': REPORT,
  'POST /profiles/:ownId/interests': { toProfileId: params.profileId, message: 'Salam' },
  'PUT /profiles/:ownId/chats/:chatId/reveal': { isRevealed: true },
  'POST /wali/chats/:chatId/end': { closingNote: null },
  'POST /wali/chats/:chatId/report': REPORT,

  'POST /delete-account': { email: EMAIL },
  'POST /report-profile': { firstName: 'Maryam', city: 'Leeds', details: '', email: EMAIL },
  'POST /reset-password/:resetToken': { password: PASSWORD, passwordConfirmation: PASSWORD },
  'POST /delete-account/:deletionToken': { password: PASSWORD },
  'POST /export/:exportToken': { password: PASSWORD },
  'POST /handover/:handoverToken': NEW_ACCOUNT_FORM,
  'POST /wali-invitation/:waliToken': NEW_ACCOUNT_FORM,

  'POST /console/sign-in': { email: client.email, password: PASSWORD },
  'POST /console/verifications/:attemptId/reject': { rejectReason: 'wrong_pose' },
  'POST /console/reports/:reportId/link': { profileId: params.sisterId },
  'POST /console/reports/:reportId/decision': {
    action: 'dismiss',
    profileId: null,
    reason: 'harassment',
    photoKeys: [],
  },
});

/** `:ownId` is the sender's profile or, for a role that has none, the owner's. */
export function buildRequest({ params }, client, routeName) {
  const [method, pattern] = routeName.split(' ');
  const values = { ownId: client.profileId ?? params.profileId, ...params };
  return {
    method,
    path: pattern.replace(/:(\w+)/g, (_, name) => values[name]),
    body: buildBodies(params, client)[routeName],
  };
}

export const sendRequest = (client, { method, path, body }) =>
  client.send(method, path, body, client.consoleHeaders);

/** Has the fields of every client event. An event ignores those of the others. */
export const buildEventData = ({ params, server }, client) => ({
  chatId: params.chatId,
  profileId: client.profileId,
  clientId: randomUUID(),
  type: 'text',
  text: 'Salam',
  readAt: server.clock.now().toJSON(),
});
