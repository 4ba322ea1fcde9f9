import { Module } from '@nestjs/common';
import { ClimateModule } from '../climate/climate.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { DestinationsController } from './destinations.controller.ts';
import { DestinationsService } from './destinations.service.ts';
import { ExploreService } from './explore.service.ts';

@Module({
  imports: [ClimateModule, PlacesModule],
  controllers: [DestinationsController],
  providers: [DestinationsService, ExploreService],
  exports: [DestinationsService],
})
export class DestinationsModule {}
