/** A WebSocket whose server side is the test. */
export function createFakeSocket() {
  const socket = {
    sentFrames: [],
    isClosed: false,
    send: text => socket.sentFrames.push(JSON.parse(text)),
    close() {
      socket.isClosed = true;
    },

    receiveFrame: frame => socket.onmessage?.({ data: JSON.stringify(frame) }),
    closeFromServer: (code = 1006) => socket.onclose?.({ code }),
    acknowledgeLast: reply =>
      socket.receiveFrame({ event: 'ack', id: socket.sentFrames.at(-1).id, ...reply }),
    becomeReady() {
      socket.onopen();
      socket.receiveFrame({ event: 'ready' });
    },
  };
  return socket;
}
