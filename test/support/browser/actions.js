import { expect } from '@playwright/test';

// A covered screen or sheet is hidden from the accessibility tree, so a role finds only what is on top.

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** `name` is the whole label, or a regular expression. */
export const pressButton = (scope, name) => getButton(scope, name).click();

export const openTab = (page, name) =>
  page.getByRole('tablist').last().getByRole('tab', { name }).click();

export const openSegment = (page, name) =>
  page.getByRole('tablist').first().getByRole('tab', { name }).click();

export const chooseOption = (scope, name) => scope.getByRole('radio', { name }).first().click();

export const fillField = (scope, label, text) =>
  scope.getByRole('textbox', { name: label, exact: true }).fill(text);

export const getSheet = page => page.getByRole('dialog');

export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });

export const getCard = (page, firstName) =>
  page.getByTestId('candidate-card').filter({ hasText: firstName });

export const getMessage = (page, text) => page.getByTestId('message').filter({ hasText: text });

export async function openChat(page, firstName) {
  await openTab(page, 'Chats');
  await pressButton(page, new RegExp(`^${firstName}`));
}

export async function sendText(page, text) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

export async function openSettings(page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
}

/** Answers the open "Add a photo" sheet with JPEG `buffers`. */
export async function choosePhotos(page, buffers, label = 'Choose from library') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, label);
  await (
    await fileChooser
  ).setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

export const expectHeading = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

/** Matches a field's error, an error bar or a banner. */
export const getAlert = (page, text) => page.getByRole('alert').filter({ hasText: text });

/** Opens `url` in the phone's web browser, beside the app. */
export async function openWebPage(page, url) {
  const webPage = await page.context().newPage();
  await webPage.goto(url);
  return webPage;
}

/** Unlike the browser's offline mode, this lets the page reload, as a phone restarts its app. */
export const setOffline = (page, isOffline) =>
  page.evaluate(value => window.devControls.setOffline(value), isOffline);

export const getHeading = (page, name) => page.getByRole('heading', { name });

export const closeSheet = page =>
  page.getByRole('button', { name: 'Close', exact: true }).click({ position: { x: 10, y: 10 } });

/** The app posts its activity once its socket is ready. */
export const waitForSocket = page =>
  page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.endsWith('/activity')),
  );

/** Holds the requests that match `url`. Returns the function that lets them, and later ones, pass. */
export async function holdRequests(page, url) {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(url, route => release.then(() => route.continue()));
  return releaseRequests;
}
