import { DEFAULT_FILTERS } from '@rifqa/rules';
import {
  fillField,
  getButton,
  getCard,
  getSheet,
  getVisibleText,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createMan, createWoman } from '../../support/members.js';
import { openFilters } from './actions.js';

const getSlider = (page, name) => page.getByRole('slider', { name });
const toggleChoice = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();
const getSavedFilters = member => member.get(`${member.path}/filters`);

async function getThumbCenter(page, name) {
  // Hovering waits until the sheet has stopped moving.
  await getSlider(page, name).hover();
  const { x, y, width, height } = await getSlider(page, name).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function applyFilters(page) {
  await pressButton(page, 'Apply');
  await expect(getSheet(page)).toBeHidden();
}

test('a drag and a tap set the two ends of the age range', async ({ server, openPhone }) => {
  const man = await createMan(server);
  const page = await openPhone(man);
  await openFilters(page);
  const start = await getThumbCenter(page, 'Youngest age');
  const end = await getThumbCenter(page, 'Oldest age');
  const getAgeX = age => start.x + ((end.x - start.x) * (age - 18)) / (80 - 18);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(getAgeX(30), start.y, { steps: 6 });
  await page.mouse.up();
  await expect(getSheet(page)).toContainText('30 – 80+');
  await page.mouse.click(getAgeX(60), start.y);
  await expect(getSheet(page)).toContainText('30 – 60');
  await applyFilters(page);

  expect(await getSavedFilters(man)).toEqual({ ...DEFAULT_FILTERS, ageMin: 30, ageMax: 60 });
});

test('a distance replaces Anywhere, and shows on the map and in the header', async ({
  server,
  openPhone,
}) => {
  const man = await createMan(server);
  await man.patch('/account', { units: 'mi' });
  const page = await openPhone(man);
  await openFilters(page);
  const { x: trackStartX } = await getThumbCenter(page, 'Youngest age');

  await page.mouse.click(trackStartX, (await getThumbCenter(page, 'Distance')).y);

  await expect(getSlider(page, 'Distance')).toHaveAttribute('aria-valuetext', 'Within 5 mi');
  await expect(page.getByRole('switch', { name: 'Anywhere' })).not.toBeChecked();
  await expect(page.getByRole('img', { name: 'Map of the search area' })).toBeVisible();
  await applyFilters(page);
  await expect(getVisibleText(page, 'Within 5 mi of Leeds')).toBeVisible();
  expect(await getSavedFilters(man)).toMatchObject({ maxKm: 8 });
});

test('choices, with those under More, narrow the results until Reset', async ({
  server,
  openPhone,
}) => {
  const match = { faithLevel: 'learning', prayer: 'usually', languages: ['tr'] };
  const [man] = await Promise.all([
    createMan(server),
    createWoman(server, { ...match, firstName: 'Elif' }),
    createWoman(server, { ...match, languages: ['en'] }),
  ]);
  const page = await openPhone(man);

  await openFilters(page);
  await toggleChoice(page, 'Learning');
  await pressButton(page, 'More filters');
  await toggleChoice(page, 'Usually prays');
  await pressButton(page, /^Languages/);
  await fillField(page, 'Search', 'turki');
  await toggleChoice(page, 'Turkish');
  await pressButton(page, 'Done');
  await applyFilters(page);

  await expect(getButton(page, 'Filters, 3 active')).toBeVisible();
  await expect(page.getByTestId('candidate-card')).toHaveText([/Elif/]);

  await openFilters(page);
  await pressButton(page, 'Reset');
  await applyFilters(page);
  await expect(getCard(page, 'Maryam')).toBeVisible();
});
