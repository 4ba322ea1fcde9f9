import { Module } from '@nestjs/common';
import { BackgroundModule } from '../background/background.module.ts';
import { MediaStorageModule } from '../storage/media-storage.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { RetentionService } from './retention.service.ts';

@Module({
  imports: [BackgroundModule, MediaStorageModule, TripsModule],
  providers: [RetentionService],
  exports: [RetentionService],
})
export class RetentionModule {}
