import { LIMITS } from '@rifqa/rules';
import { beforeAll, expect, test } from 'vitest';
import { getChat } from '../../support/memberActions.js';
import { addProfile, createMan } from '../../support/members.js';
import { setUpServer } from '../../support/setUpServer.js';
import { connectSocket } from '../../support/socketClient.js';
import { connectCouple, generateTexts, getMessagePage, sendTexts } from './support.js';

const PAGE_SIZE = LIMITS.messagePageSize;
const server = setUpServer();
let man, woman, chatId, messages;

// The thread holds the opening message and two full pages.
beforeAll(async () => {
  const { manSocket, ...couple } = await connectCouple(server);
  ({ man, woman, chatId } = couple);
  messages = [(await getChat(woman, chatId)).lastMessage];
  for (const socket of [manSocket, await connectSocket(server, man)]) {
    messages.push(...(await sendTexts(socket, chatId, generateTexts(PAGE_SIZE))));
  }
});

const getPage = query => getMessagePage(woman, chatId, query);

test("a chat opens with the interest's message", () => {
  expect(messages[0]).toMatchObject({
    sequence: 1,
    senderProfileId: man.profileId,
    text: 'Assalamu alaikum.',
  });
});

test('the first page holds the newest messages, oldest first', async () => {
  expect(await getPage()).toEqual({ items: messages.slice(-PAGE_SIZE), hasMore: true });
});

test('paging upward returns each message once', async () => {
  const newest = await getPage();
  const middle = await getPage({ before: newest.items[0].sentAt });
  const oldest = await getPage({ before: middle.items[0].sentAt });

  expect([oldest, middle, newest].flatMap(page => page.items)).toEqual(messages);
  expect(oldest.hasMore).toBe(false);
});

test('catch-up returns each message after the last sentAt once', async () => {
  const first = await getPage({ after: messages[0].sentAt });
  const second = await getPage({ after: first.items.at(-1).sentAt });

  expect([...first.items, ...second.items]).toEqual(messages.slice(1));
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
});

test('catch-up is empty when nothing was missed', async () => {
  expect(await getPage({ after: messages.at(-1).sentAt })).toEqual({ items: [], hasMore: false });
});

test('after and before together return the gap between them', async () => {
  const { items } = await getPage({ after: messages[2].sentAt, before: messages[6].sentAt });

  expect(items).toEqual(messages.slice(3, 6));
});

test.each(['yesterday', '2027-02-30T00:00:00.000Z', ''])(
  'the time "%s" is refused',
  async after => {
    await expect(getPage({ after })).rejects.toMatchObject({ code: 'invalid', field: 'after' });
  },
);

test('the list shows the partner, the last message and a capped unread count', async () => {
  const { items } = await woman.get(`${woman.path}/chats`);

  expect(items).toMatchObject([
    {
      id: chatId,
      partner: { id: man.profileId, firstName: 'Yusuf' },
      lastMessage: messages.at(-1),
      unreadCount: LIMITS.unreadCountMax,
    },
  ]);
});

test.each([
  ['another account', () => createMan(server), 'chat_unavailable'],
  ["a member's other profile", () => addProfile(man, { createdFor: 'son' }), 'chat_unavailable'],
  ['a member on the wali routes', () => ({ ...man, path: '/wali' }), 'chat_unavailable'],
  ["a member on the partner's routes", () => ({ ...man, path: woman.path }), 'profile_not_owned'],
])('%s can read neither the chat nor its messages', async (_, createClient, code) => {
  const client = await createClient();

  await expect(getChat(client, chatId)).rejects.toMatchObject({ code });
  await expect(getMessagePage(client, chatId)).rejects.toMatchObject({ code });
});
