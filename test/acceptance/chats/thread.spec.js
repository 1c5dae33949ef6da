import {
  fillField,
  getAlert,
  getButton,
  getMessage,
  openChat,
  pressButton,
  sendText,
} from '../../support/browser/actions.js';
import { getChat } from '../../support/memberActions.js';
import { connectSocket } from '../../support/socketClient.js';
import { expect, getComposer, insertHistory, test } from './support.js';

async function markAllRead(server, member, chatId) {
  const { lastMessage } = await getChat(member, chatId);
  const socket = await connectSocket(server, member);
  await socket.request('chat.read', {
    chatId,
    profileId: member.profileId,
    readAt: lastMessage.sentAt,
  });
}

test('history is paged upward without moving the messages on screen', async ({
  server,
  couple,
  openThread,
}) => {
  await insertHistory(server, couple, 200);
  await markAllRead(server, couple.woman, couple.chatId);
  const page = await openThread(couple.woman, 'Yusuf');
  await expect(getMessage(page, 'Line 199.')).toBeInViewport();
  const heldRequests = [];
  await page.route('**/messages?before=*', route => heldRequests.push(route));
  const oldestMessage = getMessage(page, 'Line 150.');
  const thread = page.getByTestId('thread');
  await thread.hover();
  while (await thread.evaluate(list => list.scrollTop > 0)) await page.mouse.wheel(0, -1500);
  await expect(oldestMessage).toBeInViewport();
  const { y: expectedTop } = await oldestMessage.boundingBox();

  await heldRequests[0].continue();

  await expect(getMessage(page, 'Line 149.')).toBeAttached();
  await expect
    .poll(async () => (await oldestMessage.boundingBox()).y)
    .toBeCloseTo(expectedTop, -0.5);
  expect(heldRequests).toHaveLength(1);
});

test('a chat opens at its unread marker, and a button jumps to the newest', async ({
  server,
  couple,
  openThread,
}) => {
  await markAllRead(server, couple.woman, couple.chatId);
  await insertHistory(server, couple, 70);

  const page = await openThread(couple.woman, 'Yusuf');

  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(getMessage(page, 'Line 1.')).toBeInViewport();
  await pressButton(page, 'Jump to the newest message');
  await expect(getMessage(page, 'Line 70.')).toBeInViewport();
});

test('a sent mark turns to read when the partner reads', async ({ server, couple, openThread }) => {
  const page = await openThread(couple.woman, 'Yusuf');
  await sendText(page, 'How is your family?');
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();

  await markAllRead(server, couple.man, couple.chatId);

  await expect(page.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('the typing sign shows until the message arrives', async ({ couple, openThread }) => {
  const [manPhone, womanPhone] = await Promise.all([
    openThread(couple.man, 'Maryam'),
    openThread(couple.woman, 'Yusuf'),
  ]);

  await fillField(manPhone, 'Message', 'Where do you hope to live?');
  await expect(womanPhone.getByText('Yusuf is typing…')).toBeVisible();
  await pressButton(manPhone, 'Send');

  await expect(getMessage(womanPhone, 'Where do you hope to live?')).toBeVisible();
  await expect(womanPhone.getByText('Yusuf is typing…')).toBeHidden();
});

test('a draft shows in the list and survives a restart', async ({ couple, openThread }) => {
  const page = await openThread(couple.woman, 'Yusuf');
  await fillField(page, 'Message', 'My father would like');

  await pressButton(page, 'Back');
  await expect(getButton(page, /^Yusuf/)).toContainText('My father would like');
  await page.reload();
  await openChat(page, 'Yusuf');

  await expect(getComposer(page)).toHaveValue('My father would like');
});

test('a text can be copied', async ({ couple, openThread }) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openThread(couple.woman, 'Yusuf', { permissions });

  await pressButton(page, 'Assalamu alaikum.');
  await pressButton(page, 'Copy text');

  await expect(getAlert(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Assalamu alaikum.');
});

test('each message has its own text direction', async ({ couple, openThread }) => {
  const page = await openThread(couple.woman, 'Yusuf');

  await couple.manSocket.sendText(couple.chatId, 'MBA کے بعد لاہور میں کام');

  const thread = page.getByTestId('thread');
  await expect(thread.getByText('MBA')).toHaveCSS('direction', 'rtl');
  await expect(thread.getByText('Assalamu alaikum.')).toHaveCSS('direction', 'ltr');
});
