import { emailAuthSchema, type AuthResponse, type EmailAuthRequest } from '@daybyday/core';
import { Body, Controller, HttpCode, Post, UseGuards } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { IpRateLimitGuard } from '../../rate-limits/ip-rate-limit.guard.ts';
import { Public } from '../public.decorator.ts';
import { EmailAuthService } from './email-auth.service.ts';

@Public()
@UseGuards(IpRateLimitGuard)
@Controller('auth')
export class EmailAuthController {
  constructor(private readonly emailAuth: EmailAuthService) {}

  @Post('email')
  @HttpCode(200)
  @ApiOperation({ summary: 'Sign in or sign up with an email address and a password' })
  authenticateUser(
    @Body({ schema: emailAuthSchema }) request: EmailAuthRequest,
  ): Promise<AuthResponse> {
    return request.mode === 'signUp'
      ? this.emailAuth.signUp(request)
      : this.emailAuth.signIn(request);
  }
}
