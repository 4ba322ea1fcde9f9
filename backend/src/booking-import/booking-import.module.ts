import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { BookingImportService } from './booking-import.service.ts';
import { BookingResolver } from './proposals/booking-resolver.ts';
import { UnpackPool } from './files/unpack-pool.ts';

@Module({
  imports: [MediaModule, PlacesModule],
  providers: [BookingImportService, BookingResolver, UnpackPool],
  exports: [BookingImportService, UnpackPool],
})
export class BookingImportModule {}
