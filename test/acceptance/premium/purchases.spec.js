import { addDays } from '@rifqa/rules';
import { expireDevSubscriptions } from '../../../dev/standins/devReceiptVerifier.js';
import {
  chooseOption,
  getAlert,
  getButton,
  getCard,
  getHeading,
  getSheet,
  getVisibleText,
  openTab,
  pressButton,
  setOffline,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { isPremium } from '../../support/memberActions.js';
import { createMan, createPair } from '../../support/members.js';
import { openFilters } from '../discover/actions.js';

const RECEIPTS_URL = /\/account\/receipts$/;

const setBillingOutcome = (page, outcome) =>
  page.evaluate(value => window.devControls.setBillingOutcome(value), outcome);

async function openPaywall(page, outcome = 'succeed') {
  await openTab(page, 'Profile');
  await setBillingOutcome(page, outcome);
  await pressButton(page, /^Rifqa Premium/);
}

/** The store completes the sale, but its receipt does not reach the server. */
async function interruptPurchase(page) {
  await openPaywall(page);
  await page.route(RECEIPTS_URL, route => route.fulfill({ status: 502 }));
  await pressButton(page, 'Subscribe');
  await expect(getAlert(page, 'Your purchase is not confirmed yet.')).toBeVisible();
  await page.unroute(RECEIPTS_URL);
}

test('the paywall shows the prices, terms and links without scrolling', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await createMan(server));
  await openPaywall(page);

  for (const text of ['$89.99', 'renews by itself', 'Restore purchases']) {
    await expect(getVisibleText(page, text)).toBeInViewport({ ratio: 1 });
  }
  for (const name of ['Manage or cancel at the store', 'Terms', 'Privacy notice']) {
    await expect(page.getByRole('link', { name })).toBeInViewport({ ratio: 1 });
  }
});

test('buying from a lock returns to the open Filters, unlocked', async ({ server, openPhone }) => {
  const [man] = await createPair(server);
  const page = await openPhone(man);
  await openFilters(page);
  await page.getByRole('checkbox', { name: 'Never married' }).click();

  await pressButton(page, /^Ethnicity/);
  await pressButton(page, 'Upgrade to Premium');
  await chooseOption(page, 'Every 3 months');
  await pressButton(page, 'Subscribe');

  await expect(page.getByRole('checkbox', { name: 'Never married' })).toBeChecked();
  await pressButton(page, 'Ethnicity Any');
  await page.getByRole('checkbox', { name: 'Afghan' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Apply');
  await expect(getHeading(page, 'No profiles match')).toBeVisible();
});

for (const [outcome, message] of Object.entries({
  cancel: 'The purchase was cancelled. You are still on the free plan.',
  fail: 'The purchase did not go through. You are still on the free plan.',
})) {
  test(`the store outcome "${outcome}" leaves the free plan, with a message`, async ({
    server,
    openPhone,
  }) => {
    const man = await createMan(server);
    const page = await openPhone(man);
    await openPaywall(page, outcome);

    await pressButton(page, 'Subscribe');

    await expect(getAlert(page, message)).toBeVisible();
    expect(await isPremium(man)).toBe(false);
  });
}

test('an unavailable store sells nothing until a retry reaches it', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await createMan(server));
  await openPaywall(page, 'unavailable');
  await expect(getVisibleText(page, 'The store is not available')).toBeVisible();
  await expect(getButton(page, 'Subscribe')).toBeHidden();

  await setBillingOutcome(page, 'succeed');
  await pressButton(page, 'Retry');

  await expect(getButton(page, 'Subscribe')).toBeVisible();
});

test('restoring grants a subscription that only the store knows', async ({ server, openPhone }) => {
  const man = await createMan(server);
  const page = await openPhone(man);
  await interruptPurchase(page);

  await pressButton(page, 'Restore purchases');

  await expect(getButton(page, /^Rifqa Premium Active until/)).toBeVisible();
  expect(await isPremium(man)).toBe(true);
});

test('an interrupted purchase is sent again at the next start', async ({ server, openPhone }) => {
  const man = await createMan(server);
  const page = await openPhone(man);
  await interruptPurchase(page);
  expect(await isPremium(man)).toBe(false);

  await page.reload();

  await openTab(page, 'Profile');
  await expect(getButton(page, /^Rifqa Premium Active until/)).toBeVisible();
});

test('an interrupted purchase is sent again on reconnection', async ({ server, openPhone }) => {
  const man = await createMan(server);
  const page = await openPhone(man);
  await interruptPurchase(page);

  await setOffline(page, true);
  await setOffline(page, false);

  await expect.poll(() => isPremium(man)).toBe(true);
});

test('a lapse keeps the paid filters but stops applying them', async ({ server, openPhone }) => {
  const [man] = await createPair(server);
  const payload = JSON.stringify({
    transactionId: 'first',
    productId: 'rifqa.premium.1m',
    accountId: man.accountId,
    expiresAt: addDays(server.clock.now(), 30),
  });
  await man.post('/account/receipts', { store: 'dev', payload });
  await man.put(`${man.path}/filters`, { verifiedOnly: true });
  const page = await openPhone(man);
  await expect(getHeading(page, 'No profiles match')).toBeVisible();

  await expireDevSubscriptions(server.services);

  await expect(getCard(page, 'Maryam')).toBeVisible();
  await pressButton(page, 'Filters');
  await expect(getSheet(page)).toContainText('Your Premium filters are saved, but do not apply');
});
