import { SECOND_MS } from '@rifqa/rules';
import { screen } from '@testing-library/react-native';
import { CACHE_PREFIX, LOCAL_PREFIX } from '../../../src/services/storage';
import { ACCOUNT_ID, CHAT, createBackend, PROFILE, PROFILE_PATH } from '../support/backend';
import {
  advanceTime,
  getScreenName,
  launchApp,
  launchSignedIn,
  performAction,
  pressControl,
  storage,
} from '../support/launchApp';

describe('a crash in a screen', () => {
  let backend;
  const setCandidates = items =>
    backend.api.setRoute(`GET ${PROFILE_PATH}/discover`, () => ({ items, nextCursor: null }));

  beforeEach(async () => {
    backend = createBackend();
    setCandidates([{ id: 'a member with no other field' }]);
    await launchSignedIn(backend);
    // React logs the error that the boundary caught.
    console.error.mockClear();
  });

  test('shows the recovery screen', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('restarts with the account still signed in', async () => {
    setCandidates([]);
    await pressControl('Restart Rifqa');
    expect(getScreenName()).toBe('Discover');
  });
});

describe('a damaged cache', () => {
  const OUTBOX_ENTRY = {
    chatId: CHAT.id,
    profileId: PROFILE.id,
    clientId: 'client-1',
    type: 'text',
    text: 'Written offline',
    status: 'waiting',
  };

  /** Runs the app until it has saved its caches, and closes it. */
  async function fillCache() {
    const backend = await launchSignedIn();
    await advanceTime(2 * SECOND_MS);
    await performAction(screen.unmount);
    return backend;
  }

  async function overwriteCache(value) {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(CACHE_PREFIX));
    for (const key of keys) await storage.setItem(key, value);
  }

  test.each([
    ['invalid JSON', '{"id":'],
    ['a number', '7'],
    ['an array', '[{}]'],
    ['an object of another shape', '{"id":1,"files":{},"profiles":{}}'],
  ])('that holds %s is dropped, and the outbox is sent', async (_, value) => {
    const backend = await fillCache();
    await overwriteCache(value);
    await storage.setItem(`${LOCAL_PREFIX}${ACCOUNT_ID}/outbox`, JSON.stringify([OUTBOX_ENTRY]));

    await launchApp(backend);
    await pressControl('Chats', 'tab');
    expect(screen.getByText(/Written offline/)).toBeOnTheScreen();
    expect(backend.socket.listMessages(CHAT.id).at(-1).text).toBe(OUTBOX_ENTRY.text);
  });
});
