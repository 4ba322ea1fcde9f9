import { finished } from 'node:stream';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { Response } from 'express';
import { ApiException } from '../common/api-exception.ts';
import type { Principal } from '../common/principal.ts';

const MAX_CONCURRENT_UPLOADS = 10;

/** Each upload is held in memory until it is stored, so a user may have only a few at once. */
@Injectable()
export class ConcurrentUploadsGuard implements CanActivate {
  private readonly uploads = new Set<{ userId: string }>();

  canActivate(context: ExecutionContext): boolean {
    const http = context.switchToHttp();
    const { userId } = http.getRequest<{ user: Principal }>().user;
    const uploadCount = [...this.uploads].filter((upload) => upload.userId === userId).length;
    if (uploadCount >= MAX_CONCURRENT_UPLOADS) {
      throw new ApiException(
        'rate_limited',
        `An account sends at most ${MAX_CONCURRENT_UPLOADS} uploads at once`,
      );
    }
    const upload = { userId };
    this.uploads.add(upload);
    finished(http.getResponse<Response>(), () => this.uploads.delete(upload));
    return true;
  }
}
