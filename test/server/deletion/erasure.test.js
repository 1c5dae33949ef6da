import { addDays, PREMIUM_PLANS, SOCKET_CLOSE_CODES } from '@rifqa/rules';
import { beforeAll, describe, expect, test } from 'vitest';
import { createDevReceiptVerifier } from '../../../dev/standins/devReceiptVerifier.js';
import { findTablesContaining } from '../../support/databaseSearch.js';
import {
  blockMember,
  createParent,
  deleteAccount,
  getChat,
  inviteSubject,
  likeMember,
  listItems,
  reportMember,
  sendVoiceNote,
  submitSelfie,
  uploadImage,
  visitMember,
} from '../../support/memberActions.js';
import {
  addProfile,
  addWali,
  createAccount,
  createMan,
  createWoman,
  PASSWORD,
  sendInterest,
  startChat,
} from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const server = setUpServer({ receiptVerifiers: { dev: createDevReceiptVerifier() } });

describe('after deleting a member who used every feature', () => {
  const ANSWERS = {
    firstName: 'Ruqayyah',
    birthDate: '1991-07-23',
    city: { id: 3163392, name: 'Alesund', country: 'NO', lat: 62.4722512, lng: 6.1549234 },
    position: { lat: 62.4811223, lng: 6.2044556 },
    ethnicity: 'amazigh',
    sect: 'ibadi',
    profession: 'Cartographer',
    bio: 'I draw maps of the fjords.',
  };
  const EMAIL = 'departing.member@example.org';
  const WALI = { name: 'Abdulrahman', email: 'her.wali@example.org' };
  const BROTHER = { firstName: 'Zakariyya', email: 'her.brother@example.org' };
  const DEVICE = { id: 'her-device-id', model: 'Fairphone 5' };
  const PENDING_MESSAGE = 'An interest that nobody accepted.';
  let woman, suitor, wali, ward, chatId, mediaKeys, ownSocket, suitorSocket;

  async function addChatActivity() {
    await Promise.all([likeMember(woman, suitor), likeMember(suitor, woman)]);
    await Promise.all([visitMember(woman, suitor), visitMember(suitor, woman)]);
    chatId = await startChat(suitor, woman);
    const photoKey = await uploadImage(woman, 'chat_photo');
    await ownSocket.sendText(chatId, 'A text that stays.');
    await ownSocket.sendMessage(chatId, { type: 'photo', mediaKey: photoKey });
    const { mediaKey, sentAt } = await sendVoiceNote(woman, ownSocket, chatId);
    await ownSocket.request('chat.read', { chatId, profileId: woman.profileId, readAt: sentAt });
    await woman.put(`${woman.path}/chats/${chatId}/reveal`, { isRevealed: true });
    await reportMember(woman, suitor);
    mediaKeys.push(photoKey, mediaKey);
  }

  async function addFamilyActivity() {
    wali = await addWali(server, woman, WALI);
    ward = await createWoman(server);
    await addWali(server, ward, { email: EMAIL, name: ANSWERS.firstName });
    const brother = await addProfile(woman, {
      createdFor: 'sibling',
      firstName: BROTHER.firstName,
    });
    await inviteSubject(server, brother, 'consent', BROTHER.email);
    await inviteSubject(server, await createParent(server), 'handover', EMAIL);
    mediaKeys.push(...brother.photoKeys);
  }

  async function addAccountActivity() {
    await woman.post('/auth/login', { email: EMAIL, password: PASSWORD, device: DEVICE });
    await woman.post('/auth/password-reset', { email: EMAIL });
    await woman.post('/account/export');
    const payload = JSON.stringify({
      transactionId: '1',
      productId: PREMIUM_PLANS[0].id,
      accountId: woman.accountId,
      expiresAt: addDays(server.clock.now(), 30),
    });
    await woman.post('/account/receipts', { store: 'dev', payload });
    await woman.put(`${woman.path}/filters`, { ethnicities: [ANSWERS.ethnicity] });
    await sendInterest(woman, await createMan(server), PENDING_MESSAGE);
    await blockMember(woman, await createMan(server));
    mediaKeys.push(await submitSelfie(woman), await uploadImage(woman));
  }

  beforeAll(async () => {
    woman = await addProfile(await createAccount(server, { email: EMAIL }), {
      ...ANSWERS,
      gender: 'female',
    });
    suitor = await createMan(server);
    ownSocket = await connectSocket(server, woman);
    suitorSocket = await connectSocket(server, suitor);
    mediaKeys = [...woman.photoKeys];
    await addChatActivity();
    await addFamilyActivity();
    await addAccountActivity();
    await deleteAccount(woman);
    await server.waitForJobs();
  });

  test.each([
    EMAIL,
    ANSWERS.firstName,
    ANSWERS.birthDate,
    ANSWERS.city.name,
    ANSWERS.city.lat,
    ANSWERS.position.lat,
    ANSWERS.position.lng,
    ANSWERS.ethnicity,
    ANSWERS.sect,
    ANSWERS.profession,
    ANSWERS.bio,
    PENDING_MESSAGE,
    WALI.name,
    ...[BROTHER, DEVICE].flatMap(Object.values),
  ])('no table holds %s', async value => {
    expect(await findTablesContaining(server, value)).toEqual([]);
  });

  test("no table holds the account's id", async () => {
    expect(await findTablesContaining(server, woman.accountId)).toEqual([]);
  });

  test("only the records that others still need hold the profile's id", async () => {
    expect(await findTablesContaining(server, woman.profileId)).toEqual([
      'chats',
      'interests',
      'messages',
      'profiles',
      'reports',
    ]);
  });

  test('her media is gone from every table and from the media store', async () => {
    expect(mediaKeys).toHaveLength(6);
    for (const key of mediaKeys) {
      expect(await findTablesContaining(server, key)).toEqual([]);
      expect(await server.services.mediaStore.getRendition(key, 'full')).toBeNull();
    }
    expect(await findTablesContaining(server, 'data:image/')).not.toContain('messages');
  });

  test('her texts stay in an ended chat with a member who has left', async () => {
    const { state, partner } = await getChat(suitor, chatId);
    const messages = await listItems(suitor, `chats/${chatId}/messages`);
    expect({ state, partner }).toEqual({
      state: 'ended',
      partner: { id: woman.profileId, isAvailable: false, hasLeft: true },
    });
    expect(messages.map(message => message.text)).toContain('A text that stays.');
  });

  test("others' open screens are told", async () => {
    const isHerRemoval = ({ profileIds }) => profileIds.includes(woman.profileId);
    expect(await suitorSocket.takeEvent('profiles.removed', isHerRemoval)).toEqual({
      profileIds: [woman.profileId],
    });
  });

  test('her session and socket are closed', async () => {
    await expectRefusal(woman.get('/auth/me'), 'unauthorized');
    expect(await ownSocket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  test('her wali and her ward lose their links', async () => {
    expect((await wali.get('/wali/chats')).items).toEqual([]);
    expect(await listItems(ward, 'walis')).toEqual([]);
  });
});
