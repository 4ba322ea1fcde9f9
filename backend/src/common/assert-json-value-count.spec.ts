import { expect, it } from 'vitest';
import { assertJsonValueCount } from './assert-json-value-count.ts';

it('does not count punctuation inside a string', () => {
  const json = Buffer.from(JSON.stringify({ note: '",{['.repeat(600_000) }));

  expect(() => assertJsonValueCount(json)).not.toThrow();
});
