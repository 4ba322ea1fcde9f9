import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Principal } from './principal.ts';

/** Binds the id of the session that the request's access token names. */
export const SessionId = createParamDecorator(
  (_data: unknown, context: ExecutionContext): string =>
    context.switchToHttp().getRequest<{ user: Principal }>().user.sessionId,
);
