import { DAY_MS } from '@rifqa/rules';
import { describe, expect, test } from 'vitest';
import {
  blockMember,
  deleteProfile,
  getOwnProfile,
  handOverProfile,
  listItems,
  removeBlocks,
  resolveInterest,
  viewMember,
} from '../../support/memberActions.js';
import {
  addProfile,
  createCouple,
  createPair,
  createWoman,
  sendInterest,
} from '../../support/members.js';
import { countOutcomes, expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const server = setUpServer();

async function createInterest() {
  const [man, woman] = await createPair(server);
  return { man, woman, id: (await sendInterest(man, woman, 'Salam from Yusuf.')).id };
}

describe('a new interest', () => {
  test('arrives live', async () => {
    const [man, woman] = await createPair(server);
    const socket = await connectSocket(server, woman);
    const { id } = await sendInterest(man, woman);
    expect(await socket.takeEvent('interest.new')).toMatchObject({
      interestId: id,
      profileId: woman.profileId,
      member: { firstName: 'Yusuf' },
    });
  });

  test('is readable by a free recipient, and makes no chat', async () => {
    const { man, woman } = await createInterest();
    expect(await listItems(woman, 'interests/received')).toMatchObject([
      { state: 'pending', message: 'Salam from Yusuf.', member: { id: man.profileId } },
    ]);
    expect((await getOwnProfile(woman)).pendingInterestCount).toBe(1);
    expect(await listItems(woman, 'chats')).toEqual([]);
  });

  test('holds 1 to 300 code points', async () => {
    const [man, woman] = await createPair(server);
    const message = `${'a'.repeat(299)}🌙`;
    await expectRefusal(sendInterest(man, woman, ' \n'), 'required', { field: 'message' });
    await expectRefusal(sendInterest(man, woman, `${message}a`), 'too_long', { field: 'message' });
    await sendInterest(man, woman, ` ${message} `);
    expect(await listItems(man, 'interests/sent')).toMatchObject([{ message }]);
  });

  test('is created once by concurrent requests', async () => {
    const [man, woman] = await createPair(server);
    const requests = startConcurrently(4, () => sendInterest(man, woman));
    expect(await countOutcomes(requests)).toEqual({ ok: 1, interest_exists: 3 });
  });

  test('is refused in both directions after an acceptance, even once the chat has ended', async () => {
    const { man, woman, chatId } = await createCouple(server);
    await man.post(`${man.path}/chats/${chatId}/end`, {});
    await expectRefusal(sendInterest(man, woman), 'interest_exists');
    await expectRefusal(sendInterest(woman, man), 'interest_exists');
  });
});

describe('an answer', () => {
  test("opens a chat with the interest's message", async () => {
    const { man, woman, id } = await createInterest();
    const socket = await connectSocket(server, man);
    const { chatId } = await resolveInterest(woman, id, 'accept');
    expect(await socket.takeEvent('interest.accepted')).toMatchObject({ chatId });
    expect(await listItems(man, `chats/${chatId}/messages`)).toMatchObject([
      { text: 'Salam from Yusuf.', senderProfileId: man.profileId },
    ]);
  });

  test('is implied by concurrent mutual interests, which open one chat with both messages', async () => {
    const [man, woman] = await createPair(server);
    await Promise.all([sendInterest(man, woman, 'His.'), sendInterest(woman, man, 'Hers.')]);
    const chats = await listItems(man, 'chats');
    expect(chats).toHaveLength(1);
    const messages = await listItems(man, `chats/${chats[0].id}/messages`);
    expect(messages.map(message => message.text).sort()).toEqual(['Hers.', 'His.']);
  });

  test('wins alone among concurrent ones', async () => {
    const { man, woman, id } = await createInterest();
    const outcomes = await countOutcomes([
      resolveInterest(woman, id, 'accept'),
      resolveInterest(woman, id, 'accept'),
      resolveInterest(woman, id, 'decline'),
      resolveInterest(man, id, 'withdraw'),
    ]);
    const [{ state }] = await listItems(man, 'interests/sent');
    expect(outcomes).toEqual({ ok: 1, interest_closed: 3 });
    expect(await listItems(man, 'chats')).toHaveLength(state === 'accepted' ? 1 : 0);
  });

  test('leaves no open chat when it races a block', async () => {
    const { man, woman, id } = await createInterest();
    await Promise.allSettled([resolveInterest(woman, id, 'accept'), blockMember(man, woman)]);
    expect((await listItems(woman, 'chats')).map(chat => chat.state)).not.toContain('active');
  });

  test('is refused from the wrong side and from a third member', async () => {
    const { man, woman, id } = await createInterest();
    await expectRefusal(resolveInterest(man, id, 'accept'), 'not_found');
    await expectRefusal(resolveInterest(woman, id, 'withdraw'), 'not_found');
    await expectRefusal(resolveInterest(await createWoman(server), id, 'accept'), 'not_found');
  });
});

describe('after 30 days an interest', () => {
  test('is expired and cannot be accepted', async () => {
    const { woman, id } = await createInterest();
    server.clock.advance(30 * DAY_MS);
    expect(await listItems(woman, 'interests/received')).toMatchObject([{ state: 'expired' }]);
    await expectRefusal(resolveInterest(woman, id, 'accept'), 'interest_closed');
  });

  test('is replaced by one of several concurrent new ones', async () => {
    const { man, woman } = await createInterest();
    server.clock.advance(30 * DAY_MS);
    const requests = startConcurrently(3, () => sendInterest(man, woman));
    expect(await countOutcomes(requests)).toEqual({ ok: 1, interest_exists: 2 });
  });
});

describe('the wait', () => {
  test.each([
    ['decline', 'woman'],
    ['withdraw', 'man'],
  ])('after %s lasts 30 days', async (action, actor) => {
    const interest = await createInterest();
    const { man, woman, id } = interest;
    await resolveInterest(interest[actor], id, action);
    server.clock.advance(29 * DAY_MS);
    const { waitEndsAt } = await viewMember(man, woman);
    await expectRefusal(sendInterest(man, woman), 'interest_wait', { retryAt: waitEndsAt });
    server.clock.advance(DAY_MS);
    expect(await sendInterest(man, woman)).toHaveProperty('id');
  });

  test('does not bind the member who declined', async () => {
    const { man, woman, id } = await createInterest();
    await resolveInterest(woman, id, 'decline');
    expect(await sendInterest(woman, man)).toMatchObject({ chatId: null });
  });

  test("binds the account's later profiles", async () => {
    const { man, woman, id } = await createInterest();
    await resolveInterest(woman, id, 'decline');
    await deleteProfile(man);
    await expectRefusal(sendInterest(await addProfile(man), woman), 'interest_wait');
  });

  test('is not avoided by blocking and unblocking the recipient', async () => {
    const { man, woman } = await createInterest();
    await blockMember(man, woman);
    await removeBlocks(man);
    await expectRefusal(sendInterest(man, woman), 'interest_wait');
  });

  test('binds the account that receives the profile in a handover', async () => {
    const [man, parent] = await createPair(server, { createdFor: 'daughter' });
    await resolveInterest(man, (await sendInterest(parent, man)).id, 'decline');
    const daughter = await handOverProfile(server, parent);
    await deleteProfile(daughter);
    const newProfile = await addProfile(daughter, { gender: 'female' });
    await expectRefusal(sendInterest(newProfile, man), 'interest_wait');
  });
});
