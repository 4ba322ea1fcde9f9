import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module.ts';
import { SyncController } from './sync.controller.ts';
import { SyncService } from './sync.service.ts';

@Module({ imports: [TripsModule], controllers: [SyncController], providers: [SyncService] })
export class SyncModule {}
