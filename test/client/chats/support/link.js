import { SOCKET_PATH } from '@rifqa/rules';
import { AxiosError, getAdapter } from 'axios';
import WebSocket from 'ws';

const sendRequest = getAdapter('http');

/**
 * The network between one phone and `serverUrl`. Each item of `faults` cuts the socket at one
 * `message.send`: `beforeCommit` loses the frame, and `beforeAck` loses every answer to it.
 * `onResponse(config)` runs before a response is delivered, and can delay or fail it.
 */
export function createLink(serverUrl) {
  let latestWebSocket = null;

  function openSocket() {
    const webSocket = new WebSocket(link.serverUrl.replace('http', 'ws') + SOCKET_PATH);
    let lostAckId = null;
    const socket = {
      close: () => webSocket.terminate(),
      send(text) {
        const { id, event } = JSON.parse(text);
        const fault = event === 'message.send' && link.faults.shift();
        if (fault === 'beforeAck') lostAckId = id;
        if (fault === 'beforeCommit') webSocket.terminate();
        else webSocket.send(text);
      },
    };

    webSocket.on('open', () => (link.isUp ? socket.onopen?.() : webSocket.terminate()));
    webSocket.on('error', error => socket.onerror(error));
    webSocket.on('close', code => socket.onclose?.({ code }));
    webSocket.on('message', data => {
      if (lostAckId === null) socket.onmessage?.({ data: data.toString() });
      else if (JSON.parse(data).id === lostAckId) webSocket.terminate();
    });
    latestWebSocket = webSocket;
    return socket;
  }

  async function httpAdapter(config) {
    if (!link.isUp) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = await sendRequest({ ...config, baseURL: link.serverUrl });
    await link.onResponse?.(config);
    return response;
  }

  function disconnect() {
    link.isUp = false;
    latestWebSocket.terminate();
  }

  const link = {
    serverUrl,
    isUp: true,
    faults: [],
    onResponse: null,
    openSocket,
    httpAdapter,
    disconnect,
  };
  return link;
}
