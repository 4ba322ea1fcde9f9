import {
  codeSchema,
  inviteRedemptionSchema,
  type InviteRedemptionRequest,
  type InviteRedemptionResponse,
} from '@daybyday/core';
import { Body, Controller, Get, Header, HttpCode, Post, Query, UseGuards } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { Public } from '../common/public.decorator.ts';
import { SchemaVersion } from '../common/schema-version.decorator.ts';
import { UserId } from '../common/user-id.decorator.ts';
import { renderHtml } from '../html/render-document.ts';
import { EXPIRED_INVITE_PAGE } from '../links/link-documents.ts';
import { IpRateLimitGuard } from '../rate-limits/ip-rate-limit.guard.ts';
import { INVITE_CODE_LENGTH, InviteCodeStore } from './invite-code-store.ts';
import { buildInvitePage, INCOMPLETE_LINK_PAGE } from './invite-documents.ts';
import { InviteRedemptionService } from './invite-redemption.service.ts';

const pageQuerySchema = z.object({ code: codeSchema.catch('') });

@Controller()
export class InviteRedemptionController {
  constructor(
    private readonly codeStore: InviteCodeStore,
    private readonly redemption: InviteRedemptionService,
  ) {}

  @Post('invites/redeem')
  @HttpCode(200)
  @UseGuards(IpRateLimitGuard)
  @ApiOperation({ summary: 'Join a trip with an invite code or link' })
  redeemCode(
    @UserId() userId: string,
    @Body({ schema: inviteRedemptionSchema }) { code }: InviteRedemptionRequest,
    @SchemaVersion() schemaVersion: number,
  ): Promise<InviteRedemptionResponse> {
    return this.redemption.redeemCode(userId, code, schemaVersion);
  }

  /** An unknown code gets the same page as a valid one, so the page cannot be used to test codes. */
  @Public()
  @Get('invite')
  @Header('X-Robots-Tag', 'noindex')
  @ApiOperation({ summary: 'Show the web page that opens an emailed invite in the app' })
  async showInvitePage(
    @Query({ schema: pageQuerySchema }) { code }: z.infer<typeof pageQuerySchema>,
  ): Promise<string> {
    if (code.length !== INVITE_CODE_LENGTH) {
      return renderHtml(INCOMPLETE_LINK_PAGE);
    }
    const invite = await this.codeStore.findInvite(code);
    return renderHtml(invite?.isExpired ? EXPIRED_INVITE_PAGE : buildInvitePage(code));
  }
}
