import type { LoggerService } from '@nestjs/common';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { describeError } from './describe-error.ts';

/** Logs the route's pattern and not the URL, which can hold search text, a code or a token. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const { method, route } = request;
      logger.info(
        { method, route: route?.path, statusCode: response.statusCode, durationMs },
        'request completed',
      );
    });
    next();
  };
}

/** Sends Nest's `Logger` output to pino. An `Error` argument is logged through `describeError`. */
export function createNestLogger(logger: Logger): LoggerService {
  function createLogMethod(level: 'debug' | 'warn' | 'error'): (...values: unknown[]) => void {
    return (...values) => {
      const error = values.find((value) => value instanceof Error);
      const message = values.find((value) => typeof value === 'string');
      logger[level](
        {
          context: values.findLast((value) => typeof value === 'string'),
          error: error && describeError(error),
        },
        message,
      );
    };
  }
  return {
    log: createLogMethod('debug'),
    warn: createLogMethod('warn'),
    error: createLogMethod('error'),
  };
}
