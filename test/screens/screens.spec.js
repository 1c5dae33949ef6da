import { expect, test } from '../support/browser/fixtures.js';
import { createScenarioContext } from './scenarioContext.js';
import { SCENARIOS } from './scenarios/index.js';
import { captureOverviewScreens } from './scenarios/overview.js';

const { SCREEN_LANGUAGES = 'en', SCREEN_SIZE = '390x844', TEXT_SCALE = '1' } = process.env;
const [width, height] = SCREEN_SIZE.split('x').map(Number);

// The browser has no system text size. As on a phone, icons, titles and tabs are capped.
const TEXT_SCALE_STYLE = `
  :is(div, h1, input, textarea)[style*='font-size']:not([style*='Ionicons'], [role=tablist]:last-child *) {
    zoom: ${TEXT_SCALE};
    &:is([style*='font-size: 2'], [style*='font-size: 3'], [style*='font-size: 4'], [style*='font-size: 5']) {
      zoom: ${Math.min(TEXT_SCALE, 1.3)};
    }
  }`;

/** Runs in the page. Returns each text that crosses the side of the screen. */
const findOverflowingTexts = () =>
  [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')]
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .map(element => element.textContent);

for (const language of SCREEN_LANGUAGES.split(',')) {
  for (const [scenarioName, runScenario] of Object.entries({
    overview: captureOverviewScreens,
    ...SCENARIOS,
  })) {
    test(`${scenarioName} screens in ${language}`, async ({ server, openPhone }) => {
      async function inspectScreen(page, name) {
        await page.addStyleTag({ content: TEXT_SCALE_STYLE });
        await page.screenshot({ path: `build/screens/${language}/${scenarioName}-${name}.png` });
        expect.soft(await page.evaluate(findOverflowingTexts), name).toEqual([]);
      }
      await runScenario(
        createScenarioContext({
          server,
          openPhone,
          language,
          viewport: { width, height },
          inspectScreen,
        }),
      );
    });
  }
}
