import { createModerator } from '../../../server/src/features/moderation/moderators.js';
import {
  chooseOption,
  closeSheet,
  fillField,
  getAlert,
  getCard,
  getHeading,
  getSheet,
  getVisibleText,
  openSettings,
  openTab,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { blockMember } from '../../support/memberActions.js';
import { createPair, generateEmail, PASSWORD, sendInterest } from '../../support/members.js';
import { openProfile } from '../discover/actions.js';

const DETAILS = 'He asked me to pay for a visa.';

async function fillReport(page) {
  await pressButton(page, 'More options');
  await pressButton(page, 'Report');
  await chooseOption(page, 'Asks for money');
  await fillField(page, 'More details (optional)', DETAILS);
}

async function signInToConsole(page, server) {
  const email = generateEmail();
  await createModerator(server.services, { email, password: PASSWORD });
  await page.goto(`${server.previewUrl}/console`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await pressButton(page, 'Sign in');
}

test('a block closes the profile and hides each side from the other at once', async ({
  server,
  openPhone,
}) => {
  const [man, woman] = await createPair(server);
  const [hisPage, herPage] = [await openPhone(man), await openPhone(woman)];
  await openProfile(hisPage, 'Maryam');
  await openProfile(herPage, 'Yusuf');

  await pressButton(herPage, 'More options');
  await pressButton(herPage, 'Block');
  await expect(getHeading(herPage, 'Block Yusuf?')).toBeVisible();
  await pressButton(herPage, 'Block');

  await expect(getHeading(herPage, 'No profiles match')).toBeVisible();
  await expect(getHeading(hisPage, 'This profile is no longer here')).toBeVisible();
});

test('unblocking returns the member to Discover', async ({ server, openPhone }) => {
  const [man, woman] = await createPair(server);
  await blockMember(woman, man);
  const page = await openPhone(woman);
  await openSettings(page);
  await pressButton(page, 'Blocked people');

  await pressButton(page, 'Unblock');

  await expect(getHeading(page, 'Nobody is blocked')).toBeVisible();
  await expect(getCard(page, 'Yusuf')).toBeAttached();
});

test('closing a report with typed words asks first', async ({ server, openPhone }) => {
  const [, woman] = await createPair(server);
  const page = await openPhone(woman);
  await openProfile(page, 'Yusuf');
  await fillReport(page);

  await closeSheet(page);
  await pressButton(page, 'Cancel');

  await expect(getSheet(page).getByRole('textbox')).toHaveValue(DETAILS);
});

test('a report leads, in the console, to a suspension that its subject sees', async ({
  server,
  openPhone,
  page: consolePage,
}) => {
  const [man, woman] = await createPair(server);
  await sendInterest(man, woman);
  const [hisPage, herPage] = [await openPhone(man), await openPhone(woman)];
  await openTab(herPage, 'Interests');
  await fillReport(herPage);
  await herPage.getByRole('checkbox', { name: 'Also block Yusuf' }).click();
  await pressButton(herPage, 'Send report');
  await expect(getAlert(herPage, 'We will review your report.')).toBeVisible();
  await expect(getHeading(herPage, 'No interests yet')).toBeVisible();

  await signInToConsole(consolePage, server);
  await consolePage.getByRole('link', { name: 'Reports' }).click();
  await consolePage.getByRole('link', { name: 'Review' }).click();
  await expect(consolePage.getByText(DETAILS)).toBeVisible();
  await pressButton(consolePage, 'Suspend account');

  await expect(getHeading(hisPage, 'Your account is suspended')).toBeVisible();
  await expect(getVisibleText(hisPage, 'Reason: Asks for money')).toBeVisible();
});
