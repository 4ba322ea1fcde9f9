import { Readable } from 'node:stream';
import type { AccountExport, ExportedTrip, TripPullResponse } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.ts';
import { listUserReplies } from '../guide/conversation/conversation-queries.ts';
import { findUserMember } from '../members/member-records.ts';
import { readRecordsAsJson } from '../trips/read-records.ts';
import { TripStore } from '../trips/trip-store.ts';
import { TripsService } from '../trips/trips.service.ts';
import { exportFormerTrip } from './export-former-trip.ts';
import { ProfileService } from './profile.service.ts';

type TripExport =
  { isFormer: false; pull: TripPullResponse } | { isFormer: true; trip: ExportedTrip };

type UserExport = Pick<AccountExport, 'user' | 'guideMessages'>;

async function* serializeAccount(
  { user, guideMessages }: UserExport,
  entries: AsyncIterable<TripExport>,
): AsyncGenerator<string> {
  yield `{"user":${JSON.stringify(user)},"guideMessages":${JSON.stringify(guideMessages)},"trips":[`;
  const formerTrips: ExportedTrip[] = [];
  let separator = '';
  for await (const entry of entries) {
    if (entry.isFormer) {
      formerTrips.push(entry.trip);
    } else {
      yield separator + JSON.stringify(entry.pull);
      separator = ',';
    }
  }
  yield `],"formerTrips":${JSON.stringify(formerTrips)}}`;
}

@Injectable()
export class AccountExportService {
  constructor(
    private readonly database: DatabaseService,
    private readonly tripStore: TripStore,
    private readonly tripsService: TripsService,
    private readonly profileService: ProfileService,
  ) {}

  /** Returns an `AccountExport` as JSON, with one trip in memory at a time. */
  async exportAccount(userId: string): Promise<Readable> {
    const account = await this.exportUser(userId);
    return Readable.from(serializeAccount(account, this.iterateTrips(userId)), {
      objectMode: false,
    });
  }

  async exportUser(userId: string): Promise<UserExport> {
    return {
      user: await this.profileService.getProfile(userId),
      guideMessages: await listUserReplies(this.database.orm, userId),
    };
  }

  /** Reads one trip at a time, of those of which the user is or was a member. */
  async *iterateTrips(userId: string): AsyncGenerator<TripExport> {
    const { trips: entries } = await this.tripsService.listTrips(userId);
    for (const { id: tripId } of entries) {
      const json = await readRecordsAsJson(this.database.pool, {
        tripId,
        sinceVersion: 0,
        readerId: userId,
      });
      if (json !== undefined) {
        yield { isFormer: false, pull: JSON.parse(json) as TripPullResponse };
        continue;
      }
      const state = await this.tripStore.readState(tripId);
      const member = findUserMember(state, userId);
      // A deleted trip has no members.
      if (member) {
        yield { isFormer: true, trip: exportFormerTrip(state, member) };
      }
    }
  }
}
