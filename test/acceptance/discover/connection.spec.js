import { SECOND_MS } from '@rifqa/rules';
import {
  getAlert,
  getCard,
  getHeading,
  getVisibleText,
  holdRequests,
  pressButton,
  setOffline,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createPair } from '../../support/members.js';
import { openProfile } from './actions.js';

const waitForStoredText = (page, text) =>
  page.waitForFunction(
    expected => Object.values(localStorage).some(value => value.includes(expected)),
    text,
  );

/** Chromium times a request out on a timer of its own, which Playwright's clock cannot advance. */
function moveRequestTimeoutsToPageClock() {
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function sendWithTimer(body) {
    const timer = setTimeout(() => this.dispatchEvent(new ProgressEvent('timeout')), this.timeout);
    this.timeout = 0;
    this.addEventListener('loadend', () => clearTimeout(timer));
    send.call(this, body);
  };
}

test('results and opened profiles show offline after a restart', async ({ server, openPhone }) => {
  const [man] = await createPair(server, { bio: 'I keep bees.' });
  const page = await openPhone(man);
  await openProfile(page, 'Maryam');
  await waitForStoredText(page, 'I keep bees.');

  await setOffline(page, true);
  await page.reload();

  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await openProfile(page, 'Maryam');
  await expect(getVisibleText(page, 'I keep bees.')).toBeVisible();
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
});

test('a call unanswered for 10 s shows a retry bar over the last results', async ({
  server,
  openPhone,
}) => {
  const [man] = await createPair(server);
  const page = await openPhone(man);
  const retryBar = getAlert(page, 'This is taking longer than usual.');
  await waitForStoredText(page, 'Maryam');
  await page.clock.install();
  await page.addInitScript(moveRequestTimeoutsToPageClock);
  const releaseRequests = await holdRequests(page, /\/discover/);
  await Promise.all([page.waitForResponse(/\/activity$/), page.reload()]);
  await expect(getCard(page, 'Maryam')).toBeVisible();

  await page.clock.fastForward(10 * SECOND_MS);
  await expect(retryBar).toBeInViewport();

  const retry = page.waitForRequest(/\/discover/);
  await pressButton(retryBar, 'Retry');
  releaseRequests();
  expect((await (await retry).response()).ok()).toBe(true);
  await expect(retryBar).toBeHidden();
});

test('a profile opens from its card before the server answers', async ({ server, openPhone }) => {
  const [man] = await createPair(server);
  const page = await openPhone(man);
  const releaseRequests = await holdRequests(page, /\/members\//);

  await openProfile(page, 'Maryam');
  await expect(getHeading(page, /^Maryam, \d+/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();

  releaseRequests();
  await expect(getHeading(page, 'About Maryam')).toBeVisible();
});
