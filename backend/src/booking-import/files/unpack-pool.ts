import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import workerpool from 'workerpool';
import { createProcessPool } from '../../common/process-pool.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import type { TripDates } from '../booking-reader.ts';
import { UPLOAD_TIMEOUT_FACTOR } from '../import-limits.ts';
import type { PlaceList } from '../place-lists/place-list.ts';
import type { readPlaceList } from '../place-lists/read-place-list.ts';
import type { FileContent, FileFailure } from './file-content.ts';
import type { openFile } from './open-file.ts';
import { unpackFile, type UnpackedFile } from './unpack-file.ts';

const MAX_PROCESS_COUNT = 2;
const TIMEOUT_FAILURE: FileFailure = { problem: { code: 'file_timeout' } };

/**
 * Opens each file of an upload as one task of a child process. The process is killed when its task is
 * cancelled or runs out of time or memory, which costs only that file.
 */
@Injectable()
export class UnpackPool implements OnApplicationShutdown {
  private readonly logger = new Logger(UnpackPool.name);
  private readonly pool = createProcessPool(
    'booking-import/files/open-file.worker.js',
    MAX_PROCESS_COUNT,
  );

  constructor(@Inject(APP_CONFIG) private readonly config: Pick<AppConfig, 'IMPORT_TIMEOUT_MS'>) {}

  /** Rejects only if `signal` aborts. */
  unpackFile(bytes: Buffer, trip: TripDates, signal?: AbortSignal): Promise<UnpackedFile> {
    const { IMPORT_TIMEOUT_MS } = this.config;
    const deadline = performance.now() + UPLOAD_TIMEOUT_FACTOR * IMPORT_TIMEOUT_MS;
    return unpackFile(bytes, async (fileBytes) => {
      const timeoutMs = Math.min(IMPORT_TIMEOUT_MS, deadline - performance.now());
      return timeoutMs > 0 ? this.openFile(fileBytes, trip, timeoutMs, signal) : TIMEOUT_FAILURE;
    });
  }

  /** Never rejects. */
  readPlaceList(bytes: Buffer): Promise<PlaceList | FileFailure> {
    return this.awaitTask(
      this.pool.exec<typeof readPlaceList>('readPlaceList', [bytes]),
      this.config.IMPORT_TIMEOUT_MS,
    );
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.terminate(true);
  }

  private async openFile(
    bytes: Buffer,
    { startDate, endDate }: TripDates,
    timeoutMs: number,
    signal: AbortSignal | undefined,
  ): Promise<FileContent | FileFailure> {
    signal?.throwIfAborted();
    const task = this.pool.exec<typeof openFile>('openFile', [
      bytes,
      { startDate, endDate },
      timeoutMs,
    ]);
    return this.awaitTask(task, timeoutMs, signal);
  }

  private async awaitTask<Content extends object>(
    task: workerpool.Promise<Promise<Content | FileFailure>>,
    timeoutMs: number,
    signal?: AbortSignal,
  ): Promise<Content | FileFailure> {
    const cancelTask = (): void => void task.cancel();
    signal?.addEventListener('abort', cancelTask);
    try {
      const result = await task.timeout(timeoutMs);
      if ('errorName' in result) {
        this.logger.warn(`booking file could not be parsed: ${result.errorName}`);
      }
      return result;
    } catch (error) {
      signal?.throwIfAborted();
      this.logger.error('booking file process crashed or timed out', error);
      return error instanceof workerpool.Promise.TimeoutError
        ? TIMEOUT_FAILURE
        : { problem: { code: 'file_too_complex' } };
    } finally {
      signal?.removeEventListener('abort', cancelTask);
    }
  }
}
