import type { AccountExport, TripPullResponse } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.ts';
import { listUserReplies } from '../guide/conversation/conversation-queries.ts';
import { readRecordsAsJson } from '../trips/read-records.ts';
import { TripsService } from '../trips/trips.service.ts';
import { ProfileService } from './profile.service.ts';

@Injectable()
export class AccountExportService {
  constructor(
    private readonly database: DatabaseService,
    private readonly tripsService: TripsService,
    private readonly profileService: ProfileService,
  ) {}

  async exportAccount(userId: string): Promise<AccountExport> {
    return {
      user: await this.profileService.getProfile(userId),
      trips: await this.readTrips(userId),
      guideMessages: await listUserReplies(this.database.orm, userId),
    };
  }

  private async readTrips(userId: string): Promise<TripPullResponse[]> {
    const { trips: entries } = await this.tripsService.listTrips(userId);
    const trips: TripPullResponse[] = [];
    for (const { id: tripId } of entries) {
      const json = await readRecordsAsJson(this.database.pool, {
        tripId,
        sinceVersion: 0,
        readerId: userId,
      });
      if (json !== undefined) {
        trips.push(JSON.parse(json) as TripPullResponse);
      }
    }
    return trips;
  }
}
