import { refreshTokenSchema, type AuthResponse, type RefreshTokenRequest } from '@daybyday/core';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Public } from '../../common/public.decorator.ts';
import { SessionsService } from './sessions.service.ts';

@Public()
@Controller('auth')
export class SessionsController {
  constructor(private readonly sessions: SessionsService) {}

  @Post('refresh')
  @HttpCode(200)
  @ApiOperation({ summary: 'Exchange a refresh token for new tokens' })
  refreshSession(
    @Body({ schema: refreshTokenSchema }) request: RefreshTokenRequest,
  ): Promise<AuthResponse> {
    return this.sessions.refreshSession(request.refreshToken);
  }

  @Post('sign-out')
  @HttpCode(204)
  @ApiOperation({ summary: "End a refresh token's session" })
  signOut(@Body({ schema: refreshTokenSchema }) request: RefreshTokenRequest): Promise<void> {
    return this.sessions.revokeSession(request.refreshToken);
  }
}
