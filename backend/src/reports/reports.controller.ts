import { contentReportRequestSchema, type ContentReportRequest } from '@daybyday/core';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { IdParam } from '../common/id-param.decorator.ts';
import { UserId } from '../common/user-id.decorator.ts';
import { ReportsService } from './reports.service.ts';

@Controller('trips/:id/reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @HttpCode(204)
  @ApiOperation({ summary: 'Report a comment or a photo to the operator' })
  createReport(
    @UserId() userId: string,
    @IdParam('id') tripId: string,
    @Body({ schema: contentReportRequestSchema }) request: ContentReportRequest,
  ): Promise<void> {
    return this.reports.createReport(userId, tripId, request);
  }
}
