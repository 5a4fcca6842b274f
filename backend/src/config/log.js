import pino from 'pino';

// Only these parts of an error are kept: the rest may hold query values or a gateway's request.
function describeError(error) {
  const cause = error.query ? (error.cause ?? error) : error;
  return { type: cause.name, code: cause.code, stack: cause.stack, query: error.query };
}

export const LOG_SERIALIZERS = {
  err: describeError,
  // The query string can hold a person's position or a photo's signature.
  req: ({ id, method, url, originalUrl = url }) => ({
    id,
    method,
    path: originalUrl.split('?')[0],
  }),
  res: ({ statusCode }) => ({ statusCode }),
};

// A write for each line costs a busy server more than formatting it. pino flushes the rest at exit.
const createBufferedStdout = () =>
  pino.destination({ sync: false, minLength: 8192, periodicFlush: 250 });

export const createLog = (level, destination = createBufferedStdout()) =>
  pino({ level, serializers: LOG_SERIALIZERS }, destination);

/** Sends Nest's own messages to the same structured log. */
export const asNestLogger = (log) => ({
  log: (message) => log.debug(message),
  warn: (message) => log.warn(message),
  error: (message) => log.error(message),
});
