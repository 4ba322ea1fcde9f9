import { Module } from '@nestjs/common';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { LinkPagesController } from './link-pages.controller.ts';
import { LinksController } from './links.controller.ts';
import { LinksService } from './links.service.ts';

@Module({
  imports: [RateLimitsModule, TripsModule],
  controllers: [LinkPagesController, LinksController],
  providers: [LinksService],
  exports: [LinksService],
})
export class LinksModule {}
