// Importing this file gives every test fake timers, and fails it on a console error or warning.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import { Providers } from '../../../src/app/Providers';
import { createTokenStore } from '../../../src/platform/phone/tokenStore';
import { createBackend, EMAIL } from './backend';
import { connectNetwork } from './mocks/network';

const FRAME_MS = 16;
// Each frame commits one render, whose effects can start the next request.
const SETTLE_FRAME_COUNT = 12;
// Debug builds alone print these, and only the libraries can remove them.
const LIBRARY_WARNINGS = [
  // react-native-notifier, from its built-in banner.
  'SafeAreaView has been deprecated',
  // react-native-sortables, which passes dependency arrays for the web.
  '[Reanimated] Dependencies should only be used on the web',
];
const isLibraryWarning = ([message]) =>
  LIBRARY_WARNINGS.some(prefix => String(message).startsWith(prefix));

jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;

export const storage = createAsyncStorage('rifqa');

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  AppState.currentState = 'active';
});

afterEach(() => {
  jest.clearAllTimers();
  const calls = [...console.error.mock.calls, ...console.warn.mock.calls];
  expect(calls.filter(call => !isLibraryWarning(call))).toEqual([]);
});

export const advanceTime = milliseconds => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function settleApp() {
  for (let frame = 0; frame < SETTLE_FRAME_COUNT; frame += 1) await advanceTime(FRAME_MS);
}

/** Runs `action`, then the requests and renders that follow from it. */
export async function performAction(action) {
  await act(async () => {
    action();
  });
  await settleApp();
}

/** Renders the component that index.js registers, on whatever the phone has stored. */
export async function launchApp(backend = createBackend()) {
  connectNetwork(backend);
  const Root = getRootComponent();
  render(<Root />, { unstable_validateStringsRenderedWithinText: true });
  await settleApp();
  return backend;
}

export async function launchSignedIn(backend = createBackend()) {
  await createTokenStore().setToken(backend.api.createSession(EMAIL));
  return launchApp(backend);
}

const getServices = () => screen.UNSAFE_getByType(Providers).props.services;

export const translateKey = (key, values) => getServices().i18n.t(key, values);
export const getScreenName = () => getServices().navigationRef.getCurrentRoute().name;
export const openScreen = (name, params) =>
  performAction(() => getServices().navigationRef.navigate(name, params));

export function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  return performAction(() => fireEvent.press(control));
}

export function enterText(label, text) {
  const input = screen.getByLabelText(label);
  return performAction(() => fireEvent.changeText(input, text));
}

/** Returns the native views that no other screen or sheet covers. */
export function listVisibleElements() {
  const cache = new WeakMap();
  return screen.UNSAFE_root.findAll(
    element => typeof element.type === 'string' && !isHiddenFromAccessibility(element, { cache }),
  );
}
