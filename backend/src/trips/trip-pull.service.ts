import { Inject, Injectable } from '@nestjs/common';
import type { DownloadBody } from '../common/download-sender.ts';
import { FairQueue } from '../common/fair-queue.ts';
import type { SpoolFile } from '../common/spool-file.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { DatabaseService } from '../database/database.service.ts';
import { createRoleException } from './assert-role.ts';
import { LargeReadQueue } from './large-read-queue.ts';
import { ReadLimitException, readRecordsAsJson, type RecordQuery } from './read-records.ts';

/** More than 60 days of 15 events. */
const MAX_SMALL_PULL_BYTES = 2_000_000;
/** As many trips as a phone syncs at once. */
const USER_READ_CONCURRENCY = 4;

@Injectable()
export class TripPullService {
  private readonly smallReadQueue: FairQueue;

  constructor(
    @Inject(APP_CONFIG) config: AppConfig,
    private readonly database: DatabaseService,
    private readonly largeReadQueue: LargeReadQueue,
  ) {
    // Half of the connections stay free for other requests.
    const concurrency = Math.ceil(config.DATABASE_POOL_SIZE / 2);
    this.smallReadQueue = new FairQueue({ concurrency, userConcurrency: USER_READ_CONCURRENCY });
  }

  /** Returns a `TripPullResponse` as JSON. One that proves large is read again, into `spool`. */
  async pullTrip(
    userId: string,
    range: Pick<RecordQuery, 'tripId' | 'sinceVersion'>,
    spool: SpoolFile,
  ): Promise<DownloadBody> {
    const query = { ...range, readerId: userId, includesRestorableContent: true };
    try {
      return await this.smallReadQueue.runTask(userId, () =>
        this.readPull({ ...query, maxByteCount: MAX_SMALL_PULL_BYTES }),
      );
    } catch (error) {
      if (!(error instanceof ReadLimitException)) {
        throw error;
      }
    }
    const pull = await this.largeReadQueue.runTask(userId, async () =>
      spool.appendText(await this.readPull(query)),
    );
    return pull.readChunks();
  }

  private async readPull(query: RecordQuery): Promise<string> {
    const json = await readRecordsAsJson(this.database.pool, query);
    if (json === undefined) {
      throw createRoleException('viewer');
    }
    return json;
  }
}
