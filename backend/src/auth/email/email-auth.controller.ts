import {
  emailAuthSchema,
  passwordResetSchema,
  resetCodeRequestSchema,
  type AuthResponse,
  type EmailAuthRequest,
  type PasswordResetRequest,
  type ResetCodeRequest,
} from '@daybyday/core';
import { Body, Controller, HttpCode, Ip, Post, UseGuards } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { IpRateLimitGuard } from '../../rate-limits/ip-rate-limit.guard.ts';
import { Public } from '../../common/public.decorator.ts';
import { EmailAuthService } from './email-auth.service.ts';
import { PasswordResetService } from './password-reset.service.ts';

@Public()
@UseGuards(IpRateLimitGuard)
@Controller('auth')
export class EmailAuthController {
  constructor(
    private readonly emailAuth: EmailAuthService,
    private readonly passwordReset: PasswordResetService,
  ) {}

  @Post('email')
  @HttpCode(200)
  @ApiOperation({ summary: 'Sign in or sign up with an email address and a password' })
  authenticateUser(
    @Body({ schema: emailAuthSchema }) request: EmailAuthRequest,
    @Ip() ipAddress: string,
  ): Promise<AuthResponse> {
    return request.mode === 'signUp'
      ? this.emailAuth.signUp(request)
      : this.emailAuth.signIn(request, ipAddress);
  }

  @Post('password-reset/request')
  @HttpCode(204)
  @ApiOperation({ summary: 'Email a reset code, if the address has a password' })
  requestResetCode(
    @Body({ schema: resetCodeRequestSchema }) { email }: ResetCodeRequest,
  ): Promise<void> {
    return this.passwordReset.requestCode(email);
  }

  @Post('password-reset/confirm')
  @HttpCode(200)
  @ApiOperation({ summary: 'Set a new password with a reset code, and sign in' })
  resetPassword(
    @Body({ schema: passwordResetSchema }) request: PasswordResetRequest,
    @Ip() ipAddress: string,
  ): Promise<AuthResponse> {
    return this.passwordReset.resetPassword(request, ipAddress);
  }
}
