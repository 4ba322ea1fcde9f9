import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { ImportError } from './import-error.ts';

function isArgumentError(error: unknown): error is Error {
  return (
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS')
  );
}

/** Returns the absolute paths of a command's input files, of which there must be at least one. */
export function resolveInputPaths(paths: string[], usage: string): string[] {
  if (paths.length === 0) {
    throw new ImportError(`Usage: ${usage}`);
  }
  return paths.map((path) => {
    // npm runs a script in its package's directory, and puts the caller's in INIT_CWD.
    const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
    if (!existsSync(absolutePath)) {
      throw new ImportError(`${absolutePath} does not exist`);
    }
    return absolutePath;
  });
}

/** Prints a fault in the command's arguments or input files without a stack trace. */
export async function runCommand(usage: string, work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof ImportError) && !isArgumentError(error)) {
      throw error;
    }
    process.stderr.write(`${error.message}\n${isArgumentError(error) ? `Usage: ${usage}\n` : ''}`);
    process.exitCode = 1;
  }
}
