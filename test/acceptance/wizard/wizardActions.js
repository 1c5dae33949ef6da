import {
  chooseOption,
  choosePhotos,
  expectHeading,
  fillField,
  getButton,
  getSheet,
  pressButton,
} from '../../support/browser/actions.js';
import { expect } from '../../support/browser/fixtures.js';
import { createImage } from '../../support/members.js';

const MARRIAGE_ANSWERS = [
  'Never married',
  'No children',
  'Open to children',
  'Marry within a year',
  'Would relocate',
];

export async function chooseCreator(page, label) {
  await chooseOption(page, label);
  if (label !== 'Myself') await page.getByRole('checkbox', { name: /is an adult/ }).click();
  await pressButton(page, 'Continue');
}

export async function startOwnProfile(page, gender = 'Male') {
  await chooseCreator(page, 'Myself');
  await chooseOption(page, new RegExp(`^${gender}`));
}

export async function pickPhotos(page, buffers) {
  await getButton(page, 'Add a photo').first().click();
  await choosePhotos(page, buffers);
}

export async function waitForUploads(page, photoCount) {
  await expect(getButton(page, `Photo ${photoCount} of ${photoCount}`)).toBeVisible();
  await expect(page.getByText(/^(Uploading|Retry)/)).toHaveCount(0);
}

export async function completePhotos(page, photo) {
  await pickPhotos(page, [photo ?? (await createImage())]);
  await waitForUploads(page, 1);
  await pressButton(page, 'Continue');
}

/** `birthDate` has the format YYYY-MM-DD. */
export async function pickBirthDate(page, birthDate) {
  const [year, month, day] = birthDate.split('-').map(Number);
  await pressButton(page, /^Date of birth/);
  for (const [name, value] of Object.entries({ year, month, day })) {
    await page.getByTestId(`date-${name}`).selectOption({ value: String(value) });
  }
  await pressButton(page, 'Done');
}

export async function completeBasics(
  page,
  { firstName, birthDate = '1998-03-01', city = 'Leeds' },
) {
  await fillField(page, 'First name', firstName);
  await pickBirthDate(page, birthDate);
  await pressButton(page, /^Where do/);
  await fillField(page, 'Search for a city', city);
  await getButton(getSheet(page), new RegExp(`^${city}`))
    .first()
    .click();
  await pressButton(page, /^Ethnicity/);
  await chooseOption(page, 'Arab');
  await pressButton(page, /^Languages/);
  await page.getByRole('checkbox', { name: 'Arabic' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
}

/** Answers the Faith, Marriage and About steps. */
export async function completeQuestions(page) {
  for (const answer of [/^Practicing/, 'Always prays', /^(Wears hijab|Full beard)/]) {
    await chooseOption(page, answer);
  }
  await pressButton(page, 'Continue');
  for (const answer of MARRIAGE_ANSWERS) await chooseOption(page, answer);
  await pressButton(page, 'Continue');
  await fillField(page, 'Bio', 'Family, books and long walks.');
  await pressButton(page, 'Continue');
}

/** Answers every step from Photos to About. */
export async function completeDetails(page, { photo, ...basics }) {
  await completePhotos(page, photo);
  await completeBasics(page, basics);
  await completeQuestions(page);
}

export const chooseCityPosition = page => pressButton(page, /^(Use .+ instead|No, use .+)$/);

export async function publishProfile(page) {
  await pressButton(page, 'Publish profile');
  await expectHeading(page, 'Discover');
}

export async function goBack(page, stepCount) {
  for (let index = 0; index < stepCount; index += 1) await pressButton(page, 'Back');
}
