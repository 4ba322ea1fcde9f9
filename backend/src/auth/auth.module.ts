import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { AccessTokenGuard } from './access-token.guard.ts';
import { AccessTokenStrategy } from './access-token.strategy.ts';
import { EmailAuthController } from './email/email-auth.controller.ts';
import { EmailAuthService } from './email/email-auth.service.ts';
import { SessionsController } from './sessions/sessions.controller.ts';
import { SessionsService } from './sessions/sessions.service.ts';

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [APP_CONFIG],
      useFactory: (config: AppConfig) => ({
        secret: config.JWT_SECRET,
        signOptions: { expiresIn: config.ACCESS_TOKEN_TTL_SECONDS },
      }),
    }),
    RateLimitsModule,
  ],
  controllers: [EmailAuthController, SessionsController],
  providers: [
    AccessTokenStrategy,
    EmailAuthService,
    SessionsService,
    { provide: APP_GUARD, useClass: AccessTokenGuard },
  ],
})
export class AuthModule {}
