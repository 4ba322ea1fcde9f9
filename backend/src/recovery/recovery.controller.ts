import { recoveryRequestSchema, type RecoveryRequest, type RecoveryResponse } from '@daybyday/core';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { UserId } from '../common/user-id.decorator.ts';
import { RecoveryService } from './recovery.service.ts';

@Controller('sync/recovery')
export class RecoveryController {
  constructor(private readonly recoveryService: RecoveryService) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: "Merge a phone's copy of a trip into a restored database" })
  offerRecords(
    @UserId() userId: string,
    @Body({ schema: recoveryRequestSchema }) request: RecoveryRequest,
  ): Promise<RecoveryResponse> {
    return this.recoveryService.offerRecords(userId, request);
  }
}
