import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  getChat,
  listItems,
  listNotices,
  openUrl,
  revokeWali,
  sendVoiceNote,
  uploadImage,
  viewMember,
} from '../../support/memberActions.js';
import {
  addWali,
  buildAnswers,
  createCouple,
  createWoman,
  startChat,
} from '../../support/members.js';
import { expectRefusal } from '../../support/refusals.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';

const server = setUpServer();

const listChatIds = async wali => (await wali.get('/wali/chats')).items.map(chat => chat.id);

async function createSupervisedChat() {
  const couple = await createCouple(server);
  return { ...couple, wali: await addWali(server, couple.woman) };
}

describe('a wali who is invited after a chat began', () => {
  let man, woman, chatId, wali;
  beforeAll(async () => {
    ({ man, woman, chatId, wali } = await createSupervisedChat());
  });

  test('reads its history', async () => {
    const { items } = await wali.get(`/wali/chats/${chatId}/messages`);
    expect(items[0]).toMatchObject({ text: 'Assalamu alaikum.', senderProfileId: man.profileId });
  });

  test('is announced to the suitor, without his name', async () => {
    expect(await listNotices(man, chatId)).toEqual(['supervision_started']);
    expect(await getChat(man, chatId)).toMatchObject({ isSupervised: true, waliNames: [] });
    expect((await viewMember(man, woman)).isSupervised).toBe(true);
  });

  test('receives a voice note live and can download it', async () => {
    const waliSocket = await connectSocket(server, wali);
    await sendVoiceNote(man, await connectSocket(server, man), chatId);
    const { mediaKey, durationSec } = await waliSocket.takeEvent('message.new');
    const { url } = await wali.get(`/media/${mediaKey}`);
    expect(durationSec).toBe(7);
    expect((await openUrl(server, url)).status).toBe(200);
  });

  test('cannot write, as himself or as his ward', async () => {
    for (const profileId of [undefined, woman.profileId]) {
      const socket = await connectSocket(server, { ...wali, profileId });
      await expectRefusal(socket.sendText(chatId, 'Salam.'), 'wali_read_only');
    }
  });

  test("sees the suitor's public profile and photo", async () => {
    const suitor = await wali.get(`/wali/chats/${chatId}/suitor`);
    expect(suitor).toMatchObject({ firstName: 'Yusuf', distance: null });
    expect((await openUrl(server, suitor.photo.fullUrl)).status).toBe(200);
  });

  test.each(['explore/likes', 'explore/visits', 'interests/received'])(
    'cannot read her %s',
    async listPath => {
      await expectRefusal(wali.get(`${woman.path}/${listPath}`), 'profile_not_owned');
    },
  );

  test('can neither upload nor create a profile', async () => {
    await expectRefusal(uploadImage(wali), 'wali_read_only');
    await expectRefusal(
      wali.post('/profiles', buildAnswers({ photoKeys: [randomUUID()] })),
      'wali_read_only',
    );
  });

  test("reaches no other woman's chat or media", async () => {
    const otherWoman = await createWoman(server);
    const otherChatId = await startChat(man, otherWoman);
    const { mediaKey } = await sendVoiceNote(man, await connectSocket(server, man), otherChatId);
    await expectRefusal(wali.get(`/wali/chats/${otherChatId}/messages`), 'chat_unavailable');
    await expectRefusal(wali.get(`/media/${mediaKey}`), 'media_unavailable');
    await expectRefusal(wali.get(`/media/${otherWoman.photoKeys[0]}`), 'media_unavailable');
  });
});

test('a wali ends a chat for both members', async () => {
  const { man, woman, chatId, wali } = await createSupervisedChat();
  await wali.post(`/wali/chats/${chatId}/end`, {});
  for (const member of [man, woman]) {
    expect(await getChat(member, chatId)).toMatchObject({ state: 'ended', endedBy: 'wali' });
  }
});

test('a wali with two wards keeps the second when the first revokes', async () => {
  const { man, woman, chatId, wali } = await createSupervisedChat();
  const sister = await createWoman(server);
  await addWali(server, sister, { email: wali.email });
  const sisterChatId = await startChat(man, sister);
  expect(await listChatIds(wali)).toEqual([sisterChatId, chatId]);
  await revokeWali(woman, wali.email);
  expect(await listChatIds(wali)).toEqual([sisterChatId]);
});

describe('revoking in mid-chat', () => {
  let man, woman, chatId, wali, manSocket, waliSocket, signedUrls;
  beforeAll(async () => {
    ({ man, woman, chatId, wali } = await createSupervisedChat());
    manSocket = await connectSocket(server, man);
    waliSocket = await connectSocket(server, wali);
    const { mediaKey } = await sendVoiceNote(man, manSocket, chatId);
    const suitor = await wali.get(`/wali/chats/${chatId}/suitor`);
    signedUrls = [(await wali.get(`/media/${mediaKey}`)).url, suitor.photo.fullUrl];
    await revokeWali(woman, wali.email);
  });

  test('ends API access', async () => {
    await expectRefusal(wali.get(`/wali/chats/${chatId}/messages`), 'chat_unavailable');
    await expectRefusal(wali.post(`/wali/chats/${chatId}/end`, {}), 'chat_unavailable');
  });

  test('invalidates his signed URLs', async () => {
    for (const url of signedUrls) expect((await openUrl(server, url)).status).toBe(404);
  });

  test('stops delivery to his open socket', async () => {
    const { id } = await manSocket.sendText(chatId, 'After the revocation.');
    await manSocket.takeEvent('message.new', message => message.id === id);
    await waliSocket.flushFrames();
    expect(JSON.stringify(waliSocket.frames)).not.toContain(id);
  });

  test('adds a notice', async () => {
    expect(await listNotices(man, chatId)).toEqual(['supervision_started', 'supervision_stopped']);
    expect((await getChat(man, chatId)).isSupervised).toBe(false);
  });
});

describe('with two walis', () => {
  test('no notice says that supervision stopped while one remains', async () => {
    const { man, woman, chatId, wali } = await createSupervisedChat();
    await addWali(server, woman);
    await revokeWali(woman, wali.email);
    expect(await listNotices(man, chatId)).toEqual(['supervision_started']);
  });

  test('one notice is added when both leave concurrently', async () => {
    const { man, woman, chatId, wali } = await createSupervisedChat();
    const secondWali = await addWali(server, woman);
    await Promise.all([wali, secondWali].map(({ email }) => revokeWali(woman, email)));
    expect(await listNotices(man, chatId)).toEqual(['supervision_started', 'supervision_stopped']);
  });
});

test('a wali can step down', async () => {
  const { woman, wali } = await createSupervisedChat();
  const [{ linkId }] = (await wali.get('/auth/me')).wards;
  await wali.delete(`/wali/wards/${linkId}`);
  expect(await listChatIds(wali)).toEqual([]);
  expect(await listItems(woman, 'walis')).toMatchObject([{ endReason: 'stepped_down' }]);
});

test('a suitor cannot end the link', async () => {
  const { man, woman } = await createSupervisedChat();
  const [{ id }] = await listItems(woman, 'walis');
  await expectRefusal(man.delete(`${man.path}/walis/${id}`), 'not_found');
  await expectRefusal(man.delete(`/wali/wards/${id}`), 'not_found');
});
