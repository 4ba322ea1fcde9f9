import type { ApiErrorBody, ApiErrorCode } from '@daybyday/core';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import type { Logger } from 'pino';
import { hasTransientCause } from '../database/database-errors.ts';
import { ApiException, RefusedFileException } from './api-exception.ts';
import { describeError } from './describe-error.ts';

const ERROR_CODE_BY_STATUS: Record<number, ApiErrorCode> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  500: 'internal_error',
  503: 'service_unavailable',
};

function createErrorBody(error: unknown): ApiErrorBody {
  if (error instanceof HttpException) {
    const statusCode = error.getStatus();
    const errorCode =
      error instanceof ApiException ? error.errorCode : ERROR_CODE_BY_STATUS[statusCode];
    const body = { statusCode, errorCode: errorCode ?? 'invalid_request', message: error.message };
    return error instanceof RefusedFileException ? { ...body, problem: error.problem } : body;
  }
  if (hasTransientCause(error)) {
    return {
      statusCode: 503,
      errorCode: 'service_unavailable',
      message: 'The database is unavailable',
    };
  }
  return { statusCode: 500, errorCode: 'internal_error', message: 'Internal server error' };
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const body = createErrorBody(error);
    if (body.statusCode >= 500) {
      this.logger.error({ error: describeError(error) }, 'request failed');
    }
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
    } else {
      response.status(body.statusCode).type('json').json(body);
    }
  }
}
