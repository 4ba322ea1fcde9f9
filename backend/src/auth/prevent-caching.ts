import type { NextFunction, Request, Response } from 'express';

/**
 * Keeps responses out of a phone's HTTP cache, which could answer a poll with an old trip list and
 * would keep a user's trips on disk after their account is deleted.
 */
export function preventCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
