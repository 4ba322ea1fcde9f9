import type { Coordinates } from '@daybyday/core';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { latitudeTextSchema, longitudeTextSchema } from '../places/parsing/coordinate-schemas.ts';
import { ClimateService, type Climate } from './climate.service.ts';

const climateQuerySchema = z.object({ lat: latitudeTextSchema, lng: longitudeTextSchema });

@Controller('climate')
export class ClimateController {
  constructor(private readonly climateService: ClimateService) {}

  @Get()
  @ApiOperation({ summary: 'Read the monthly averages of the nearest city within 150 km' })
  async getClimate(
    @Query({ schema: climateQuerySchema }) point: Coordinates,
  ): Promise<{ climate: Climate | null }> {
    return { climate: await this.climateService.findClimate(point) };
  }
}
