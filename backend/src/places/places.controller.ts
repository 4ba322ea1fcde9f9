import { dateSchema, PLACE_CATEGORIES, type DataCredit, type GazetteerPlace } from '@daybyday/core';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { latitudeTextSchema, longitudeTextSchema } from './parsing/coordinate-schemas.ts';
import { PlacesService } from './places.service.ts';

/** A parameter without a value, as in `?lat=&lng=`, counts as absent. */
function createOptionalSchema<Output>(
  schema: z.ZodType<Output>,
): z.ZodOptional<z.ZodType<Output | undefined>> {
  return z.preprocess((value) => value || undefined, schema.optional()).optional();
}

const categoryListSchema = z
  .string()
  .toLowerCase()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.enum(PLACE_CATEGORIES)));

const placesQuerySchema = z
  .object({
    q: z.string().trim().optional(),
    lat: createOptionalSchema(latitudeTextSchema),
    lng: createOptionalSchema(longitudeTextSchema),
    category: createOptionalSchema(categoryListSchema),
    date: createOptionalSchema(dateSchema),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'lat and lng must be given together',
  );

@Controller('places')
export class PlacesController {
  constructor(private readonly placesService: PlacesService) {}

  @Get()
  @ApiOperation({ summary: 'Search the gazetteer for `q`, or list the places nearest to a point' })
  async listPlaces(
    @Query({ schema: placesQuerySchema }) parameters: z.infer<typeof placesQuerySchema>,
  ): Promise<GazetteerPlace[]> {
    const { q: query, lat, lng, category: categories, date } = parameters;
    const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
    if (query) {
      return this.placesService.searchPlaces({ query, near, categories, date });
    }
    return near ? this.placesService.findNearbyPlaces({ near, categories, date }) : [];
  }

  @Get('credits')
  @ApiOperation({ summary: 'List the sources that have been imported on this server' })
  listCredits(): Promise<DataCredit[]> {
    return this.placesService.listImportCredits();
  }
}
