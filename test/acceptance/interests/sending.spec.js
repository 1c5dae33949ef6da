import {
  closeSheet,
  fillField,
  getAlert,
  getButton,
  getCard,
  getHeading,
  getSheet,
  getVisibleText,
  openSegment,
  openTab,
  pressButton,
  waitForSocket,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { listItems, resolveInterest } from '../../support/memberActions.js';
import { createMan, createPair, sendInterest } from '../../support/members.js';
import { openProfile } from '../discover/actions.js';
import { createNumberedWomen } from '../discover/population.js';

async function openComposer(page, firstName) {
  await openProfile(page, firstName);
  await pressButton(page, 'Send interest');
}

async function submitMessage(page, message) {
  await fillField(page, 'Your message', message);
  await pressButton(getSheet(page), 'Send interest');
}

test('check 6: a free member’s sixth interest is refused with an upgrade prompt', async ({
  server,
  openPhone,
}) => {
  const [man] = await Promise.all([createMan(server), createNumberedWomen(server, 6)]);
  for (const { id } of (await listItems(man, 'discover')).slice(1)) {
    await sendInterest(man, { profileId: id });
  }
  const page = await openPhone(man);
  await openComposer(page, 'Nur 1,');
  await expect(getSheet(page)).toContainText('0 of 5 left to send today');

  await submitMessage(page, 'Assalamu alaikum.');

  await expect(getHeading(page, 'That is all for today')).toBeVisible();
  expect(await listItems(man, 'interests/sent')).toHaveLength(5);
  await pressButton(page, 'Upgrade to Premium');
  await expect(getHeading(page, 'Rifqa Premium')).toBeVisible();
});

test('the composer refuses 301 characters and sends 300', async ({ server, openPhone }) => {
  const message = `${'a'.repeat(299)}🌙`;
  const [man, woman] = await createPair(server);
  const page = await openPhone(man);
  await openComposer(page, 'Maryam');

  await submitMessage(page, `a${message}`);
  await expect(getSheet(page)).toContainText('301 / 300');
  await expect(getAlert(page, 'This is too long.')).toBeVisible();
  await submitMessage(page, message);

  await expect(getButton(page, 'Interest sent')).toBeVisible();
  await expect(getCard(page, 'Maryam')).toContainText('Interest sent');
  expect(await listItems(woman, 'interests/received')).toMatchObject([{ message }]);
});

test('an opener starts a message that is kept when the composer closes', async ({
  server,
  openPhone,
}) => {
  const [man] = await createPair(server, { profession: 'Pharmacist' });
  const page = await openPhone(man);
  await openComposer(page, 'Maryam');

  await pressButton(page, 'Work');
  await closeSheet(page);
  await pressButton(page, 'Send interest');

  await expect(page.getByRole('textbox')).toHaveValue(/^Assalamu alaikum\. .*Pharmacist/);
});

test('withdrawing an interest starts the wait before the next', async ({ server, openPhone }) => {
  const [man, woman] = await createPair(server);
  await sendInterest(man, woman);
  const page = await openPhone(man);
  await openProfile(page, 'Maryam');
  await pressButton(page, 'Interest sent');
  await expect(getVisibleText(page, '30 days left')).toBeVisible();

  await pressButton(page, 'Withdraw');
  await pressButton(getSheet(page), 'Withdraw');

  await expect(getVisibleText(page, 'Withdrawn')).toBeVisible();
  await pressButton(page, /^Maryam/);
  await expect(getVisibleText(page, 'You can write to this person again on')).toBeVisible();
});

test('an acceptance arrives live, and its banner opens the chat', async ({ server, openPhone }) => {
  const [man, woman] = await createPair(server);
  const { id } = await sendInterest(man, woman);
  const page = await openPhone(man);
  await openTab(page, 'Interests');
  await openSegment(page, 'Sent');
  await waitForSocket(page);

  await resolveInterest(woman, id, 'accept');

  await expect(getButton(page, 'Open chat')).toBeVisible();
  await getAlert(page, 'Maryam accepted your interest').click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});
