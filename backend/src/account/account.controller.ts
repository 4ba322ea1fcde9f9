import {
  userUpdateSchema,
  type AccountExport,
  type User,
  type UserUpdateRequest,
} from '@daybyday/core';
import { Body, Controller, Delete, Get, HttpCode, Patch } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { UserId } from '../common/user-id.decorator.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountExportService } from './account-export.service.ts';
import { ProfileService } from './profile.service.ts';

@Controller('users/me')
export class AccountController {
  constructor(
    private readonly accountDeletion: AccountDeletionService,
    private readonly accountExport: AccountExportService,
    private readonly profileService: ProfileService,
  ) {}

  @Get()
  @ApiOperation({ summary: "Read the user's profile" })
  getProfile(@UserId() userId: string): Promise<User> {
    return this.profileService.getProfile(userId);
  }

  @Patch()
  @ApiOperation({ summary: "Change the user's name" })
  updateProfile(
    @UserId() userId: string,
    @Body({ schema: userUpdateSchema }) request: UserUpdateRequest,
  ): Promise<User> {
    return this.profileService.updateProfile(userId, request);
  }

  @Get('export')
  @ApiOperation({ summary: "Export the user's data" })
  exportAccount(@UserId() userId: string): Promise<AccountExport> {
    return this.accountExport.exportAccount(userId);
  }

  @Delete()
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete the account, the trips that it owns and its memberships' })
  deleteAccount(@UserId() userId: string): Promise<void> {
    return this.accountDeletion.deleteAccount(userId);
  }
}
