import type { ExportedTrip } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import type { DownloadBody } from '../common/download-sender.ts';
import type { ByteSource, SpoolFile } from '../common/spool-file.ts';
import { TimeSlicer } from '../common/time-slicer.ts';
import { DatabaseService } from '../database/database.service.ts';
import { iterateUserReplies } from '../guide/conversation/conversation-queries.ts';
import { findUserMember } from '../members/member-records.ts';
import { LargeReadQueue } from '../trips/large-read-queue.ts';
import { readRecordsAsJson } from '../trips/read-records.ts';
import { TripStore } from '../trips/trip-store.ts';
import { TripsService } from '../trips/trips.service.ts';
import { exportFormerTrip } from './export-former-trip.ts';
import { ProfileService } from './profile.service.ts';

/** Neither function may keep its argument, so that only one trip is in memory. */
interface TripWriter {
  /** `pullJson` is a `TripPullResponse`. */
  writeTrip(pullJson: string): Promise<unknown>;
  writeFormerTrip(trip: ExportedTrip): Promise<unknown>;
}

async function* joinSources(sources: ByteSource[]): AsyncGenerator<string | Buffer> {
  for (const [index, source] of sources.entries()) {
    if (index > 0) {
      yield ',';
    }
    yield* source.readChunks();
  }
}

async function* serializeAccount(
  userProperties: ByteSource,
  trips: ByteSource[],
  formerTrips: ByteSource[],
): AsyncGenerator<string | Buffer> {
  yield '{';
  yield* userProperties.readChunks();
  yield ',"trips":[';
  yield* joinSources(trips);
  yield '],"formerTrips":[';
  yield* joinSources(formerTrips);
  yield ']}';
}

@Injectable()
export class AccountExportService {
  constructor(
    private readonly database: DatabaseService,
    private readonly largeReadQueue: LargeReadQueue,
    private readonly tripStore: TripStore,
    private readonly tripsService: TripsService,
    private readonly profileService: ProfileService,
  ) {}

  /** Returns an `AccountExport` as JSON. */
  async exportAccount(userId: string, spool: SpoolFile): Promise<DownloadBody> {
    const userProperties = await spool.appendText(this.serializeUserProperties(userId));
    const trips: ByteSource[] = [];
    const formerTrips: ByteSource[] = [];
    await this.writeTrips(userId, {
      writeTrip: async (pullJson) => trips.push(await spool.appendText(pullJson)),
      writeFormerTrip: async (trip) =>
        formerTrips.push(await spool.appendText(JSON.stringify(trip))),
    });
    return serializeAccount(userProperties, trips, formerTrips);
  }

  /** Yields the JSON properties of an `AccountExport` that belong to no trip, without braces. */
  async *serializeUserProperties(userId: string, indent = 0): AsyncGenerator<string> {
    const user = await this.profileService.getProfile(userId);
    yield `"user":${JSON.stringify(user, null, indent)},"guideMessages":[`;
    let separator = '';
    for await (const reply of iterateUserReplies(this.database.orm, userId)) {
      yield separator + JSON.stringify(reply, null, indent);
      separator = ',';
    }
    yield ']';
  }

  /** Passes each trip of which the user is or was a member to `writer`. */
  async writeTrips(userId: string, writer: TripWriter): Promise<void> {
    const { trips } = await this.tripsService.listTrips(userId);
    for (const { id: tripId } of trips) {
      await this.largeReadQueue.runTask(userId, () => this.writeTrip(userId, tripId, writer));
    }
  }

  private async writeTrip(userId: string, tripId: string, writer: TripWriter): Promise<void> {
    const query = { tripId, sinceVersion: 0, readerId: userId };
    const pullJson = await readRecordsAsJson(this.database.pool, query);
    if (pullJson !== undefined) {
      await writer.writeTrip(pullJson);
      return;
    }
    const state = await this.tripStore.readState(tripId);
    const member = findUserMember(state, userId);
    // A deleted trip has no members.
    if (member) {
      const trip = await new TimeSlicer().runStep(() => exportFormerTrip(state, member));
      await writer.writeFormerTrip(trip);
    }
  }
}
