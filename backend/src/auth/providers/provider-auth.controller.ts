import {
  appleAuthSchema,
  googleAuthSchema,
  type AppleAuthRequest,
  type AuthResponse,
  type GoogleAuthRequest,
} from '@daybyday/core';
import { Body, Controller, HttpCode, Post, UseGuards } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { IpRateLimitGuard } from '../../rate-limits/ip-rate-limit.guard.ts';
import { Public } from '../../common/public.decorator.ts';
import { ProviderAuthService } from './provider-auth.service.ts';

@Public()
@UseGuards(IpRateLimitGuard)
@Controller('auth')
export class ProviderAuthController {
  constructor(private readonly providerAuth: ProviderAuthService) {}

  @Post('apple')
  @HttpCode(200)
  @ApiOperation({ summary: 'Sign in or sign up with an Apple identity token' })
  signInWithApple(
    @Body({ schema: appleAuthSchema }) request: AppleAuthRequest,
  ): Promise<AuthResponse> {
    return this.providerAuth.signInWithApple(request);
  }

  @Post('google')
  @HttpCode(200)
  @ApiOperation({ summary: 'Sign in or sign up with a Google identity token' })
  signInWithGoogle(
    @Body({ schema: googleAuthSchema }) request: GoogleAuthRequest,
  ): Promise<AuthResponse> {
    return this.providerAuth.signInWithGoogle(request);
  }
}
