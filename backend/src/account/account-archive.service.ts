import { EMPTY_TRIP_STATE, exportTrip, upsertRecords } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { eraseImageLocation } from '../media/erase-image-location.ts';
import { ARCHIVE_LIMIT } from '../rate-limits/limits.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { MediaStorage } from '../storage/media-storage.ts';
import { AccountExportService } from './account-export.service.ts';
import { createEntryName, listTripFiles } from './archive-paths.ts';
import { ZipArchive, type ZipStream } from './zip-archive.ts';

const MISSING_FILES_HEADING =
  "The server couldn't find these files, so they aren't in this archive:";

@Injectable()
export class AccountArchiveService {
  constructor(
    private readonly accountExport: AccountExportService,
    private readonly rateLimits: RateLimitsService,
    private readonly storage: MediaStorage,
  ) {}

  /** Returns the export with its files, in one directory per trip. */
  async createArchive(userId: string): Promise<ZipStream> {
    await this.rateLimits.consumeAttempt(ARCHIVE_LIMIT, userId);
    const archive = new ZipArchive();
    const missingPaths: string[] = [];
    const account = await this.accountExport.exportUser(userId);
    await archive.addText('account.json', JSON.stringify(account, null, 2));
    for await (const entry of this.accountExport.iterateTrips(userId)) {
      const trip = entry.isFormer
        ? entry.trip
        : exportTrip(upsertRecords(EMPTY_TRIP_STATE, entry.pull.records));
      const parentDirectory = entry.isFormer ? 'Former trips' : 'Trips';
      const directory = `${parentDirectory}/${createEntryName(trip.title ?? 'Trip', trip.id)}`;
      await archive.addText(`${directory}/trip.json`, JSON.stringify(trip, null, 2));
      for (const { path, storageKey } of listTripFiles(trip, userId)) {
        const size = await this.storage.findFileSize(storageKey, 'full');
        if (size === undefined) {
          missingPaths.push(`${directory}/${path}`);
        } else {
          archive.addFile(`${directory}/${path}`, size, () => this.readFile(storageKey));
        }
      }
    }
    if (missingPaths.length > 0) {
      await archive.addText(
        'Missing files.txt',
        [MISSING_FILES_HEADING, ...missingPaths].join('\n'),
      );
    }
    return archive.createStream();
  }

  private async readFile(storageKey: string): Promise<Buffer> {
    return eraseImageLocation(await this.storage.readFile(storageKey, 'full'));
  }
}
