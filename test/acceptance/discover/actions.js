import { getCard, pressButton } from '../../support/browser/actions.js';

export const getHeading = (page, name) => page.getByRole('heading', { name });

export const getAlert = (page, text) => page.getByRole('alert').filter({ hasText: text });

export const getCandidateList = page => page.getByTestId('candidate-list');

export const openProfile = (page, firstName) => getCard(page, firstName).click();

export const openFilters = page => pressButton(page, /^Filters/);

export const closeSheet = page =>
  page.getByRole('button', { name: 'Close', exact: true }).click({ position: { x: 10, y: 10 } });

export const setOffline = (page, isOffline) =>
  page.evaluate(value => window.devControls.setOffline(value), isOffline);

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

/** Scrolls Discover by `distance` pixels, and returns the numbers of the "Nur" cards in the window. */
export const scrollCandidates = (page, distance) =>
  getCandidateList(page).evaluate(async (list, offset) => {
    list.scrollTop += offset;
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    return [...list.querySelectorAll('[data-testid="candidate-card"]')]
      .map(card => ({ box: card.getBoundingClientRect(), text: card.textContent }))
      .filter(({ box }) => box.bottom > 0 && box.top < window.innerHeight)
      .sort((first, second) => first.box.top - second.box.top)
      .map(({ text }) => Number(text.match(/Nur (\d+)/)[1]));
  }, distance);
