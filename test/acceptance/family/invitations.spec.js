import {
  expectHeading,
  fillField,
  getSheet,
  getVisibleText,
  openChat,
  openTab,
  openWebPage,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createParent } from '../../support/memberActions.js';
import { createMan, PASSWORD, startChat } from '../../support/members.js';
import { submitSignIn } from '../accounts/accountActions.js';

const SUBJECT_EMAIL = 'maryam@example.org';

/** Sends the invitation behind the Profile tab's row `rowLabel`, and returns its emailed page. */
async function sendInvitation(server, page, rowLabel) {
  await openTab(page, 'Profile');
  await pressButton(page, rowLabel);
  await fillField(page, 'Maryam’s email', SUBJECT_EMAIL);
  await pressButton(page, 'Send invitation');
  await expect(page.getByText(`Waiting for an answer from ${SUBJECT_EMAIL}`)).toBeVisible();
  return openWebPage(page, (await server.takeEmail(SUBJECT_EMAIL)).link);
}

test('family: the creator sees the subject’s confirmation', async ({ server, openPhone }) => {
  const page = await openPhone(await createParent(server));
  const webPage = await sendInvitation(server, page, 'Ask Maryam to confirm');

  await pressButton(webPage, 'Confirm');

  await expectHeading(webPage, 'Thank you for confirming');
  await expectHeading(page, 'Confirmed by Maryam');
});

test('family: a takedown closes the profile at once', async ({ server, openPhone }) => {
  const parent = await createParent(server);
  const page = await openPhone(parent);
  const webPage = await sendInvitation(server, page, 'Ask Maryam to confirm');

  await pressButton(webPage, 'Take down');

  await expectHeading(webPage, 'The profile is taken down');
  await expectHeading(page, 'This profile was taken down');
});

test('family: a handover moves the profile and its chats to the subject', async ({
  server,
  openPhone,
}) => {
  const [parent, suitor] = await Promise.all([createParent(server), createMan(server)]);
  await startChat(suitor, parent);
  const parentPage = await openPhone(parent);
  const webPage = await sendInvitation(server, parentPage, 'Hand over to Maryam');
  for (const input of await webPage.getByLabel(/password/i).all()) await input.fill(PASSWORD);
  await webPage.getByRole('checkbox').check();
  await pressButton(webPage, 'Accept');
  await expectHeading(webPage, 'One step is left');
  const subjectPage = await openPhone();
  await pressButton(subjectPage, 'Sign in');
  await submitSignIn(subjectPage, SUBJECT_EMAIL);
  await expect(subjectPage.getByText('as soon as your relative confirms')).toBeVisible();

  await pressButton(parentPage, 'Confirm handover');
  await pressButton(getSheet(parentPage), 'Confirm handover');

  await expectHeading(parentPage, 'Who is this profile for?');
  await openTab(subjectPage, 'Profile');
  await expect(
    getVisibleText(subjectPage, 'Profile created by: Parent · Now run by Maryam'),
  ).toBeVisible();
  await openChat(subjectPage, 'Yusuf');
  await expect(getVisibleText(subjectPage, 'A relative handed the profile over')).toBeVisible();
});
