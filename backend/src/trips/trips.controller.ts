import type { TripListResponse } from '@daybyday/core';
import { Controller, Get, Header, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { UserId } from '../common/user-id.decorator.ts';
import { IdParam } from '../common/id-param.decorator.ts';
import { TripsService } from './trips.service.ts';

const listQuerySchema = z.object({ since: z.string().max(100).optional() });
const pullQuerySchema = z.object({
  sinceVersion: z.coerce.number().pipe(z.int32().min(0)).optional(),
});

@Controller('trips')
export class TripsController {
  constructor(private readonly tripsService: TripsService) {}

  @Get()
  @ApiOperation({ summary: "List the user's trips with their versions, unless `since` is current" })
  listTrips(
    @UserId() userId: string,
    @Query({ schema: listQuerySchema }) query: z.infer<typeof listQuerySchema>,
  ): Promise<TripListResponse> {
    return this.tripsService.listTrips(userId, query.since);
  }

  @Get(':id')
  @Header('Content-Type', 'application/json')
  @ApiOperation({ summary: "Read a trip's records that were written after `sinceVersion`" })
  pullTrip(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @Query({ schema: pullQuerySchema }) query: z.infer<typeof pullQuerySchema>,
  ): Promise<string> {
    return this.tripsService.pullTrip(userId, tripId, query.sinceVersion);
  }
}
