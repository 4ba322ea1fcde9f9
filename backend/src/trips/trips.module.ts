import { Module } from '@nestjs/common';
import { AccessJournalModule } from '../access-journal/access-journal.module.ts';
import { MediaStorageModule } from '../storage/media-storage.module.ts';
import { LargeReadQueue } from './large-read-queue.ts';
import { TripDeletionService } from './trip-deletion.service.ts';
import { TripPullService } from './trip-pull.service.ts';
import { TripStateCache } from './trip-state-cache.ts';
import { TripStore } from './trip-store.ts';
import { TripsController } from './trips.controller.ts';
import { TripsService } from './trips.service.ts';

@Module({
  imports: [AccessJournalModule, MediaStorageModule],
  controllers: [TripsController],
  providers: [
    LargeReadQueue,
    TripDeletionService,
    TripPullService,
    TripsService,
    TripStateCache,
    TripStore,
  ],
  exports: [LargeReadQueue, TripDeletionService, TripsService, TripStore],
})
export class TripsModule {}
