import { getTripPlan, type PlaceImportResponse } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { UnpackPool } from '../booking-import/files/unpack-pool.ts';
import { AccountConcurrencyLimit } from '../common/account-concurrency-limit.ts';
import { RefusedFileException } from '../common/api-exception.ts';
import { MediaService } from '../media/media.service.ts';
import { assertRole } from '../trips/assert-role.ts';
import { TripStore } from '../trips/trip-store.ts';
import { EntryResolver } from './entry-resolver.ts';

/** Fewer than `UnpackPool` has processes, so that one account cannot occupy them all. */
const MAX_CONCURRENT_IMPORTS = 1;

@Injectable()
export class PlaceImportsService {
  private readonly limit = new AccountConcurrencyLimit(MAX_CONCURRENT_IMPORTS, 'place imports');

  constructor(
    private readonly tripStore: TripStore,
    private readonly mediaService: MediaService,
    private readonly unpackPool: UnpackPool,
    private readonly resolver: EntryResolver,
  ) {}

  async readPlaces(
    tripId: string,
    userId: string,
    attachmentId: string,
  ): Promise<PlaceImportResponse> {
    const state = await this.tripStore.readState(tripId);
    assertRole(state, userId, 'editor');
    const releaseSlot = this.limit.acquireSlot(userId);
    try {
      const { bytes, fileName } = await this.mediaService.readAttachment(
        state,
        userId,
        attachmentId,
      );
      const list = await this.unpackPool.readPlaceList(bytes);
      if ('problem' in list) {
        throw new RefusedFileException(list.problem);
      }
      const entries = list.entries.map((entry) => ({ listName: fileName, ...entry }));
      const resolution = await this.resolver.resolveEntries(getTripPlan(state), entries);
      return { ...resolution, notices: list.notices };
    } finally {
      releaseSlot();
    }
  }
}
