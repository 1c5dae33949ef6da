import { renderPortrait } from '../../../dev/seed/portraits.js';
import { choosePhotos, getSheet } from '../../support/browser/actions.js';
import { expect } from '../../support/browser/fixtures.js';
import { createAccount, PASSWORD } from '../../support/members.js';

export async function captureSignUpScreens({ openApp }) {
  const app = await openApp();
  await app.captureScreen('welcome', app.findControl('button', 'settings.language'));
  await app.pressButton('settings.language');
  await app.captureScreen('languages');
  await app.closeSheet();

  await app.pressExactButton('auth.signIn');
  await app.captureScreen('sign-in');
  await app.pressButton('auth.forgotPassword');
  await app.fillField('fields.email', 'amina@example.org');
  await app.captureScreen('forgotten-password');
  await app.pressButton('auth.sendLink');
  await app.captureScreen('reset-link-sent');
  await app.pressExactButton('common.back');
  await app.pressExactButton('common.back');

  await app.pressButton('auth.createAccount');
  await app.pressButton('auth.createAccount');
  await app.captureScreen('sign-up-errors');
  await app.fillField('fields.email', 'amina@example.org');
  await app.fillField('fields.password', PASSWORD);
  await app.fillField('fields.passwordConfirmation', PASSWORD);
  await app.page.getByRole('checkbox').click();
  await app.captureScreen('sign-up');
  await app.pressButton('auth.createAccount');
  await app.fillField('verifyEmail.code', '407');
  await app.captureScreen('verify-email');
}

async function answerBasics(app) {
  const { page } = app;
  await app.fillField('fields.firstName', 'Hafsa');
  await app.pressButton('fields.birthDate');
  for (const [part, value] of Object.entries({ year: '2000', month: '3', day: '1' })) {
    await page.getByTestId(`date-${part}`).selectOption(value);
  }
  await app.captureScreen('birth-date');
  await page.getByTestId('date-confirm').click();
  await app.pressButton('city.question', 'female');
  await app.fillField('city.search', 'Hyderabad');
  await app.captureScreen('city');
  await app.pressMember('Hyder');
  await app.pressButton('fields.ethnicity');
  await app.chooseOption('choices.ethnicity.indian', 'female');
  await app.pressButton('fields.languages');
  await page.getByRole('checkbox').nth(2).click();
  await app.captureScreen('spoken-languages');
  await app.pressExactButton('common.done');
  await expect(getSheet(page)).toBeHidden();
}

export async function captureWizardScreens({ server, t, openApp }) {
  const app = await openApp(await createAccount(server));
  const { page } = app;
  async function finishStep(name) {
    const heading = page.getByRole('heading').first();
    await app.captureScreen(name, heading);
    const title = await heading.textContent();
    await app.pressExactButton('common.continue');
    await expect(heading).not.toHaveText(title);
  }

  await app.chooseOption('choices.createdFor.sibling');
  await page.getByRole('checkbox').click();
  await finishStep('creator');
  await app.captureScreen('gender');
  await app.chooseOption('choices.gender.female');

  await app.pressButton('photos.add');
  await app.captureScreen('photo-source');
  const renderPhoto = variant =>
    renderPortrait({ seed: 'Hafsa', gender: 'female', hasHijab: true, variant });
  await choosePhotos(page, await Promise.all([0, 1].map(renderPhoto)), t('photos.library'));
  await app.findControl('button', 'photos.position').nth(1).waitFor();
  await finishStep('photos');

  await answerBasics(app);
  await finishStep('basics');
  for (const [name, fieldKey] of [
    ['faith', 'fields.prayer'],
    ['marriage', 'fields.relocate'],
  ]) {
    await app.findControl('radiogroup', fieldKey).waitFor();
    for (const group of await page.getByRole('radiogroup').all()) {
      await group.getByRole('radio').first().click();
    }
    await finishStep(name);
  }
  await app.fillField('fields.profession', 'Architect');
  await finishStep('about');
  await finishStep('wali');
  await app.captureScreen('location');
  await app.pressButton('wizard.location.useCity', 'female');
  await app.captureScreen('preview', page.locator('img'));
}
