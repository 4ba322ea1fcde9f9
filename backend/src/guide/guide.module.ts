import { Module } from '@nestjs/common';
import { BookingImportModule } from '../booking-import/booking-import.module.ts';
import { ClimateModule } from '../climate/climate.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { ConversationService } from './conversation/conversation.service.ts';
import { GuideContextService } from './guide-context.service.ts';
import { GuideController } from './guide.controller.ts';
import { GuideService } from './guide.service.ts';
import { GuideQuotaService } from './quota/guide-quota.service.ts';
import { DestinationsModule } from '../destinations/destinations.module.ts';
import { DraftService } from './drafting/draft.service.ts';
import { ReplyService } from './reply.service.ts';

@Module({
  imports: [BookingImportModule, ClimateModule, DestinationsModule, PlacesModule, TripsModule],
  controllers: [GuideController],
  providers: [
    ConversationService,
    DraftService,
    GuideContextService,
    GuideQuotaService,
    GuideService,
    ReplyService,
  ],
})
export class GuideModule {}
