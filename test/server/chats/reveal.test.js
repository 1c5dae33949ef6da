import { expect, test } from 'vitest';
import {
  blockMember,
  deleteProfile,
  getChat,
  getChatPath,
  getMemberPath,
} from '../../support/memberActions.js';
import { addWali, createCouple, createMan, startChat } from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectCouple, endChat } from './support.js';

const server = setUpServer();

const setReveal = (member, chatId, isRevealed) =>
  member.put(`${getChatPath(member, chatId)}/reveal`, { isRevealed });

const getPartnerPhoto = async (member, chatId) => (await getChat(member, chatId)).partner.photo;

const getProfilePhoto = async (viewer, member, query) =>
  (await viewer.get(`${getMemberPath(viewer, member)}?${new URLSearchParams(query)}`)).photo;

async function createRevealedCouple() {
  const couple = await createCouple(server);
  await setReveal(couple.woman, couple.chatId, true);
  return couple;
}

test('photos stay blurred in a chat until she reveals them', async () => {
  const { man, chatId } = await createCouple(server);

  expect(await getChat(man, chatId)).toMatchObject({
    revealTo: [],
    partner: { photo: { isBlurred: true } },
  });
});

test('a reveal clears the list row, the header and the profile opened from the chat', async () => {
  const { man, woman, chatId } = await createRevealedCouple();

  const photos = [
    (await man.get(`${man.path}/chats`)).items[0].partner.photo,
    await getPartnerPhoto(man, chatId),
    await getProfilePhoto(man, woman, { chatId }),
  ];

  for (const photo of photos) expect(photo).toMatchObject({ isBlurred: false, isPrivate: true });
});

test('a revealed photo is served without caching', async () => {
  const { man, chatId } = await createRevealedCouple();

  const { status, headers } = await man.send('GET', (await getPartnerPhoto(man, chatId)).fullUrl);

  expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
});

test('the partner still sees a blurred profile outside the chat', async () => {
  const { man, woman } = await createRevealedCouple();

  expect(await getProfilePhoto(man, woman)).toMatchObject({ isBlurred: true });
});

test("another partner sees blurred photos, even with the revealed chat's id", async () => {
  const { woman, chatId } = await createRevealedCouple();
  const otherMan = await createMan(server);
  const otherChatId = await startChat(otherMan, woman);

  expect(await getPartnerPhoto(otherMan, otherChatId)).toMatchObject({ isBlurred: true });
  expect(await getProfilePhoto(otherMan, woman, { chatId })).toMatchObject({ isBlurred: true });
});

test('revealing and hiding both reach the partner live', async () => {
  const { man, woman, chatId, manSocket } = await connectCouple(server);

  for (const isRevealed of [true, false]) {
    await setReveal(woman, chatId, isRevealed);
    expect(await manSocket.takeEvent('chat.updated')).toEqual({ chatId, scope: man.profileId });
  }
});

test.each([
  ['hiding', ({ woman, chatId }) => setReveal(woman, chatId, false)],
  ['ending the chat', ({ man, chatId }) => endChat(man, chatId)],
  ['blocking', ({ woman, man }) => blockMember(woman, man)],
  ['deleting her profile', ({ woman }) => deleteProfile(woman)],
])('%s takes back the reveal and its signed URLs', async (_, takeBackReveal) => {
  const couple = await createRevealedCouple();
  const { man, chatId } = couple;
  const { fullUrl } = await getPartnerPhoto(man, chatId);

  await takeBackReveal(couple);

  expect(await getChat(man, chatId)).toMatchObject({ revealTo: [] });
  expect(await man.send('GET', fullUrl)).toMatchObject({ code: 'media_unavailable' });
});

test('the man cannot set the reveal', async () => {
  const { man, chatId } = await createCouple(server);

  await expectRefusal(setReveal(man, chatId, true), 'women_only');
});

test('a wali cannot set the reveal', async () => {
  const { woman, chatId } = await createCouple(server);
  const wali = await addWali(server, woman);

  const reveal = setReveal({ ...wali, path: woman.path }, chatId, true);

  await expectRefusal(reveal, 'profile_not_owned');
});

test('an ended chat cannot be revealed', async () => {
  const { woman, chatId } = await createCouple(server);
  await endChat(woman, chatId);

  await expectRefusal(setReveal(woman, chatId, true), 'chat_ended');
});
