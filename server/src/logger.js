import pg from 'pg';
import pino from 'pino';

/** PostgreSQL quotes offending values in its messages, and an SMTP server quotes addresses. */
function getSafeMessage(error) {
  if (error instanceof pg.DatabaseError) return error.constraint ?? error.routine;
  if (error.responseCode) return `SMTP reply ${error.responseCode} to ${error.command}`;
  return error.message;
}

function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    message: getSafeMessage(error),
    stack: error.stack?.split('\n').filter(line => line.startsWith('    at ')),
  };
}

/** URLs can hold tokens, so a request is logged by its route pattern. */
const serializeRequest = request => ({ method: request.method, route: request.routeOptions.url });

export const createLogger = (level, destination) =>
  pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
