import { Module } from '@nestjs/common';
import { AccessJournalModule } from '../access-journal/access-journal.module.ts';
import { AccountModule } from '../account/account.module.ts';
import { MediaStorageModule } from '../storage/media-storage.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { JournalReplayService } from './journal-replay.service.ts';
import { RecoveryController } from './recovery.controller.ts';
import { RecoveryService } from './recovery.service.ts';

@Module({
  imports: [AccessJournalModule, AccountModule, MediaStorageModule, TripsModule],
  controllers: [RecoveryController],
  providers: [JournalReplayService, RecoveryService],
})
export class RecoveryModule {}
