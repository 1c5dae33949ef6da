import pg from 'pg';
import pino from 'pino';

/** PostgreSQL quotes offending values in its messages, so only their codes are logged. */
function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    message:
      error instanceof pg.DatabaseError ? (error.constraint ?? error.routine) : error.message,
    stack: error.stack?.split('\n').filter(line => line.startsWith('    at ')),
  };
}

/** URLs can hold tokens, so a request is logged by its route pattern. */
const serializeRequest = request => ({ method: request.method, route: request.routeOptions.url });

export const createLogger = (level, destination) =>
  pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
