import sharp from 'sharp';
import { getButton, pressButton } from '../../support/browser/actions.js';
import { createMan, createWoman, startChat } from '../../support/members.js';
import { expect, test } from './support.js';

// Blurring turns these stripes an even grey.
const STRIPES = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
  <rect width="600" height="800" fill="white"/>
  <path d="M0 400H600" stroke="black" stroke-width="800" stroke-dasharray="15"/></svg>`;
const CLEAR_DEVIATION = 60;

/** Judges the pixels of the first visible photo in `scope`. */
async function getClarity(scope) {
  const url = await scope.locator('img').filter({ visible: true }).first().getAttribute('src');
  const response = await fetch(url);
  if (!response.ok) return 'refused';
  const { channels } = await sharp(await response.arrayBuffer()).stats();
  return channels[0].stdev > CLEAR_DEVIATION ? 'clear' : 'blurred';
}

const getHeader = page => getButton(page, /^Maryam/);

test('check 5: after she taps reveal, only that partner sees her clear photos', async ({
  server,
  openThread,
}) => {
  const [woman, yusuf, idris] = await Promise.all([
    createWoman(server, { photo: await sharp(Buffer.from(STRIPES)).jpeg().toBuffer() }),
    createMan(server),
    createMan(server, { firstName: 'Idris' }),
  ]);
  await startChat(yusuf, woman);
  await startChat(idris, woman);
  const [womanPhone, yusufPhone] = await Promise.all([
    openThread(woman, 'Yusuf'),
    openThread(yusuf, 'Maryam'),
  ]);
  expect(await getClarity(getHeader(yusufPhone))).toBe('blurred');

  await pressButton(womanPhone, 'Reveal my photos to Yusuf');
  await pressButton(womanPhone, 'Reveal');

  await expect.poll(() => getClarity(getHeader(yusufPhone))).toBe('clear');
  await getHeader(yusufPhone).click();
  await expect(yusufPhone.getByRole('heading', { name: 'About Maryam' })).toBeVisible();
  expect(await getClarity(yusufPhone)).toBe('clear');
  expect(await getClarity(getHeader(await openThread(idris, 'Maryam')))).toBe('blurred');

  await pressButton(womanPhone, 'Hide my photos again');
  await expect.poll(() => getClarity(yusufPhone)).toBe('blurred');
});

test('the profile of a partner opens although the filters exclude him', async ({
  couple,
  openThread,
}) => {
  const { woman } = couple;
  const filters = await woman.get(`${woman.path}/filters`);
  await woman.put(`${woman.path}/filters`, { ...filters, ageMin: 60, ageMax: 80 });
  const page = await openThread(woman, 'Yusuf');

  await pressButton(page, /^Yusuf Profile created by/);

  await expect(page.getByRole('heading', { name: 'About Yusuf' })).toBeVisible();
});
