import { readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { ApiException } from '../common/api-exception.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { assertMediaDirectory } from './media-directory.ts';
import { replaceFile } from './replace-file.ts';

export const MEDIA_VARIANTS = ['full', 'thumbnail'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export type MediaEntity = 'photo' | 'attachment';

export function createStorageKey(tripId: string, entity: MediaEntity, id: string): string {
  return `${tripId}/${entity}-${id}`;
}

/** The files in `MEDIA_DIRECTORY`, in one subdirectory per trip. It checks no permission. */
@Injectable()
export class MediaStorage {
  private readonly directory: string;
  private readonly logger = new Logger(MediaStorage.name);

  constructor(@Inject(APP_CONFIG) config: AppConfig) {
    this.directory = config.MEDIA_DIRECTORY;
  }

  /** Throws 503 while the directory is missing, or its volume is not mounted. */
  async assertAvailable(): Promise<void> {
    try {
      await assertMediaDirectory(this.directory);
    } catch (error) {
      throw new ApiException('service_unavailable', 'MEDIA_DIRECTORY is missing', error);
    }
  }

  /** Writes atomically. The caller holds the trip's lock, so a key has one writer at a time. */
  async writeFile(storageKey: string, variant: MediaVariant, bytes: Buffer): Promise<void> {
    await this.assertAvailable();
    try {
      await replaceFile(this.getPath(storageKey, variant), bytes);
    } catch (error) {
      throw new ApiException('service_unavailable', 'Media storage is not writable', error);
    }
  }

  async readFile(storageKey: string, variant: MediaVariant): Promise<Buffer> {
    try {
      return await readFile(this.getPath(storageKey, variant));
    } catch (error) {
      throw new ApiException('service_unavailable', 'Media storage is not readable', error);
    }
  }

  /** Returns undefined if the file does not exist. */
  async findFileSize(storageKey: string, variant: MediaVariant): Promise<number | undefined> {
    try {
      return (await stat(this.getPath(storageKey, variant))).size;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
        return undefined;
      }
      throw new ApiException('service_unavailable', 'Media storage is not readable', error);
    }
  }

  async deleteFiles(storageKeys: readonly string[]): Promise<void> {
    const paths = storageKeys.flatMap((storageKey) =>
      MEDIA_VARIANTS.map((variant) => this.getPath(storageKey, variant)),
    );
    await Promise.all(paths.map((path) => this.deletePath(path)));
  }

  deleteTripFiles(tripId: string): Promise<void> {
    return this.deletePath(join(this.directory, tripId));
  }

  private getPath(storageKey: string, variant: MediaVariant): string {
    return join(this.directory, `${storageKey}.${variant}`);
  }

  /** Logs a failure instead of throwing, because the records are already gone when this runs. */
  private async deletePath(path: string): Promise<void> {
    try {
      await rm(path, { recursive: true, force: true });
    } catch (error) {
      this.logger.error('media deletion failed', error);
    }
  }
}
