import { join } from 'node:path';
import workerpool, { type Pool } from 'workerpool';

/** A child process runs the build, even if its parent runs from the source, as in tests. */
const BUILD_DIRECTORY = join(import.meta.dirname, '../../dist');

/** Returns a pool of child processes that run `scriptPath`, which is relative to the build. */
export function createProcessPool(scriptPath: string, maxWorkers: number): Pool {
  return workerpool.pool(join(BUILD_DIRECTORY, scriptPath), {
    workerType: 'process',
    maxWorkers,
    workerTerminateTimeout: 10,
    forkOpts: {
      execArgv: ['--expose-gc'],
      // With a fixed threshold, glibc returns large freed blocks to the system.
      env: { NODE_OPTIONS: process.env.NODE_OPTIONS, MALLOC_MMAP_THRESHOLD_: '131072' },
      serialization: 'advanced',
      // A parser's output can quote its input.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    },
  });
}
