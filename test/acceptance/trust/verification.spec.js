import { addModerator } from '../../server/moderation/consoleClient.js';
import {
  expectHeading,
  getAlert,
  getButton,
  openTab,
  openWebPage,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { getOwnProfile, submitSelfie } from '../../support/memberActions.js';
import { createImage, createMan, PASSWORD } from '../../support/members.js';
import { pickPhotos, waitForUploads } from '../wizard/wizardActions.js';

/** Returns a moderator's console page, open at the only pending selfie. */
async function openPendingSelfie(server, page) {
  const { email } = await addModerator(server);
  const consolePage = await openWebPage(page, `${server.previewUrl}/console`);
  await consolePage.getByLabel('Email').fill(email);
  await consolePage.getByLabel('Password').fill(PASSWORD);
  await pressButton(consolePage, 'Sign in');
  await consolePage.getByRole('link', { name: /Review/ }).click();
  return consolePage;
}

async function captureSelfie(page) {
  await openTab(page, 'Profile');
  await pressButton(page, /^Face verification/);
  await pressButton(page, 'Start verification');
  await pressButton(page, 'Open camera');
  await pressButton(page, 'Capture');
}

test('check 11: replacing a photo removes the verified badge', async ({ server, openPhone }) => {
  const man = await createMan(server);
  const page = await openPhone(man);
  const badge = page.getByRole('img', { name: 'Verified' });
  await captureSelfie(page);
  await pressButton(page, 'Send for review');
  await expectHeading(page, 'Pending');
  await pressButton(page, 'Back');
  await pressButton(await openPendingSelfie(server, page), 'Approve');
  await expect(badge).toBeVisible();

  await pressButton(page, 'Edit profile');
  await pickPhotos(page, [await createImage({ background: 'navy' })]);
  await waitForUploads(page, 2);
  await pressButton(page, 'Remove: Photo 1 of 2');
  await expect(getAlert(page, 'Saving these photos resets face verification.')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Face verification/)).toContainText('Not verified');
  await expect(badge).toHaveCount(0);
  expect((await getOwnProfile(man)).verification).toBe('none');
});

test('a rejection arrives live, with its reason and a way to try again', async ({
  server,
  openPhone,
}) => {
  const man = await createMan(server);
  await submitSelfie(man);
  const page = await openPhone(man);
  await expectHeading(page, 'Discover');
  const consolePage = await openPendingSelfie(server, page);

  await consolePage.getByLabel('Reason for rejecting').selectOption('Wrong pose');
  await pressButton(consolePage, 'Reject');

  await getAlert(page, 'Verification was not approved').click();
  await expect(page.getByText('The pose in the selfie did not match the drawing.')).toBeVisible();
  await pressButton(page, 'Try again');
  await expectHeading(page, 'Copy this pose');
});

test('a failed selfie upload can be retried', async ({ server, openPhone }) => {
  const page = await openPhone(await createMan(server));
  await captureSelfie(page);
  await page.route('**/media', route => route.abort(), { times: 1 });
  await pressButton(page, 'Send for review');

  await pressButton(page, 'Retry');

  await expectHeading(page, 'Pending');
});
