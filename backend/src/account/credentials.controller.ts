import {
  emailChangeSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  type EmailChangeRequest,
  type EmailConfirmationRequest,
  type PasswordChangeRequest,
  type User,
} from '@daybyday/core';
import { Body, Controller, HttpCode, Post, Put, UseGuards } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { SessionId } from '../common/session-id.decorator.ts';
import { UserId } from '../common/user-id.decorator.ts';
import { IpRateLimitGuard } from '../rate-limits/ip-rate-limit.guard.ts';
import { CredentialsService } from './credentials.service.ts';

@UseGuards(IpRateLimitGuard)
@Controller('users/me')
export class CredentialsController {
  constructor(private readonly credentials: CredentialsService) {}

  @Put('password')
  @HttpCode(204)
  @ApiOperation({ summary: 'Change the password, and sign out everywhere else' })
  changePassword(
    @UserId() userId: string,
    @SessionId() sessionId: string,
    @Body({ schema: passwordChangeSchema }) request: PasswordChangeRequest,
  ): Promise<void> {
    return this.credentials.changePassword({ userId, sessionId }, request);
  }

  @Post('email')
  @HttpCode(204)
  @ApiOperation({ summary: 'Email a confirmation code to a new address' })
  requestEmailChange(
    @UserId() userId: string,
    @Body({ schema: emailChangeSchema }) request: EmailChangeRequest,
  ): Promise<void> {
    return this.credentials.requestEmailChange(userId, request);
  }

  @Post('email/resend')
  @HttpCode(204)
  @ApiOperation({ summary: "Email a new code to the account's unconfirmed address" })
  resendCode(@UserId() userId: string): Promise<void> {
    return this.credentials.resendCode(userId);
  }

  @Post('email/confirm')
  @HttpCode(200)
  @ApiOperation({ summary: "Make the address that received a code the account's confirmed one" })
  confirmEmail(
    @UserId() userId: string,
    @Body({ schema: emailConfirmationSchema }) { code }: EmailConfirmationRequest,
  ): Promise<User> {
    return this.credentials.confirmEmail(userId, code);
  }
}
