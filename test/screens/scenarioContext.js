import { readFileSync } from 'node:fs';
import { LIMITS } from '@rifqa/rules';
import { createInstance } from 'i18next';
import sql from 'sql-template-tag';
import { seedDatabase } from '../../dev/seed/index.js';
import { TEST_PASSWORD } from '../../dev/seed/logins.js';
import { chooseOption, fillField, openSegment, openTab } from '../support/browser/actions.js';
import { expect } from '../support/browser/fixtures.js';
import { signIn } from '../support/members.js';

const ISOLATE = '[\u2068\u2069]?';

/** Returns a `t` whose result is a pattern for the start of a label, with any placeholder values. */
function createLabelFinder(language) {
  const translation = JSON.parse(
    readFileSync(new URL(`../../locales/${language}/app.json`, import.meta.url)),
  );
  const i18n = createInstance();
  i18n.init({ lng: language, resources: { [language]: { translation } }, initAsync: false });
  const getPattern = (key, context) => {
    const text = i18n.t(key, { context, skipInterpolation: true });
    return new RegExp(
      `^${text
        .replace(/[.()?+]/g, '\\$&')
        .replace(/{{\w+}}/g, '.+')
        .replace(/\s/g, '\\s')}`,
    );
  };
  return { t: i18n.t, getPattern };
}

async function waitUntilSettled(page) {
  await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
  await page.evaluate(async () => {
    const waitForFrame = () => new Promise(requestAnimationFrame);
    let previousHtml;
    while (previousHtml !== document.body.innerHTML) {
      previousHtml = document.body.innerHTML;
      await Promise.allSettled([...document.images].map(image => image.decode()));
      for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) await waitForFrame();
    }
  });
}

/**
 * What a scenario needs to visit screens in any language. Controls are named by their catalog keys.
 * `inspectScreen(page, name)` is called on each state that the scenario captures.
 */
export function createScenarioContext({
  server,
  openPhone,
  language = 'en',
  viewport,
  inspectScreen,
}) {
  const { t, getPattern } = createLabelFinder(language);

  async function openApp(client, options) {
    await server.services.db.execute(sql`update accounts set language = ${language}`);
    const page = await openPhone(client, {
      locale: `${language}-IE`,
      ...(viewport && { viewport }),
      ...options,
    });
    const findControl = (role, key, context) =>
      page.getByRole(role, { name: getPattern(key, context) });
    const findMemberButton = firstName =>
      page.getByRole('button', { name: new RegExp(`(^| )${ISOLATE}${firstName}`) }).first();

    return {
      page,
      findControl,
      pressButton: (key, context) => findControl('button', key, context).first().click(),
      pressExactButton: key =>
        page
          .getByRole('button', { name: t(key), exact: true })
          .last()
          .click(),
      pressMember: firstName => findMemberButton(firstName).click(),
      chooseOption: (key, context) => chooseOption(page, getPattern(key, context)),
      fillField: (key, text) => fillField(page, t(key), text),
      openTab: name => openTab(page, t(`tabs.${name}`)),
      openSegment: key => openSegment(page, getPattern(key)),
      closeSheet: () =>
        findControl('button', 'common.close')
          .first()
          .click({ position: { x: 24, y: 24 } }),
      async captureScreen(name, awaitedLocator) {
        await awaitedLocator?.first().scrollIntoViewIfNeeded();
        await waitUntilSettled(page);
        await inspectScreen(page, name);
      },
    };
  }

  return {
    server,
    t,
    openApp,
    seedMembers: () => seedDatabase(server.services, { leeds: LIMITS.pageSize }),
    openAppAs: async (name, options) =>
      openApp(await signIn(server, `${name}@rifqa.test`, TEST_PASSWORD), options),
  };
}
