import { z } from 'zod';

/**
 * Like `z.object(shape).partial()` without defaults, but visits only the keys that are present. An
 * update names one or two of its entity's fields, and a change set can have a thousand updates.
 */
export function createSparseObjectSchema(
  shape: Record<string, z.ZodType>,
): z.ZodType<Record<string, unknown>> {
  const schemaByKey = new Map(Object.entries(shape));
  return z.transform((input, context) => {
    if (typeof input !== 'object' || input === null || Array.isArray(input)) {
      context.addIssue({ code: 'invalid_type', expected: 'object', input });
      return z.NEVER;
    }
    const output: Record<string, unknown> = {};
    for (const [key, value] of Object.entries(input)) {
      const schema = schemaByKey.get(key);
      // `validate` stops at the first issue, whereas `safeParse` collects one per invalid item.
      if (Array.isArray(value) && schema?.validate(value) === false) {
        context.addIssue({ code: 'custom', path: [key], message: `${key} is not a valid list` });
        return z.NEVER;
      }
      const result = schema?.safeParse(value);
      if (result?.success) {
        output[key] = result.data;
      } else {
        result?.error.issues.forEach((issue) =>
          context.addIssue({ ...issue, path: [key, ...issue.path] }),
        );
      }
    }
    return output;
  });
}
