const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** Returns the `{event, id, data}` in `bytes`, or null if they are malformed. */
export function parseFrame(bytes) {
  try {
    const frame = JSON.parse(bytes);
    const hasValidId = frame.id === undefined || Number.isInteger(frame.id);
    return typeof frame.event === 'string' && hasValidId ? frame : null;
  } catch {
    return null;
  }
}

/** A client that has stopped reading is disconnected. It catches up when it reconnects. */
export function sendFrame(sockets, frame) {
  if (sockets.length === 0) return;
  const text = JSON.stringify(frame);
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(text);
  }
}
