import {
  getButton,
  getCard,
  getHeading,
  getVisibleText,
  holdRequests,
  pressButton,
  setOffline,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import {
  createMan,
  createPair,
  createWoman,
  getPositionNorthOfLeeds,
} from '../../support/members.js';
import { waitUntil } from '../../support/waitUntil.js';
import { openProfile, scrollCandidates } from './actions.js';
import { createNumberedWomen } from './population.js';

const SCROLL_STEP = 600;
const SCROLL_TIMEOUT_MS = 60_000;

/** Returns the card numbers in the window after each step. */
async function scrollToCard(page, number) {
  const windows = [];
  async function scrollOneStep() {
    windows.push(await scrollCandidates(page, windows.length > 0 ? SCROLL_STEP : 0));
    return windows.at(-1).includes(number);
  }
  await expect(getCard(page, 'Nur').first()).toBeVisible();
  await waitUntil(scrollOneStep, `card ${number}`, SCROLL_TIMEOUT_MS);
  return windows;
}

const createRange = (first, length) => Array.from({ length }, (_, index) => first + index);

test('a page that failed offline loads on reconnection', async ({ server, openPhone }) => {
  const [man] = await Promise.all([createMan(server), createNumberedWomen(server, 21)]);
  const page = await openPhone(man);
  await expect(getCard(page, 'Nur').first()).toBeVisible();
  await setOffline(page, true);
  await scrollToCard(page, 19);
  await expect(getButton(page, 'Retry')).toBeVisible();

  await setOffline(page, false);

  await expect(getHeading(page, 'That is everyone for now')).toBeVisible();
});

test('three pages show each profile once, nearest first', async ({ server, openPhone }) => {
  const [man] = await Promise.all([createMan(server), createNumberedWomen(server, 45)]);
  const page = await openPhone(man);

  const windows = await scrollToCard(page, 45);

  expect([...new Set(windows.flat())]).toEqual(createRange(1, 45));
  expect(windows).toEqual(windows.map(numbers => createRange(numbers[0], numbers.length)));
  await expect(getHeading(page, 'That is everyone for now')).toBeVisible();
});

test('the scroll position is kept on return from a profile', async ({ server, openPhone }) => {
  const [man] = await Promise.all([createMan(server), createNumberedWomen(server, 30)]);
  const page = await openPhone(man);
  const card = getCard(page, 'Nur 22,');
  await scrollToCard(page, 22);
  await card.scrollIntoViewIfNeeded();
  const expectedBox = await card.boundingBox();

  await openProfile(page, 'Nur 22,');
  await expect(getHeading(page, 'About Nur 22')).toBeVisible();
  await pressButton(page, 'Back');

  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});

test('a like made while the next page loads is kept', async ({ server, openPhone }) => {
  const [man] = await Promise.all([createMan(server), createNumberedWomen(server, 21)]);
  const page = await openPhone(man);
  const releaseRequests = await holdRequests(page, /discover\?cursor/);
  await scrollToCard(page, 20);

  await pressButton(page, 'Like Nur 20');
  releaseRequests();

  await expect(getHeading(page, 'That is everyone for now')).toBeVisible();
  await expect(getButton(page, 'Unlike Nur 20')).toBeVisible();
});

test('the end of the list offers a wider distance', async ({ server, openPhone }) => {
  const [man] = await createPair(server);
  await createWoman(server, { firstName: 'Huda', position: getPositionNorthOfLeeds(18) });
  await man.put(`${man.path}/filters`, { maxKm: 10 });
  const page = await openPhone(man);
  await expect(getCard(page, 'Maryam')).toBeVisible();
  await expect(getCard(page, 'Huda')).toBeHidden();

  await pressButton(page, 'Widen to 20 km');

  await expect(getCard(page, 'Huda')).toBeInViewport({ ratio: 0.5 });
  await expect(getVisibleText(page, 'Within 20 km of Leeds')).toBeVisible();
});

test('the empty state resets the filters', async ({ server, openPhone }) => {
  const [man] = await createPair(server);
  await man.put(`${man.path}/filters`, { maritalHistory: ['widowed'] });
  const page = await openPhone(man);
  await expect(getHeading(page, 'No profiles match; widen your filters')).toBeVisible();

  await pressButton(page, 'Reset filters');

  await expect(getCard(page, 'Maryam')).toBeVisible();
});
