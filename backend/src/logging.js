import { StoreUnavailable } from './store/unavailable.js';

// An error's message and fields can quote a row or a request, so only its kind and place are kept.
const describeError = (error) => ({
  type: error.constructor.name,
  code: error.code,
  message: error instanceof StoreUnavailable ? error.message : undefined,
  stack: error.stack
    ?.slice(error.stack.indexOf(error.message) + error.message.length)
    .split('\n')
    .filter((line) => /^\s+at /.test(line))
    .join('\n'),
});

/** Logger options that record a request's route pattern, and never its address, query or body. */
export const loggerOptions = (level) => ({
  level,
  serializers: {
    err: describeError,
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  },
});
