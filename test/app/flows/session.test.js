import { SECOND_MS } from '@rifqa/rules';
import { screen } from '@testing-library/react-native';
import { CANDIDATE, createBackend, EMAIL, PROFILE_PATH } from '../support/backend';
import {
  advanceTime,
  enterText,
  getScreenName,
  launchSignedIn,
  pressControl,
  settleApp,
  translateKey,
} from '../support/launchApp';

describe('Verify Email', () => {
  const getResendButton = () => screen.getByRole('button', { name: 'Resend email' });
  let api;
  beforeEach(async () => {
    ({ api } = await launchSignedIn(createBackend({ emailVerified: false, profiles: [] })));
  });

  test('enables Resend after 60 seconds', async () => {
    await advanceTime(59 * SECOND_MS);
    expect(getResendButton()).toBeDisabled();
    await advanceTime(SECOND_MS);
    expect(getResendButton()).toBeEnabled();
  });

  test('restarts the cooldown after a resend', async () => {
    await advanceTime(60 * SECOND_MS);
    await pressControl('Resend email');
    expect(getResendButton()).toBeDisabled();
    expect(screen.getByRole('timer')).toHaveTextContent(/1:00/);
  });

  test('opens the wizard once the code is entered', async () => {
    await enterText('Verification code', api.getEmailedCode(EMAIL));
    expect(getScreenName()).toBe('Wizard');
  });

  test('opens the wizard once the link is opened elsewhere', async () => {
    api.updateAccount(EMAIL, { emailVerified: true });
    await advanceTime(3 * SECOND_MS);
    await settleApp();
    expect(getScreenName()).toBe('Wizard');
  });
});

test('a 401 returns to Sign in and says why', async () => {
  const { api } = await launchSignedIn();
  api.revokeSessions(EMAIL);
  await pressControl('Interests', 'tab');
  expect(getScreenName()).toBe('SignIn');
  expect(screen.getByText(translateKey('errors.unauthorized'))).toBeOnTheScreen();
});

test('a 403 for an unverified email returns to Verify Email', async () => {
  const { api } = await launchSignedIn();
  api.updateAccount(EMAIL, { emailVerified: false });
  await pressControl('Interests', 'tab');
  expect(getScreenName()).toBe('VerifyEmail');
});

describe('a request with no response', () => {
  const DISCOVER_ROUTE = `GET ${PROFILE_PATH}/discover`;
  let backend;
  beforeEach(async () => {
    backend = createBackend();
    backend.api.setRoute(DISCOVER_ROUTE, () => new Promise(() => {}));
    await launchSignedIn(backend);
  });

  test('still shows as loading after 9 seconds', async () => {
    await advanceTime(9 * SECOND_MS);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('can be retried after 10 seconds', async () => {
    await advanceTime(10 * SECOND_MS);
    backend.api.setRoute(DISCOVER_ROUTE, () => ({ items: [CANDIDATE], nextCursor: null }));
    await pressControl('Retry');
    expect(screen.getByTestId('candidate-card')).toBeOnTheScreen();
  });
});
