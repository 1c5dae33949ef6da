import { createNetwork } from '../../../src/platform/phone/network';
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
