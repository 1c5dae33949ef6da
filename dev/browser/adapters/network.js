import { AxiosError, getAdapter } from 'axios';

const ABNORMAL_CLOSURE = 1006;
const sendRequest = getAdapter('xhr');

/** A WebSocket that never connects. A real one would reach the server before it could close. */
class UnreachableSocket extends EventTarget {
  readyState = WebSocket.CLOSED;

  constructor() {
    super();
    this.addEventListener('close', event => this.onclose?.(event));
  }

  send() {}

  close() {}
}

/** Reports the closure at once, since the closing handshake cannot complete while offline. */
function dropSocket(socket) {
  socket.close();
  setTimeout(() => socket.dispatchEvent(new CloseEvent('close', { code: ABNORMAL_CLOSURE })));
}

export function createNetwork({ isConnected, subscribe }) {
  function watchConnectivity(listener) {
    listener(isConnected());
    return subscribe(listener);
  }

  function assertConnected(requestConfig) {
    if (!isConnected()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, requestConfig);
    }
  }

  async function httpAdapter(requestConfig) {
    assertConnected(requestConfig);
    // A response that arrives after the phone went offline is lost.
    return sendRequest(requestConfig).finally(() => assertConnected(requestConfig));
  }

  function openSocket(url) {
    const socket = isConnected() ? new WebSocket(url) : new UnreachableSocket();
    const unsubscribe = watchConnectivity(isOnline => {
      if (!isOnline) {
        dropSocket(socket);
      }
    });
    let hasClosed = false;
    socket.addEventListener('close', event => {
      // A dropped socket also gets the browser's own close event; the app must see only one.
      if (hasClosed) {
        event.stopImmediatePropagation();
      }
      hasClosed = true;
      unsubscribe();
    });
    return socket;
  }

  return { watchConnectivity, httpAdapter, openSocket };
}
