import type { TripListResponse } from '@daybyday/core';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Response } from 'express';
import { z } from 'zod';
import { DownloadSender } from '../common/download-sender.ts';
import { UserId } from '../common/user-id.decorator.ts';
import { IdParam } from '../common/id-param.decorator.ts';
import { TripPullService } from './trip-pull.service.ts';
import { TripsService } from './trips.service.ts';

const MAX_CONCURRENT_PULLS = 20;

const listQuerySchema = z.object({ since: z.string().max(100).optional() });
const pullQuerySchema = z.object({
  sinceVersion: z.coerce.number().pipe(z.int32().min(0)).optional(),
});

@Controller('trips')
export class TripsController {
  private readonly pullSender = new DownloadSender(MAX_CONCURRENT_PULLS, 'pulls');

  constructor(
    private readonly tripPullService: TripPullService,
    private readonly tripsService: TripsService,
  ) {}

  @Get()
  @ApiOperation({ summary: "List the user's trips with their versions, unless `since` is current" })
  listTrips(
    @UserId() userId: string,
    @Query({ schema: listQuerySchema }) query: z.infer<typeof listQuerySchema>,
  ): Promise<TripListResponse> {
    return this.tripsService.listTrips(userId, query.since);
  }

  @Get(':id')
  @ApiOperation({ summary: "Read a trip's records that were written after `sinceVersion`" })
  pullTrip(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @Query({ schema: pullQuerySchema }) { sinceVersion = 0 }: z.infer<typeof pullQuerySchema>,
    @Res() response: Response,
  ): Promise<void> {
    return this.pullSender.sendDownload(userId, response.type('json'), (spool) =>
      this.tripPullService.pullTrip(userId, { tripId, sinceVersion }, spool),
    );
  }
}
