import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './testServer.js';

/** Returns an object that is the running test server during each test of the calling file. */
export function setUpServer(overrides) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  afterAll(() => server.close());
  return server;
}
