import { syncRequestSchema, type SyncRequest, type SyncResponse } from '@daybyday/core';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { UserId } from '../common/user-id.decorator.ts';
import { SyncService } from './sync.service.ts';

@Controller('sync')
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: "Merge one trip's queued change sets, in order" })
  pushOps(
    @UserId() userId: string,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
  ): Promise<SyncResponse> {
    return this.syncService.pushOps(userId, request);
  }
}
