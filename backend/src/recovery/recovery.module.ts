import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module.ts';
import { RecoveryController } from './recovery.controller.ts';
import { RecoveryService } from './recovery.service.ts';

@Module({ imports: [TripsModule], controllers: [RecoveryController], providers: [RecoveryService] })
export class RecoveryModule {}
