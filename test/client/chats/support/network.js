import { SOCKET_PATH } from '@rifqa/rules';
import { AxiosError, getAdapter } from 'axios';
import WebSocket from 'ws';

const sendRequest = getAdapter('http');

/**
 * The network between one phone and `serverUrl`. Each item of `faults` cuts the socket at one
 * `message.send`: `beforeCommit` loses the frame, and `beforeAck` loses every answer to it.
 * `onResponse(config)` runs before a response is delivered, and can delay or fail it.
 */
export function createNetwork(serverUrl) {
  let latestWebSocket = null;

  function openSocket() {
    const webSocket = new WebSocket(network.serverUrl.replace('http', 'ws') + SOCKET_PATH);
    let lostAckId = null;
    const socket = {
      close: () => webSocket.terminate(),
      send(text) {
        const { id, event } = JSON.parse(text);
        const fault = event === 'message.send' && network.faults.shift();
        if (fault === 'beforeAck') lostAckId = id;
        if (fault === 'beforeCommit') webSocket.terminate();
        else webSocket.send(text);
      },
    };

    webSocket.on('open', () => (network.isUp ? socket.onopen?.() : webSocket.terminate()));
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
    if (!network.isUp) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = await sendRequest({ ...config, baseURL: network.serverUrl });
    await network.onResponse?.(config);
    return response;
  }

  function disconnect() {
    network.isUp = false;
    latestWebSocket.terminate();
  }

  const network = {
    serverUrl,
    isUp: true,
    faults: [],
    onResponse: null,
    openSocket,
    httpAdapter,
    disconnect,
  };
  return network;
}
