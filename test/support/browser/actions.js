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
