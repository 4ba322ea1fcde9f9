import { Module } from '@nestjs/common';
import { AccessJournalModule } from '../access-journal/access-journal.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { MediaStorageModule } from '../storage/media-storage.module.ts';
import { RetentionModule } from '../retention/retention.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { AccountArchiveService } from './account-archive.service.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountExportService } from './account-export.service.ts';
import { CredentialsController } from './credentials.controller.ts';
import { CredentialsService } from './credentials.service.ts';
import { DeletionPageController } from './deletion-page.controller.ts';
import { AccountController } from './account.controller.ts';
import { ProfileService } from './profile.service.ts';

@Module({
  imports: [
    AccessJournalModule,
    AuthModule,
    MediaModule,
    MediaStorageModule,
    RateLimitsModule,
    RetentionModule,
    TripsModule,
  ],
  controllers: [DeletionPageController, AccountController, CredentialsController],
  providers: [
    AccountArchiveService,
    AccountDeletionService,
    AccountExportService,
    CredentialsService,
    ProfileService,
  ],
  exports: [AccountDeletionService, ProfileService],
})
export class AccountModule {}
