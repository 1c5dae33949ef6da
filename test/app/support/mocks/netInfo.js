const ONLINE_STATE = { isConnected: true, isInternetReachable: true };

const listeners = new Set();
let currentState = ONLINE_STATE;

export const configure = jest.fn();

export function addEventListener(listener) {
  listeners.add(listener);
  listener(currentState);
  return () => listeners.delete(listener);
}

export function emitNetworkState(state) {
  currentState = state;
  listeners.forEach(listener => listener(state));
}

export function resetNetInfo() {
  listeners.clear();
  currentState = ONLINE_STATE;
}
