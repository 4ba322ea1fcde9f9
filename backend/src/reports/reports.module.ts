import { Module } from '@nestjs/common';
import { BackgroundModule } from '../background/background.module.ts';
import { MailModule } from '../mail/mail.module.ts';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { MediaStorageModule } from '../storage/media-storage.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { ReportsController } from './reports.controller.ts';
import { ReportsService } from './reports.service.ts';

@Module({
  imports: [BackgroundModule, MailModule, MediaStorageModule, RateLimitsModule, TripsModule],
  controllers: [ReportsController],
  providers: [ReportsService],
})
export class ReportsModule {}
