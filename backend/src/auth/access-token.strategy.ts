import { createSecretKey } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { ApiException } from '../common/api-exception.ts';
import type { Principal } from '../common/principal.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { RevokedSessionCache } from './sessions/revoked-session-cache.ts';
import type { AccessTokenClaims } from './sessions/access-token-claims.ts';

@Injectable()
export class AccessTokenStrategy extends PassportStrategy(Strategy) {
  constructor(
    @Inject(APP_CONFIG) config: AppConfig,
    private readonly revokedSessions: RevokedSessionCache,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      algorithms: ['HS256'],
      // A string would be parsed into a key on every request. passport-jwt's types omit KeyObject.
      secretOrKey: createSecretKey(config.JWT_SECRET, 'utf8') as unknown as Buffer,
    });
  }

  async validate(claims: AccessTokenClaims): Promise<Principal> {
    if (await this.revokedSessions.isRevoked(claims)) {
      throw new ApiException('unauthorized', "The access token's session was revoked");
    }
    return { userId: claims.sub, sessionId: claims.sid };
  }
}
