import { Platform } from 'react-native';
import { createNetwork } from '../../../src/platform/phone/network';
import { connectNetwork } from '../support/mocks/network';
import { configure, emitNetworkState } from '../support/mocks/netInfo';

let reportedValues;
let unsubscribe;

beforeEach(() => {
  reportedValues = [];
  const network = createNetwork({ serverUrl: 'https://rifqa.test' });
  unsubscribe = network.watchConnectivity(isConnected => reportedValues.push(isConnected));
});

test('probes the health route instead of the system check', () => {
  expect(configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://rifqa.test/health',
    useNativeReachability: false,
  });
});

test.each([
  [200, true],
  [503, false],
])('maps probe status %i to reachable=%s', async (status, expected) => {
  const [{ reachabilityTest }] = configure.mock.lastCall;
  expect(await reachabilityTest({ status })).toBe(expected);
});

test('reports the current value and each change', () => {
  emitNetworkState({ isConnected: false, isInternetReachable: false });
  emitNetworkState({ isConnected: true, isInternetReachable: true });
  expect(reportedValues).toEqual([true, false, true]);
});

test('reports offline when the network is up and the server is unreachable', () => {
  emitNetworkState({ isConnected: true, isInternetReachable: false });
  expect(reportedValues).toEqual([true, false]);
});

test('reports no change while the probe is pending', () => {
  emitNetworkState({ isConnected: true, isInternetReachable: null });
  expect(reportedValues).toEqual([true]);
});

test('reports nothing after unsubscribing', () => {
  unsubscribe();
  emitNetworkState({ isConnected: false, isInternetReachable: false });
  expect(reportedValues).toEqual([true]);
});

describe('a request that gets no response', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function getErrorCode({ failureDelayMs }) {
    const failRequest = () =>
      new Promise((resolve, reject) => setTimeout(reject, failureDelayMs, { isAxiosError: true }));
    connectNetwork({ api: { httpAdapter: failRequest }, socket: {} });
    const { httpAdapter } = createNetwork({ serverUrl: 'https://rifqa.test' });
    const config = {
      method: 'get',
      url: 'https://rifqa.test/health',
      timeout: 10_000,
      transitional: { clarifyTimeoutError: true },
    };
    const errorCode = httpAdapter(config).catch(error => error.code);
    await jest.runAllTimersAsync();
    return errorCode;
  }

  test('is a timeout once the timeout has expired', async () => {
    expect(await getErrorCode({ failureDelayMs: 10_000 })).toBe('ETIMEDOUT');
  });

  if (Platform.OS === 'android') {
    test('is a network error before that', async () => {
      expect(await getErrorCode({ failureDelayMs: 500 })).toBe('ERR_NETWORK');
    });
  }
});
