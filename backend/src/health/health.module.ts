import { Module } from '@nestjs/common';
import { MediaStorageModule } from '../storage/media-storage.module.ts';
import { HealthController } from './health.controller.ts';

@Module({ imports: [MediaStorageModule], controllers: [HealthController] })
export class HealthModule {}
