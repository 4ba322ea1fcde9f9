import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { AccessJournalModule } from '../access-journal/access-journal.module.ts';
import { BackgroundModule } from '../background/background.module.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { MailModule } from '../mail/mail.module.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { AccessTokenGuard } from './access-token.guard.ts';
import { AccessTokenStrategy } from './access-token.strategy.ts';
import { DisownEmailController } from './email/disown-email.controller.ts';
import { DisownEmailService } from './email/disown-email.service.ts';
import { EmailAuthController } from './email/email-auth.controller.ts';
import { EmailAuthService } from './email/email-auth.service.ts';
import { EmailCodesService } from './email/email-codes.service.ts';
import { PasswordResetService } from './email/password-reset.service.ts';
import { SignInAttemptsService } from './email/sign-in-attempts.service.ts';
import { preventCaching } from './prevent-caching.ts';
import { AppleClient } from './providers/apple-client.ts';
import { AppleTokensService } from './providers/apple-tokens.service.ts';
import { ProviderAuthController } from './providers/provider-auth.controller.ts';
import { ProviderAuthService } from './providers/provider-auth.service.ts';
import { EarlierAccountsService } from './sessions/earlier-accounts.service.ts';
import { RevokedSessionCache } from './sessions/revoked-session-cache.ts';
import { SessionsController } from './sessions/sessions.controller.ts';
import { SessionsService } from './sessions/sessions.service.ts';

@Module({
  imports: [
    AccessJournalModule,
    JwtModule.registerAsync({
      inject: [APP_CONFIG],
      useFactory: (config: AppConfig) => ({
        secret: config.JWT_SECRET,
        signOptions: { expiresIn: config.ACCESS_TOKEN_TTL_SECONDS },
      }),
    }),
    BackgroundModule,
    MailModule,
    RateLimitsModule,
  ],
  controllers: [
    DisownEmailController,
    EmailAuthController,
    ProviderAuthController,
    SessionsController,
  ],
  providers: [
    AccessTokenStrategy,
    AppleClient,
    AppleTokensService,
    DisownEmailService,
    EarlierAccountsService,
    EmailAuthService,
    EmailCodesService,
    PasswordResetService,
    ProviderAuthService,
    RevokedSessionCache,
    SessionsService,
    SignInAttemptsService,
    { provide: APP_GUARD, useClass: AccessTokenGuard },
  ],
  exports: [AppleTokensService, EmailCodesService, PasswordResetService, SessionsService],
})
export class AuthModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(preventCaching).forRoutes('{*path}');
  }
}
