import { EMPTY_TRIP_STATE, exportTrip, type ExportedTrip } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import type { ByteSource, SpoolFile } from '../common/spool-file.ts';
import { TimeSlicer } from '../common/time-slicer.ts';
import { eraseImageLocation } from '../media/erase-image-location.ts';
import { ARCHIVE_LIMIT } from '../rate-limits/limits.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { MediaStorage } from '../storage/media-storage.ts';
import { applyPullJson } from '../trips/apply-pull-json.ts';
import { AccountExportService } from './account-export.service.ts';
import { createEntryName, listTripFiles } from './archive-paths.ts';
import { ZipArchive, type ZipStream } from './zip-archive.ts';

const JSON_INDENT = 2;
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
  async createArchive(userId: string, spool: SpoolFile): Promise<ZipStream> {
    await this.rateLimits.consumeAttempt(ARCHIVE_LIMIT, userId);
    const archive = new ZipArchive();
    const slicer = new TimeSlicer();
    const missingPaths: string[] = [];

    const addTrip = async (parentDirectory: string, trip: ExportedTrip): Promise<void> => {
      const directory = `${parentDirectory}/${createEntryName(trip.title ?? 'Trip', trip.id)}`;
      const json = await slicer.runStep(() => JSON.stringify(trip, null, JSON_INDENT));
      archive.addEntry(`${directory}/trip.json`, await spool.appendText(json));
      for (const { path, storageKey } of listTripFiles(trip, userId)) {
        const source = await this.findFileSource(storageKey);
        if (source) {
          archive.addEntry(`${directory}/${path}`, source);
        } else {
          missingPaths.push(`${directory}/${path}`);
        }
      }
    };

    archive.addEntry('account.json', await spool.appendText(this.serializeUser(userId)));
    await this.accountExport.writeTrips(userId, {
      writeTrip: async (pullJson) => {
        const { state } = await applyPullJson(EMPTY_TRIP_STATE, pullJson);
        await addTrip('Trips', await slicer.runStep(() => exportTrip(state)));
      },
      writeFormerTrip: (trip) => addTrip('Former trips', trip),
    });
    if (missingPaths.length > 0) {
      const text = [MISSING_FILES_HEADING, ...missingPaths].join('\n');
      archive.addEntry('Missing files.txt', await spool.appendText(text));
    }
    return archive.createStream();
  }

  private async *serializeUser(userId: string): AsyncGenerator<string> {
    yield '{';
    yield* this.accountExport.serializeUserProperties(userId, JSON_INDENT);
    yield '}';
  }

  private async findFileSource(storageKey: string): Promise<ByteSource | undefined> {
    const byteCount = await this.storage.findFileSize(storageKey, 'full');
    return byteCount === undefined
      ? undefined
      : { byteCount, readChunks: () => this.readFile(storageKey) };
  }

  private async *readFile(storageKey: string): AsyncGenerator<Buffer> {
    yield eraseImageLocation(await this.storage.readFile(storageKey, 'full'));
  }
}
