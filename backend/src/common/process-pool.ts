import { extname, join } from 'node:path';
import workerpool, { type Pool } from 'workerpool';

/** Returns a pool of child processes that run the script `scriptName` of `directory`. */
export function createProcessPool(directory: string, scriptName: string, maxWorkers: number): Pool {
  // The extension is `.js` in the build, and `.ts` in the source.
  return workerpool.pool(join(directory, scriptName + extname(import.meta.filename)), {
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
