import {
  guideRequestSchema,
  idSchema,
  reportRequestSchema,
  type GuideHistory,
  type GuideRequest,
  type GuideResponse,
  type ReportRequest,
} from '@daybyday/core';
import { Body, Controller, Get, HttpCode, Inject, Post, Query, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Response } from 'express';
import { z } from 'zod';
import { UserId } from '../common/user-id.decorator.ts';
import { IdParam } from '../common/id-param.decorator.ts';
import { SchemaVersion } from '../common/schema-version.decorator.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { ConversationService } from './conversation/conversation.service.ts';
import { GuideService } from './guide.service.ts';

const historyQuerySchema = z.object({ tripId: idSchema });

/** Returns a signal that aborts when the client disconnects, or after `timeoutMs`. */
function createRequestSignal(response: Response, timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  response.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}

@Controller('guide')
export class GuideController {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly conversations: ConversationService,
    private readonly guideService: GuideService,
  ) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: 'Ask the guide for a draft, a change, a find or a booking import' })
  answerRequest(
    @UserId() authorId: string,
    @Body({ schema: guideRequestSchema }) request: GuideRequest,
    @Res({ passthrough: true }) response: Response,
    @SchemaVersion() schemaVersion: number,
  ): Promise<GuideResponse> {
    const signal = createRequestSignal(response, this.config.GUIDE_TIMEOUT_MS);
    return this.guideService.answerRequest({
      ...request,
      authorId,
      signal,
      requestedAt: new Date(),
      schemaVersion,
    });
  }

  @Get('messages')
  @ApiOperation({ summary: "List the user's own conversation about a trip" })
  getHistory(
    @UserId() authorId: string,
    @Query({ schema: historyQuerySchema }) { tripId }: z.infer<typeof historyQuerySchema>,
  ): Promise<GuideHistory> {
    return this.conversations.getHistory({ tripId, authorId });
  }

  @Post('messages/:id/report')
  @HttpCode(204)
  @ApiOperation({ summary: 'Report a reply of the guide to the operator' })
  reportReply(
    @UserId() authorId: string,
    @IdParam('id') messageId: string,
    @Body({ schema: reportRequestSchema }) { reason }: ReportRequest,
  ): Promise<void> {
    return this.conversations.reportReply(authorId, messageId, reason);
  }
}
