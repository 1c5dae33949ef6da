const IDLE_CHECK_INTERVAL_MS = 50;

/** Makes `app.close` wait for the requests in progress, and for no connection past `timeoutMs`. */
export function drainOnClose(app, timeoutMs) {
  // Node's own `closeAllConnections` skips the connections that became WebSockets.
  const connections = new Set();
  app.server.on('connection', connection => {
    connections.add(connection);
    connection.on('close', () => connections.delete(connection));
  });

  let idleTimer, drainTimer;
  app.addHook('preClose', async () => {
    // Node closes idle connections only once, so a busy one would then last its keep-alive timeout.
    idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    drainTimer = setTimeout(() => {
      for (const connection of connections) connection.destroy();
    }, timeoutMs);
  });
  app.addHook('onClose', async () => {
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  });
}
