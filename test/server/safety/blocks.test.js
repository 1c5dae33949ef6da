import { beforeAll, describe, expect, test } from 'vitest';
import {
  blockMember,
  deleteProfile,
  getChat,
  getOwnProfile,
  likeMember,
  listItems,
  openUrl,
  removeBlocks,
  resolveInterest,
  viewMember,
  visitMember,
} from '../../support/memberActions.js';
import {
  addProfile,
  createCouple,
  createPair,
  sendInterest,
  startChat,
} from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const server = setUpServer();

describe.each([
  ['blocker', (man, woman) => [woman, man]],
  ['blocked member', (man, woman) => [man, woman]],
])('the %s', (_, chooseSides) => {
  let viewer, member, photo;
  beforeAll(async () => {
    const [man, woman] = await createPair(server);
    [viewer, member] = chooseSides(man, woman);
    await Promise.all([
      likeMember(viewer, member),
      likeMember(member, viewer),
      visitMember(member, viewer),
      sendInterest(member, viewer),
    ]);
    ({ photo } = await viewMember(viewer, member));
    await blockMember(woman, man);
  });

  test.each([
    ['open', viewMember],
    ['like', likeMember],
    ['visit', visitMember],
    ['send an interest to', sendInterest],
  ])('cannot %s the other', async (action, contactMember) => {
    await expectRefusal(contactMember(viewer, member), 'profile_unavailable');
  });

  test.each([
    'explore/likes',
    'explore/liked',
    'explore/visits',
    'explore/interests',
    'interests/received',
  ])('has no entry in %s', async listPath => {
    expect(await listItems(viewer, listPath)).toEqual([]);
  });

  test("cannot download the other's photo", async () => {
    expect((await openUrl(server, photo.cardUrl)).status).toBe(404);
  });

  test('cannot reach the other through a second profile', async () => {
    const { gender } = await getOwnProfile(viewer);
    const sibling = await addProfile(viewer, { createdFor: 'sibling', gender });
    await expectRefusal(sendInterest(sibling, member), 'profile_unavailable');
  });
});

test('the blocked member sees only an ended chat', async () => {
  const { man, woman, chatId } = await createCouple(server);
  const socket = await connectSocket(server, man);
  await blockMember(woman, man);
  expect(await socket.takeEvent('chat.ended')).toMatchObject({ chatId });
  await expectRefusal(socket.sendText(chatId, 'Salam?'), 'chat_ended');
  expect(JSON.stringify([socket.frames, await getChat(man, chatId)])).not.toMatch(/block/i);
  expect((await man.get('/account/blocks')).items).toEqual([]);
});

test("a block ends the chats with the account's other profiles", async () => {
  const [man, woman] = await createPair(server);
  const chatId = await startChat(await addProfile(man, { createdFor: 'sibling' }), woman);
  await blockMember(woman, man);
  expect((await getChat(woman, chatId)).state).toBe('ended');
});

test('blocking a deleted profile binds the account that ran it', async () => {
  const { man, woman } = await createCouple(server);
  await deleteProfile(man);
  await blockMember(woman, man);
  await expectRefusal(sendInterest(await addProfile(man), woman), 'profile_unavailable');
});

test('a repeated block succeeds and is listed once', async () => {
  const [man, woman] = await createPair(server);
  await blockMember(woman, man);
  await blockMember(woman, man);
  expect((await woman.get('/account/blocks')).items).toMatchObject([{ firstName: 'Yusuf' }]);
});

describe('unblocking', () => {
  test('restores visibility but not the chat', async () => {
    const { man, woman, chatId } = await createCouple(server);
    await blockMember(woman, man);
    await removeBlocks(woman);
    expect((await viewMember(man, woman)).id).toBe(woman.profileId);
    expect((await getChat(man, chatId)).state).toBe('ended');
  });

  test('does not restore a cancelled interest', async () => {
    const [man, woman] = await createPair(server);
    const { id } = await sendInterest(man, woman);
    await blockMember(woman, man);
    await removeBlocks(woman);
    await expectRefusal(resolveInterest(woman, id, 'accept'), 'interest_closed');
  });

  test("leaves the other side's block in force", async () => {
    const { man, woman } = await createCouple(server);
    await Promise.all([blockMember(woman, man), blockMember(man, woman)]);
    await removeBlocks(man);
    await expectRefusal(viewMember(man, woman), 'profile_unavailable');
  });

  test('is refused to the blocked member', async () => {
    const [man, woman] = await createPair(server);
    await blockMember(woman, man);
    const [{ id }] = (await woman.get('/account/blocks')).items;
    await expectRefusal(man.delete(`/account/blocks/${id}`), 'not_found');
  });
});
