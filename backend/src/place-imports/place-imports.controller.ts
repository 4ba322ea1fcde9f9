import {
  placeImportRequestSchema,
  type PlaceImportRequest,
  type PlaceImportResponse,
} from '@daybyday/core';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { IdParam } from '../common/id-param.decorator.ts';
import { UserId } from '../common/user-id.decorator.ts';
import { PlaceImportsService } from './place-imports.service.ts';

@Controller('trips/:id/place-imports')
export class PlaceImportsController {
  constructor(private readonly placeImportsService: PlaceImportsService) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: 'Read an attachment as a list of places, without changing the trip' })
  readPlaces(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @Body({ schema: placeImportRequestSchema }) { attachmentId }: PlaceImportRequest,
  ): Promise<PlaceImportResponse> {
    return this.placeImportsService.readPlaces(tripId, userId, attachmentId);
  }
}
