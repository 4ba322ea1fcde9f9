import { describe, expect, it } from 'vitest';
import { codeSchema, createTextSchema, emailSchema, timezoneSchema } from '../index.ts';
import { mapUrlSchema } from './map-url.ts';

describe('a value that is too long', () => {
  it.each([
    ['an email address', emailSchema],
    ['a code', codeSchema],
    ['a time zone', timezoneSchema],
    ['a map link', mapUrlSchema],
    ['a text', createTextSchema(100)],
  ])('gets no further check as %s', (_name, schema) => {
    const { error } = schema.safeParse(`${'@'.repeat(95_000)}\0`);

    expect(error.issues).toMatchObject([{ code: 'too_big' }]);
  });
});
