import { DAY_MS } from '@rifqa/rules';
import {
  getAlert,
  getButton,
  getCard,
  getHeading,
  getMessage,
  getSheet,
  getVisibleText,
  openTab,
  pressButton,
  waitForSocket,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createPair, sendInterest } from '../../support/members.js';
import { openProfile } from '../discover/actions.js';

const MESSAGE = 'I would be glad to speak.';

const getTabBadge = page =>
  page.getByRole('tablist').last().getByRole('tab', { name: 'Interests' }).getByRole('img');

test('an interest arrives live with a badge and a banner that opens it', async ({
  server,
  openPhone,
}) => {
  const [man, woman] = await createPair(server);
  const page = await openPhone(woman);
  await waitForSocket(page);

  await sendInterest(man, woman, MESSAGE);
  await getAlert(page, 'Yusuf sent an interest').click();

  await expect(getVisibleText(page, MESSAGE)).toBeVisible();
  await expect(getTabBadge(page)).toHaveText('1');
  await expect(getCard(page, 'Yusuf')).toContainText('Interest received');
});

test('accepting shows the celebration, which opens the chat', async ({ server, openPhone }) => {
  const [man, woman] = await createPair(server);
  await sendInterest(man, woman, MESSAGE);
  const page = await openPhone(woman);
  await openTab(page, 'Interests');

  await pressButton(page, 'Accept');
  await expect(getHeading(page, 'Interest accepted')).toBeVisible();
  await pressButton(page, 'Open chat');

  await expect(getMessage(page, MESSAGE)).toBeVisible();
});

test('the main button of a profile answers an interest, then opens its chat', async ({
  server,
  openPhone,
}) => {
  const [man, woman] = await createPair(server);
  await sendInterest(man, woman, MESSAGE);
  const page = await openPhone(woman);
  await openProfile(page, 'Yusuf');

  await pressButton(page, 'Answer interest');
  await expect(getSheet(page)).toContainText(MESSAGE);
  await pressButton(page, 'Accept');
  await pressButton(page, 'Not now');
  await expect(getHeading(page, 'About Yusuf')).toBeVisible();
  await pressButton(page, 'Open chat');

  await expect(getMessage(page, MESSAGE)).toBeVisible();
});

test('declining closes the interest and clears the badge', async ({ server, openPhone }) => {
  const [man, woman] = await createPair(server);
  await sendInterest(man, woman);
  const page = await openPhone(woman);
  await openTab(page, 'Interests');
  await expect(getTabBadge(page)).toHaveText('1');

  await pressButton(page, 'Decline');
  await pressButton(getSheet(page), 'Decline');

  await expect(getSheet(page)).toBeHidden();
  await expect(getVisibleText(page, /^Declined$/)).toBeVisible();
  await expect(getTabBadge(page)).toBeHidden();
});

test('retrying an Accept whose response was lost opens the chat', async ({ server, openPhone }) => {
  const [man, woman] = await createPair(server);
  await sendInterest(man, woman, MESSAGE);
  const page = await openPhone(woman);
  await openTab(page, 'Interests');
  // The server gets the request twice, and the app only the second response.
  await page.route('**/accept', route => route.fetch().then(() => route.continue()));

  await pressButton(page, 'Accept');
  await expect(getHeading(page, 'Interest accepted')).toBeVisible();
  await pressButton(page, 'Open chat');

  await expect(getMessage(page, MESSAGE)).toBeVisible();
});

test('accepting an interest that has just expired shows it as expired', async ({
  server,
  openPhone,
}) => {
  const [man, woman] = await createPair(server);
  await sendInterest(man, woman);
  const page = await openPhone(woman);
  await waitForSocket(page);
  await openTab(page, 'Interests');
  await expect(getButton(page, 'Accept')).toBeVisible();

  server.clock.advance(30 * DAY_MS);
  await pressButton(page, 'Accept');

  await expect(getAlert(page, 'This interest is no longer open.')).toBeVisible();
  await expect(getVisibleText(page, /^Expired$/)).toBeVisible();
  await expect(getTabBadge(page)).toBeHidden();
});
