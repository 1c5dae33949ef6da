import sql from 'sql-template-tag';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildAccountLock, raceBehindLock } from '../../support/lockQueue.js';
import {
  blockMember,
  createParent,
  getChat,
  getOwnProfile,
  handOverProfile,
  inviteSubject,
  listNotices,
  NEW_ACCOUNT_FORM,
  openUrl,
  sendVoiceNote,
  submitForm,
  viewMember,
} from '../../support/memberActions.js';
import {
  addWali,
  createAccount,
  createMan,
  createPair,
  createWoman,
  generateEmail,
  LEEDS,
  signIn,
  startChat,
} from '../../support/members.js';
import { expectRefusal, startConcurrently } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const server = setUpServer();

const confirmHandover = (parent, email) => parent.post(`${parent.path}/handover`, { email });
const acceptInvitation = link => submitForm(server, link, NEW_ACCOUNT_FORM);

async function offerHandover(email = generateEmail()) {
  const parent = await createParent(server);
  const { link } = await inviteSubject(server, parent, 'handover', email);
  return { parent, link, email };
}

describe('an offer', () => {
  test('is refused for a profile that its subject runs', async () => {
    await expectRefusal(
      inviteSubject(server, await createWoman(server), 'handover'),
      'handover_unavailable',
    );
  });

  test('needs the emailed token, not only a matching address', async () => {
    const { parent, email } = await offerHandover((await createAccount(server)).email);
    await expectRefusal(confirmHandover(parent, email), 'handover_unavailable');
  });

  test("needs an existing account's password", async () => {
    const { parent, link, email } = await offerHandover((await createAccount(server)).email);
    expect(
      (await submitForm(server, link, { password: 'not her password', consent: true })).status,
    ).toBe(400);
    await expectRefusal(confirmHandover(parent, email), 'handover_unavailable');
  });

  test('cannot be accepted by someone who has a profile of their own', async () => {
    const { link } = await offerHandover((await createWoman(server)).email);
    expect((await acceptInvitation(link)).body).toContain(
      'You already have a profile of your own.',
    );
  });

  test('is accepted once when its form is submitted concurrently', async () => {
    const { link } = await offerHandover();
    const responses = await Promise.all(startConcurrently(3, () => acceptInvitation(link)));
    expect(responses.map(response => response.status).sort()).toEqual([200, 410, 410]);
  });

  test('gives no access before the creator confirms', async () => {
    const { parent, link, email } = await offerHandover();
    await acceptInvitation(link);
    const daughter = await signIn(server, email);
    expect((await daughter.get('/auth/me')).awaitedHandovers).toEqual([{ firstName: 'Maryam' }]);
    await expectRefusal(daughter.get(`${parent.path}/chats`), 'profile_not_owned');
  });

  test('is confirmed only for the recipient who accepted', async () => {
    const { parent, link } = await offerHandover();
    await acceptInvitation(link);
    await expectRefusal(confirmHandover(parent, generateEmail()), 'handover_unavailable');
  });

  test('tells a waiting recipient when it is cancelled', async () => {
    const daughter = await createAccount(server);
    const socket = await connectSocket(server, daughter);
    const { parent, link } = await offerHandover(daughter.email);
    await acceptInvitation(link);
    await socket.takeEvent('account.updated');
    await parent.delete(`${parent.path}/invitations/handover`);
    await socket.takeEvent('account.updated');
    expect((await daughter.get('/auth/me')).awaitedHandovers).toEqual([]);
  });
});

describe('after a handover', () => {
  let man, parent, parentSocket, daughter, uncle, chatId, mediaKey, parentUrls;

  beforeAll(async () => {
    [man, parent] = await createPair(server, {
      createdFor: 'daughter',
      position: { lat: 51.5, lng: -0.1 },
    });
    chatId = await startChat(man, parent);
    uncle = await addWali(server, parent);
    await addWali(server, parent, { email: parent.email });
    parentSocket = await connectSocket(server, parent);
    ({ mediaKey } = await sendVoiceNote(parent, parentSocket, chatId));
    parentUrls = [
      (await parent.get(`/media/${mediaKey}`)).url,
      (await getOwnProfile(parent)).photo.fullUrl,
    ];
    daughter = await handOverProfile(server, parent);
  });

  test('the card still names the creator, and says that its subject runs it', async () => {
    expect(await viewMember(man, daughter)).toMatchObject({
      createdBy: 'parent',
      isHandedOver: true,
    });
  });

  test('the recipient has the photos and the chat media', async () => {
    for (const key of [daughter.photoKeys[0], mediaKey]) {
      expect((await daughter.get(`/media/${key}`)).url).toMatch(/\/full$/);
    }
  });

  test("the position is no longer that of the creator's phone", async () => {
    expect((await getOwnProfile(daughter)).position).toEqual({ lat: LEEDS.lat, lng: LEEDS.lng });
  });

  test('the chat has a notice', async () => {
    expect(await listNotices(man, chatId)).toEqual(['supervision_started', 'handed_over']);
  });

  test('another wali keeps his access', async () => {
    expect((await uncle.get('/wali/chats')).items).toMatchObject([{ id: chatId }]);
  });

  test('the creator has no API access, as owner or as wali', async () => {
    await expectRefusal(getChat(parent, chatId), 'profile_not_owned');
    await expectRefusal(parent.get(`/wali/chats/${chatId}`), 'chat_unavailable');
  });

  test("the creator's signed URLs are refused", async () => {
    for (const url of parentUrls) expect((await openUrl(server, url)).status).toBe(404);
  });

  test("the creator's open socket cannot send", async () => {
    await expectRefusal(parentSocket.sendText(chatId, 'From the parent.'), 'chat_unavailable');
  });

  test("the creator's open socket receives no message", async () => {
    const daughterSocket = await connectSocket(server, daughter);
    await (await connectSocket(server, man)).sendText(chatId, 'For Maryam.');
    await daughterSocket.takeEvent('message.new');
    await parentSocket.flushFrames();
    expect(JSON.stringify(parentSocket.frames)).not.toContain('For Maryam.');
  });
});

describe('blocks', () => {
  test.each([
    ['of', (man, parent) => blockMember(man, parent)],
    ['by', (man, parent) => blockMember(parent, man)],
  ])('a block %s the profile follows it', async (_, createBlock) => {
    const [man, parent] = await createPair(server, { createdFor: 'daughter' });
    await createBlock(man, parent);
    await expectRefusal(
      viewMember(man, await handOverProfile(server, parent)),
      'profile_unavailable',
    );
  });

  test('a chat with someone whom the recipient has blocked ends', async () => {
    const [man, parent] = await createPair(server, { createdFor: 'daughter' });
    const chatId = await startChat(man, parent);
    const recipient = await createWoman(server, { createdFor: 'sibling' });
    await blockMember(recipient, man);
    await handOverProfile(server, parent, recipient.email);
    expect((await getChat(man, chatId)).state).toBe('ended');
  });
});

describe('during a handover', () => {
  async function prepareHandover() {
    const { parent, link, email } = await offerHandover();
    await acceptInvitation(link);
    return { parent, email, man: await createMan(server) };
  }

  test('a block of the profile binds its new owner', async () => {
    const { parent, email, man } = await prepareHandover();
    await raceBehindLock(
      server,
      buildAccountLock(parent),
      () => confirmHandover(parent, email),
      () => blockMember(man, parent),
    );
    await expectRefusal(viewMember(man, parent), 'profile_unavailable');
  });

  test('a voice note that the creator sends moves with the profile', async () => {
    const { parent, email, man } = await prepareHandover();
    const chatId = await startChat(man, parent);
    const socket = await connectSocket(server, parent);
    await raceBehindLock(
      server,
      sql`lock table messages in share mode`,
      () => sendVoiceNote(parent, socket, chatId),
      () => confirmHandover(parent, email),
    );
    const { mediaKey } = await socket.takeEvent('message.new');
    await expectRefusal(parent.get(`/media/${mediaKey}`), 'media_unavailable');
  });
});

test('a wali-only account becomes a member by receiving a profile', async () => {
  const wali = await addWali(server, await createWoman(server));
  await handOverProfile(server, await createMan(server, { createdFor: 'son' }), wali.email);
  expect(await wali.get('/auth/me')).toMatchObject({
    role: 'member',
    wards: [{ firstName: 'Maryam' }],
  });
});
