import type { Climate, Coordinates } from '@daybyday/core';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { coordinatesTextSchema } from '../places/parsing/coordinate-schemas.ts';
import { ClimateService } from './climate.service.ts';

@Controller('climate')
export class ClimateController {
  constructor(private readonly climateService: ClimateService) {}

  @Get()
  @ApiOperation({ summary: 'Read the monthly averages of the nearest city within 150 km' })
  async getClimate(
    @Query({ schema: coordinatesTextSchema }) point: Coordinates,
  ): Promise<{ climate: Climate | null }> {
    return { climate: await this.climateService.findClimate(point) };
  }
}
