import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import workerpool from 'workerpool';
import type { TripDates } from '../booking-reader.ts';
import { MAX_HEAP_MEGABYTES, PARSE_TIMEOUT_MS, UNPACK_TIMEOUT_MS } from '../import-limits.ts';
import { getScriptPath } from './get-script-path.ts';
import type { UnpackedFile, unpackFile } from './unpack-file.ts';

const MAX_PROCESS_COUNT = 2;
/** Later than the timeouts inside the process, which keep the parts that were read by then. */
const KILL_TIMEOUT_MS = UNPACK_TIMEOUT_MS + 2 * PARSE_TIMEOUT_MS;

/** Opens uploads in child processes, so that a slow or crashing parser cannot block the server. */
@Injectable()
export class UnpackPool implements OnApplicationShutdown {
  private readonly logger = new Logger(UnpackPool.name);
  private readonly pool = workerpool.pool(getScriptPath('unpack-file.worker'), {
    workerType: 'process',
    maxWorkers: MAX_PROCESS_COUNT,
    forkOpts: {
      execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
      env: { NODE_OPTIONS: process.env.NODE_OPTIONS },
      serialization: 'advanced',
      // A parser's output can quote its input.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    },
  });

  /** Never rejects. */
  async unpackFile(bytes: Buffer, { startDate, endDate }: TripDates): Promise<UnpackedFile> {
    try {
      const file = await this.pool
        .exec<typeof unpackFile>('unpackFile', [bytes, { startDate, endDate }])
        .timeout(KILL_TIMEOUT_MS);
      for (const errorName of file.errorNames) {
        this.logger.warn(`booking file could not be parsed: ${errorName}`);
      }
      return file;
    } catch (error) {
      this.logger.error('booking file process crashed or timed out', error);
      return { confirmations: [], problems: ['The file is too complex to open.'], errorNames: [] };
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.terminate(true);
  }
}
