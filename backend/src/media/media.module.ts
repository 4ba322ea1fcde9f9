import { MAX_FILE_BYTES } from '@daybyday/core';
import { Module } from '@nestjs/common';
import { MulterModule } from '@nestjs/platform-express';
import { BackgroundModule } from '../background/background.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { MediaStorageModule } from '../storage/media-storage.module.ts';
import { FileMigrationService } from './file-migration.service.ts';
import { MediaUploadService } from './media-upload.service.ts';
import { MediaController } from './media.controller.ts';
import { MediaService } from './media.service.ts';
import { PhotoConverter } from './photo-converter.ts';
import { StorageQuota } from './storage-quota.ts';

@Module({
  imports: [
    BackgroundModule,
    MediaStorageModule,
    MulterModule.register({
      limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1_000 },
      defParamCharset: 'utf8',
    }),
    TripsModule,
  ],
  controllers: [MediaController],
  providers: [FileMigrationService, MediaService, MediaUploadService, PhotoConverter, StorageQuota],
  exports: [MediaService],
})
export class MediaModule {}
