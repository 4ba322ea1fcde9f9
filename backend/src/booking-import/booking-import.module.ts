import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { BookingImportService } from './booking-import.service.ts';
import { BookingResolver } from './drafts/booking-resolver.ts';

@Module({
  imports: [MediaModule, PlacesModule],
  providers: [BookingImportService, BookingResolver],
  exports: [BookingImportService],
})
export class BookingImportModule {}
