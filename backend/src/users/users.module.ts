import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountExportService } from './account-export.service.ts';
import { DeletionPageController } from './deletion-page.controller.ts';
import { UsersController } from './users.controller.ts';
import { UsersService } from './users.service.ts';

@Module({
  imports: [AuthModule, MediaModule, TripsModule],
  controllers: [DeletionPageController, UsersController],
  providers: [AccountDeletionService, AccountExportService, UsersService],
})
export class UsersModule {}
