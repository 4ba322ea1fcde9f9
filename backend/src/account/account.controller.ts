import { userUpdateSchema, type User, type UserUpdateRequest } from '@daybyday/core';
import { Body, Controller, Delete, Get, HttpCode, Patch, Res } from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { DownloadSender } from '../common/download-sender.ts';
import { UserId } from '../common/user-id.decorator.ts';
import { AccountArchiveService } from './account-archive.service.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountExportService } from './account-export.service.ts';
import { ProfileService } from './profile.service.ts';

const MAX_CONCURRENT_EXPORTS = 3;

@Controller('users/me')
export class AccountController {
  private readonly exportSender = new DownloadSender(MAX_CONCURRENT_EXPORTS, 'exports');

  constructor(
    private readonly accountArchive: AccountArchiveService,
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
  exportAccount(@UserId() userId: string, @Res() response: Response): Promise<void> {
    return this.exportSender.sendDownload(userId, response.type('json'), (spool) =>
      this.accountExport.exportAccount(userId, spool),
    );
  }

  @Get('archive')
  @ApiProduces('application/zip')
  @ApiOperation({ summary: "Export the user's data, photos and files as a ZIP" })
  downloadArchive(@UserId() userId: string, @Res() response: Response): Promise<void> {
    return this.exportSender.sendDownload(userId, response, async (spool) => {
      const { stream, byteCount } = await this.accountArchive.createArchive(userId, spool);
      response.attachment('day-by-day-trip.zip').setHeader('Content-Length', byteCount);
      return stream;
    });
  }

  @Delete()
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete the account, the trips that it owns and its memberships' })
  deleteAccount(@UserId() userId: string): Promise<void> {
    return this.accountDeletion.deleteAccount(userId);
  }
}
