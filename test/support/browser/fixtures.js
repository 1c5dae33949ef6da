import { expect, test as base } from '@playwright/test';
import { serveBuiltPreview } from '../../../dev/browser/previewServer.js';
import { createDevReceiptVerifier } from '../../../dev/standins/devReceiptVerifier.js';
import { startTestServer } from '../testServer.js';

const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IE',
  permissions: ['camera', 'microphone'],
  reducedMotion: 'reduce',
};

/** Starts the real server behind the built preview, whose origin is `previewUrl`. */
export async function startPreviewedServer() {
  const server = await startTestServer({ receiptVerifiers: { dev: createDevReceiptVerifier() } });
  const preview = await serveBuiltPreview({ port: 0, apiUrl: server.url });
  server.services.settings.publicUrl = preview.url;
  return { ...server, previewUrl: preview.url, close: () => preview.close().then(server.close) };
}

/** Opens the app in a browser context of its own, signed in when there is a `token`. */
export async function launchPhone(browser, { previewUrl, token, onError, ...contextOptions }) {
  const localStorage = token ? [{ name: 'rifqa/test/system/token', value: token }] : [];
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
    ...contextOptions,
  });
  const page = await context.newPage();
  page.on('pageerror', error => onError(error.stack));
  page.on('console', message => {
    // Chromium logs each refused or offline request, which the tests cause on purpose.
    const isNetworkLog = /Failed to load resource|WebSocket connection/.test(message.text());
    if (message.type() === 'error' && !isNetworkLog) onError(message.text());
  });
  await page.goto(`${previewUrl}/preview/phone.html?phone=test&insets=1`);
  return page;
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async server({}, provide) {
    const server = await startPreviewedServer();
    await provide(server);
    await server.close();
  },

  /** `openPhone(client?, contextOptions?)`. A test fails if a phone logs an error. */
  async openPhone({ browser, server }, provide) {
    const pages = [];
    const errors = [];
    await provide(async ({ token } = {}, contextOptions = {}) => {
      const options = {
        previewUrl: server.previewUrl,
        token,
        onError: error => errors.push(error),
      };
      pages.push(await launchPhone(browser, { ...options, ...contextOptions }));
      return pages.at(-1);
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
