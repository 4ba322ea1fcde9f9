import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountExportService } from './account-export.service.ts';
import { CredentialsController } from './credentials.controller.ts';
import { CredentialsService } from './credentials.service.ts';
import { DeletionPageController } from './deletion-page.controller.ts';
import { AccountController } from './account.controller.ts';
import { ProfileService } from './profile.service.ts';

@Module({
  imports: [AuthModule, MediaModule, RateLimitsModule, TripsModule],
  controllers: [DeletionPageController, AccountController, CredentialsController],
  providers: [AccountDeletionService, AccountExportService, CredentialsService, ProfileService],
})
export class AccountModule {}
