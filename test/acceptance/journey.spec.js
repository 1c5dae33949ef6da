import {
  fillField,
  getCard,
  getMessage,
  getSheet,
  openTab,
  openWebPage,
  pressButton,
  sendText,
} from '../support/browser/actions.js';
import { expect, test } from '../support/browser/fixtures.js';
import { createImage } from '../support/members.js';
import { submitSignUp } from './accounts/accountActions.js';
import {
  chooseCityPosition,
  completeDetails,
  publishProfile,
  startOwnProfile,
} from './wizard/wizardActions.js';

test('two people sign up, find each other and exchange text live', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const [manPage, womanPage] = [await openPhone(), await openPhone()];

  await test.step('he verifies by link and publishes his profile', async () => {
    await submitSignUp(manPage, 'idris@example.org');
    await openWebPage(manPage, (await server.takeEmail('idris@example.org')).link);
    await startOwnProfile(manPage, 'Male');
    await completeDetails(manPage, {
      firstName: 'Idris',
      photo: await createImage({ background: 'navy' }),
    });
    await chooseCityPosition(manPage);
    await publishProfile(manPage);
  });

  await test.step('she verifies by code and publishes hers', async () => {
    await submitSignUp(womanPage, 'hana@example.org');
    await fillField(
      womanPage,
      'Verification code',
      (await server.takeEmail('hana@example.org')).code,
    );
    await startOwnProfile(womanPage, 'Female');
    await completeDetails(womanPage, {
      firstName: 'Hana',
      city: 'Bradford',
      photo: await createImage({ background: 'plum' }),
    });
    await pressButton(womanPage, 'Not now');
    await chooseCityPosition(womanPage);
    await publishProfile(womanPage);
  });

  await test.step('each finds the other in Discover', async () => {
    await expect(getCard(womanPage, 'Idris')).toContainText('13 km');
    await manPage.reload();
    await expect(getCard(manPage, 'Hana')).toContainText('13 km');
  });

  await test.step('he sends an interest and she accepts it', async () => {
    await getCard(manPage, 'Hana').click();
    await pressButton(manPage, 'Send interest');
    await fillField(manPage, 'Your message', 'I would be glad to speak.');
    await pressButton(getSheet(manPage), 'Send interest');
    await openTab(womanPage, 'Interests');
    await pressButton(womanPage, 'Accept');
    await pressButton(womanPage, 'Open chat');
    await expect(getMessage(womanPage, 'I would be glad to speak.')).toBeVisible();
  });

  await test.step('each text arrives in the open chat', async () => {
    await pressButton(manPage, 'Open chat');
    await sendText(womanPage, 'Wa alaikum assalam.');
    await expect(getMessage(manPage, 'Wa alaikum assalam.')).toBeVisible();
    await sendText(manPage, 'How is your family?');
    await expect(getMessage(womanPage, 'How is your family?')).toBeVisible();
  });
});
