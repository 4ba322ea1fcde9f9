import type { z } from 'zod';

/** A fault in an input file or a command's arguments. Its message is meant for the operator. */
export class ImportError extends Error {}

function describeIssue({ path, message, input }: z.core.$ZodIssue): string {
  const received = input === undefined ? '' : ` (found ${JSON.stringify(input).slice(0, 60)})`;
  return `${path.join('.') || 'record'}: ${message}${received}`;
}

/** Validates one record of a file, or throws an `ImportError` with its line and each cause. */
export function parseRecord<Output>(
  schema: z.ZodType<Output>,
  record: unknown,
  lineNumber: number,
): Output {
  const result = schema.safeParse(record, {
    reportInput: true,
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    throw new ImportError(
      `line ${lineNumber}: ${result.error.issues.map(describeIssue).join('; ')}`,
    );
  }
  return result.data;
}
