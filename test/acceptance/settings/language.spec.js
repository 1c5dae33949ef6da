import { readFileSync } from 'node:fs';
import {
  chooseOption,
  expectHeading,
  getButton,
  openSettings,
  pressButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { createAccount, createMan } from '../../support/members.js';

const readCatalog = language =>
  JSON.parse(readFileSync(new URL(`../../../locales/${language}/app.json`, import.meta.url)));

async function selectLanguage(page, language) {
  await pressButton(page, /^Language/);
  await page.getByRole('combobox').selectOption(language);
  await pressButton(page, 'Done');
}

test('a language chosen on Welcome survives a restart', async ({ openPhone }) => {
  const page = await openPhone();
  const createAccountButton = getButton(page, readCatalog('fr').auth.createAccount);

  await pressButton(page, /^Language/);
  await chooseOption(page, 'Français');
  await expect(createAccountButton).toBeVisible();
  await page.reload();

  await expect(createAccountButton).toBeVisible();
});

test('a language chosen in Settings applies at once and is saved to the account', async ({
  server,
  openPhone,
}) => {
  const man = await createMan(server);
  const page = await openPhone(man);
  await openSettings(page);

  await selectLanguage(page, 'fr');

  await expectHeading(page, readCatalog('fr').settings.title);
  await expect.poll(async () => (await man.get('/auth/me')).language).toBe('fr');
});

test('a change of direction keeps the sign-in and the wizard’s draft', async ({
  server,
  openPhone,
}) => {
  const { wizard, choices } = readCatalog('ar');
  const page = await openPhone(await createAccount(server));
  await chooseOption(page, 'My daughter');
  await pressButton(page, 'Settings');

  await selectLanguage(page, 'ar');

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expectHeading(page, wizard.creator.title);
  await expect(page.getByRole('radio', { name: choices.createdFor.daughter })).toBeChecked();
});
