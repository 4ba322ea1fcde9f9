import type { z } from 'zod';

/** A fault in an input file or a command's arguments. Its message is meant for the operator. */
export class ImportError extends Error {
  constructor(message: string, cause?: unknown) {
    super(cause instanceof Error ? `${message}: ${cause.message}` : message, { cause });
  }
}

function describeIssue({ path, message, input }: z.core.$ZodIssue): string {
  const received = input === undefined ? '' : ` (found ${JSON.stringify(input).slice(0, 60)})`;
  return `${path.join('.') || 'record'}: ${message}${received}`;
}

/** Validates one record of a file, or throws an `ImportError` with its `location` and each cause. */
export function parseRecord<Schema extends z.ZodType>(
  schema: Schema,
  record: unknown,
  location: string,
): z.output<Schema> {
  const result = schema.safeParse(record, {
    reportInput: true,
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    throw new ImportError(`${location}: ${result.error.issues.map(describeIssue).join('; ')}`);
  }
  return result.data;
}
