import { finished } from 'node:stream';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { Response } from 'express';
import { AccountConcurrencyLimit } from '../common/account-concurrency-limit.ts';
import type { Principal } from '../common/principal.ts';

const MAX_CONCURRENT_UPLOADS = 10;

/** Each upload is held in memory until it is stored, so a user may have only a few at once. */
@Injectable()
export class ConcurrentUploadsGuard implements CanActivate {
  private readonly limit = new AccountConcurrencyLimit(MAX_CONCURRENT_UPLOADS, 'uploads');

  canActivate(context: ExecutionContext): boolean {
    const http = context.switchToHttp();
    const { userId } = http.getRequest<{ user: Principal }>().user;
    finished(http.getResponse<Response>(), this.limit.acquireSlot(userId));
    return true;
  }
}
