import { getCard, pressButton } from '../../support/browser/actions.js';

export const getCandidateList = page => page.getByTestId('candidate-list');

export const openProfile = (page, firstName) => getCard(page, firstName).click();

export const openFilters = page => pressButton(page, /^Filters/);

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
