import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { getClientNetwork } from './client-network.ts';
import { RateLimitsService } from './rate-limits.service.ts';

/** Counts a request against its client's IP address. All guarded routes share one allowance. */
@Injectable()
export class IpRateLimitGuard implements CanActivate {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { ip = '' } = context.switchToHttp().getRequest<Request>();
    await this.rateLimits.consumeAttempt(
      { name: 'ip', maxAttempts: this.config.AUTH_ATTEMPTS_PER_IP, windowMinutes: 15 },
      getClientNetwork(ip),
    );
    return true;
  }
}
