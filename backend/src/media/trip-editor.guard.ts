import { idSchema } from '@daybyday/core';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import type { Principal } from '../common/principal.ts';
import { ApiException } from '../common/api-exception.ts';
import { assertRole } from '../trips/assert-role.ts';
import { TripStore } from '../trips/trip-store.ts';

/** Guards run before interceptors, so this refuses an upload before its body is buffered. */
@Injectable()
export class TripEditorGuard implements CanActivate {
  constructor(private readonly tripStore: TripStore) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { params, user } = context.switchToHttp().getRequest<Request & { user: Principal }>();
    const tripId = idSchema.safeParse(params.id).data;
    if (!tripId) {
      throw new ApiException('invalid_request', 'The path parameter id must be a UUID');
    }
    assertRole(await this.tripStore.readState(tripId), user.userId, 'editor');
    return true;
  }
}
