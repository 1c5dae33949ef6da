import { parseTable } from './roles.js';

/** Each role sends the event for the owner's chat. 401 stands for a refused connection. */
export const CLIENT_EVENT_TABLE = parseTable(`
out unv str blk par own fmr wal rev sus mod
401 401  ok  ok  ok  ok  ok  ok  ok 401 401 auth
401 401  ok  ok  ok  ok  ok  ok  ok 401 401 ping
401 401 404 404  ok  ok 404 403 404 401 401 message.send
401 401 404 404  ok  ok 404 403 404 401 401 chat.typing
401 401 404 404  ok  ok 404  ok 404 401 401 chat.read
`);

/** Who receives each event when it concerns the owner's profile or her chat. */
export const SERVER_EVENT_TABLE = parseTable(`
out unv str blk par own fmr wal rev sus mod
  -   -   -   -  ok  ok   -  ok   -   -   - message.new
  -   -   -   -  ok  ok   -  ok   -   -   - chat.read
  -   -   -   -  ok  ok   -  ok   -   -   - chat.updated
  -   -   -   -  ok  ok   -  ok   -   -   - chat.ended
  -   -   -   -  ok   -   -   -   -   -   - chat.typing
  -   -   -   -   -  ok   -   -   -   -   - interest.new
  -   -   -   -   -  ok   -   -   -   -   - interest.accepted
  -   -  ok   -   -  ok   -   -   -   -   - interest.updated
  -   -  ok   -   -  ok   -   -   -   -   - profiles.removed
  -   -   -   -   -  ok   -   -   -   -   - account.updated
  -   -   -   -   -  ok   -   -   -   -   - verification.decided
`);
