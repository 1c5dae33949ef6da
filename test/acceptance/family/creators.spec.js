import {
  chooseOption,
  expectHeading,
  fillField,
  getAlert,
  getButton,
  getCard,
  getVisibleText,
  openTab,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createAccount, createMan } from '../../support/members.js';
import {
  chooseCityPosition,
  chooseCreator,
  completeDetails,
  completeQuestions,
  goBack,
  publishProfile,
  startOwnProfile,
} from '../wizard/wizardActions.js';

const PHONE_POSITION = {
  permissions: ['geolocation'],
  geolocation: { latitude: 53.9, longitude: -1.7 },
};

const listProfiles = async account => (await account.get('/auth/me')).profiles;
const expectStep = (page, name) => expect(page.getByRole('progressbar', { name })).toBeVisible();

test('check 2: "My daughter" presets the gender, and her card names a parent', async ({
  server,
  openPhone,
}) => {
  const [parent, suitor] = await Promise.all([createAccount(server), createMan(server)]);
  const page = await openPhone(parent);

  await chooseCreator(page, 'My daughter');
  await expectHeading(page, 'Add her photos');
  await completeDetails(page, { firstName: 'Amina' });
  await pressButton(page, 'Not now');
  await chooseCityPosition(page);
  await publishProfile(page);

  expect(await listProfiles(parent)).toMatchObject([{ gender: 'female' }]);
  await expect(getCard(await openPhone(suitor), 'Amina')).toContainText(
    'Profile created by: Parent',
  );
});

test('family: "Myself" asks the gender and speaks to the member', async ({ server, openPhone }) => {
  const account = await createAccount(server);
  const page = await openPhone(account, PHONE_POSITION);

  await startOwnProfile(page, 'Female');
  await expectStep(page, '3 of 9');
  await expect(page.getByRole('switch', { name: 'Blur my photos' })).toBeChecked();
  await completeDetails(page, { firstName: 'Hana' });
  await expectHeading(page, 'Invite your wali');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Use my location');
  await expect(page.getByText('Profile created by: Self')).toBeVisible();
  await publishProfile(page);

  expect(await listProfiles(account)).toMatchObject([
    { createdFor: 'self', gender: 'female', photosBlurred: true, locationSource: 'device' },
  ]);
});

test('family: "My daughter" is added beside a profile, with the creator as wali', async ({
  server,
  openPhone,
}) => {
  const father = await createMan(server);
  const page = await openPhone(father);
  await openTab(page, 'Profile');
  await pressButton(page, 'Add a profile');
  await expect(page.getByRole('radio')).toHaveText([/My son/, /My daughter/, /My sibling/]);

  await chooseCreator(page, 'My daughter');
  await expectStep(page, '2 of 8');
  await completeDetails(page, { firstName: 'Amina' });
  await fillField(page, 'Wali’s name', 'Yusuf');
  await fillField(page, 'Wali’s email', father.email);
  await pressButton(page, 'Continue');
  await chooseCityPosition(page);
  await publishProfile(page);

  await expect(getVisibleText(page, 'For Amina')).toBeVisible();
  expect((await server.takeEmail(father.email)).subject).toBe('Will you be Amina’s wali on Rifqa?');
  await openTab(page, 'Profile');
  await pressButton(page, 'Add a profile');
  await expectHeading(page, 'Who is this profile for?');
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('family: "My sibling" asks the gender and whether he lives by the phone', async ({
  server,
  openPhone,
}) => {
  const account = await createAccount(server);
  const page = await openPhone(account, PHONE_POSITION);

  await chooseCreator(page, 'My sibling');
  await expectHeading(page, 'What is your sibling’s gender?');
  await chooseOption(page, /^Male/);
  await expectStep(page, '3 of 8');
  await completeDetails(page, { firstName: 'Bilal' });
  await expectHeading(page, 'Does Bilal live where this phone is?');
  await pressButton(page, 'No, use Leeds');
  await expect(page.getByText('Profile created by: Sibling')).toBeVisible();
  await publishProfile(page);

  expect(await listProfiles(account)).toMatchObject([
    { createdFor: 'sibling', gender: 'male', locationSource: 'city' },
  ]);
});

test('family: going back from "My daughter" to "My son" leaves no stale answer', async ({
  server,
  openPhone,
}) => {
  const account = await createAccount(server);
  const page = await openPhone(account);
  await chooseCreator(page, 'My daughter');
  await completeDetails(page, { firstName: 'Nur' });
  await fillField(page, 'Wali’s name', 'Ahmed');
  await fillField(page, 'Wali’s email', 'wali@example.org');
  await goBack(page, 6);

  await chooseCreator(page, 'My son');
  await expectHeading(page, 'Add his photos');
  await expectStep(page, '2 of 7');
  await expect(page.getByRole('switch')).toHaveCount(0);
  await pressButton(page, 'Continue');
  await expect(getButton(page, /^Where does he live/)).toBeVisible();
  await pressButton(page, 'Continue');
  await completeQuestions(page);
  await chooseCityPosition(page);
  await publishProfile(page);

  expect(await listProfiles(account)).toMatchObject([
    { createdFor: 'son', gender: 'male', photosBlurred: false, hijab: null, beard: 'full' },
  ]);
  await server.waitForJobs();
  expect(server.mailbox.emails).toEqual([]);
});

test('family: "My son" needs the affirmation that he agrees', async ({ server, openPhone }) => {
  const page = await openPhone(await createAccount(server), {
    viewport: { width: 320, height: 568 },
  });

  await chooseOption(page, 'My son');
  await pressButton(page, 'Continue');

  await expect(getAlert(page, 'A profile needs the agreement')).toBeInViewport();
  await expect(page.getByRole('checkbox', { name: /^He is an adult/ })).toBeInViewport();
});
