import {
  createTextSchema,
  dateSchema,
  type CatalogueRoute,
  type Coordinates,
  type Destination,
  type DestinationDetails,
  type TownPlaces,
} from '@daybyday/core';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { ApiException } from '../common/api-exception.ts';
import { coordinatesTextSchema } from '../places/parsing/coordinate-schemas.ts';
import { DestinationsService } from './destinations.service.ts';
import { ExploreService } from './explore.service.ts';

const idSchema = createTextSchema(200).min(1);
const detailsQuerySchema = z.object({ date: dateSchema.optional() });
const exploreQuerySchema = coordinatesTextSchema.extend(detailsQuerySchema.shape);
const routesQuerySchema = z.object({ placeId: idSchema });

@Controller()
export class DestinationsController {
  constructor(
    private readonly destinationsService: DestinationsService,
    private readonly exploreService: ExploreService,
  ) {}

  @Get('destinations')
  @ApiOperation({ summary: 'List the destinations nearest to a point, within 200 km' })
  listDestinations(
    @Query({ schema: coordinatesTextSchema }) point: Coordinates,
  ): Promise<Destination[]> {
    return this.destinationsService.findNearestDestinations(point);
  }

  @Get('destinations/:id')
  @ApiOperation({ summary: 'Read a destination with its places, connections and climate' })
  async getDestination(
    @Param('id', { schema: idSchema }) id: string,
    @Query({ schema: detailsQuerySchema }) { date }: z.infer<typeof detailsQuerySchema>,
  ): Promise<DestinationDetails> {
    const destination = await this.destinationsService.findDestinationDetails(id, date);
    if (!destination) {
      throw new ApiException('not_found', `No destination has the id ${id}`);
    }
    return destination;
  }

  @Get('explore')
  @ApiOperation({ summary: 'List the places of the town at a point, and those of its day trips' })
  getTownPlaces(
    @Query({ schema: exploreQuerySchema }) { date, ...center }: z.infer<typeof exploreQuerySchema>,
  ): Promise<TownPlaces> {
    return this.exploreService.findTownPlaces(center, date);
  }

  @Get('routes')
  @ApiOperation({ summary: 'List the routes of a country or region, or through a destination' })
  listRoutes(
    @Query({ schema: routesQuerySchema }) { placeId }: z.infer<typeof routesQuerySchema>,
  ): Promise<CatalogueRoute[]> {
    return this.destinationsService.listRoutes(placeId);
  }
}
