import type { FileNotice, FileProblem } from '@daybyday/core';
import { UnreadableFileError } from '../import-limits.ts';
import type { Confirmation } from './read-document.ts';

export interface FileContent extends Confirmation {
  isEmail?: boolean;
  /** An email's attachments or an archive's passes and calendars, not yet opened. */
  innerFiles?: Buffer[];
  notices?: FileNotice[];
}

export interface FileFailure {
  problem: FileProblem;
  /** For the log. A parser's message quotes its input, so only the error's name is kept. */
  errorName?: string;
}

export function convertToFailure(error: unknown): FileFailure {
  return error instanceof UnreadableFileError
    ? { problem: error.problem }
    : {
        problem: { code: 'damaged_file' },
        errorName: error instanceof Error ? error.name : typeof error,
      };
}
