import {
  IMPLICIT_SCHEMA_VERSION,
  MIN_SCHEMA_VERSION,
  SCHEMA_VERSION,
  SCHEMA_VERSION_HEADER,
} from '@daybyday/core';
import type { NextFunction, Request, Response } from 'express';
import { ApiException } from './api-exception.ts';

export function getSchemaVersion(request: Request): number {
  return Number(request.get(SCHEMA_VERSION_HEADER) ?? IMPLICIT_SCHEMA_VERSION);
}

/** Refuses an app that is too old to serve, or so new that its edits would lose fields here. */
export function checkSchemaVersion(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  const version = getSchemaVersion(request);
  const message = `${SCHEMA_VERSION_HEADER} must be an integer between ${MIN_SCHEMA_VERSION} and ${SCHEMA_VERSION}`;
  if (!Number.isInteger(version)) {
    throw new ApiException('invalid_request', message);
  }
  if (version < MIN_SCHEMA_VERSION) {
    throw new ApiException('update_required', message);
  }
  if (version > SCHEMA_VERSION) {
    throw new ApiException('server_outdated', message);
  }
  next();
}
