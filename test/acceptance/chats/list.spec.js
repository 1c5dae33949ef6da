import { SECOND_MS } from '@rifqa/rules';
import {
  fillField,
  getAlert,
  getButton,
  getMessage,
  getVisibleText,
  openTab,
  pressButton,
} from '../../support/browser/actions.js';
import { resolveInterest } from '../../support/memberActions.js';
import { createMan, sendInterest, startChat } from '../../support/members.js';
import { submitSignIn } from '../accounts/accountActions.js';
import { expect, test } from './support.js';

test.beforeEach(async ({ server, couple }) => {
  await startChat(await createMan(server, { firstName: 'Idris' }), couple.woman);
});

test('a new message moves its chat to the top and counts as unread', async ({
  couple,
  openPhone,
}) => {
  const page = await openPhone(couple.woman);
  await openTab(page, 'Chats');
  const { y: firstRowTop } = await getButton(page, /^Idris/).boundingBox();
  const row = getButton(page, /^Yusuf/);

  await couple.manSocket.sendText(couple.chatId, 'May I call your father?');

  await expect(row).toContainText('May I call your father?');
  await expect(row.getByRole('img', { name: '2 new' })).toBeVisible();
  await expect(page.getByRole('tab', { name: '3 new Chats' })).toBeVisible();
  await expect.poll(async () => (await row.boundingBox()).y).toBe(firstRowTop);
});

test('search narrows the list', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.woman);
  await openTab(page, 'Chats');

  await fillField(page, 'Search', 'idr');

  await expect(getButton(page, /^Yusuf/)).toBeHidden();
  await expect(getButton(page, /^Idris/)).toBeVisible();
});

test('a list that does not load offers Retry', async ({ couple, openPhone }) => {
  const page = await openPhone();
  await page.clock.install();
  await page.route('**/chats', () => {});
  await pressButton(page, 'Sign in');
  await submitSignIn(page, couple.woman.email);
  await openTab(page, 'Chats');

  await page.clock.fastForward(10 * SECOND_MS);

  await expect(getVisibleText(page, 'This is taking longer than usual.')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('a message in another chat shows a banner that opens it', async ({ couple, openThread }) => {
  const page = await openThread(couple.woman, 'Idris');

  await couple.manSocket.sendText(couple.chatId, 'May I call your father?');
  await getAlert(page, 'New message from Yusuf').click();

  await expect(getMessage(page, 'May I call your father?')).toBeVisible();
});

test('an acceptance shows a banner that opens the new chat', async ({
  server,
  couple,
  openThread,
}) => {
  const bilal = await createMan(server, { firstName: 'Bilal' });
  const interest = await sendInterest(couple.woman, bilal, 'We both teach.');
  const page = await openThread(couple.woman, 'Idris');

  await resolveInterest(bilal, interest.id, 'accept');
  await getAlert(page, 'Bilal accepted your interest').click();

  await expect(getMessage(page, 'We both teach.')).toBeVisible();
});
