import { Module } from '@nestjs/common';
import { BookingImportModule } from '../booking-import/booking-import.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { EntryResolver } from './entry-resolver.ts';
import { PlaceImportsController } from './place-imports.controller.ts';
import { PlaceImportsService } from './place-imports.service.ts';

@Module({
  imports: [BookingImportModule, MediaModule, PlacesModule, TripsModule],
  controllers: [PlaceImportsController],
  providers: [EntryResolver, PlaceImportsService],
})
export class PlaceImportsModule {}
