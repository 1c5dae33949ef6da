import { AxeBuilder } from '@axe-core/playwright';
import { createScenarioContext } from '../screens/scenarioContext.js';
import { SCENARIOS } from '../screens/scenarios/index.js';
import { expect, test } from '../support/browser/fixtures.js';

async function inspectScreen(page, name) {
  // Legacy mode runs within the page, which has no frames, and skips opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousFaults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  expect.soft(seriousFaults, name).toEqual([]);
}

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(`axe finds no serious fault on the ${scenarioName} screens`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    await runScenario(createScenarioContext({ server, openPhone, inspectScreen }));
  });
}
