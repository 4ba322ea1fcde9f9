import fc from 'fast-check';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const CASE_COUNT = Number(process.env.FUZZ_CASE_COUNT ?? 25);
const NESTING_DEPTH = 15_000;
const PLACEHOLDER = '<mutation>';

export const MALFORMED_TEXTS = [
  '',
  'a\0b',
  '\ud800',
  'x'.repeat(10_001),
  '\'"\\%_:*&|!(<',
  '__proto__',
  '2027-02-30',
  '0000-01-01',
  '0000-01-01T00:00:00+23:59',
  '9998-12-31T23:59:59-23:59',
  '24:60',
  '1e999',
  '-1',
  '2147483648',
  '00000000-0000-0000-0000-000000000000',
];

/** As JSON text, because `JSON.stringify` can write neither 1e999 nor this much nesting. */
const MALFORMED_JSON_VALUES = [
  ...MALFORMED_TEXTS.map((text) => JSON.stringify(text)),
  ...['null', 'true', '-1', '0.5', '1e-320', '2147483648', '9007199254740993', '1e999'],
  ...['[]', '[null]', '{}', '{"toString":1,"__proto__":{"length":1e9}}', '{"\\u0000":1}'],
  `${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`,
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
];

/** Returns a seeded sample of the pairs of a target and a value. */
export function samplePairs<Target>(targets: Target[], values: string[]) {
  const pairs = targets.flatMap((target) => values.map((value) => ({ target, value })));
  const length = Math.min(CASE_COUNT, pairs.length);
  const arbitrary = fc.shuffledSubarray(pairs, { minLength: length, maxLength: length });
  return fc.sample(arbitrary, { seed: SEED, numRuns: 1 })[0];
}

function listPaths(value: unknown): string[][] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path]))];
}

function insertPlaceholder(value: unknown, [key, ...childPath]: string[]): unknown {
  if (key === undefined) {
    return PLACEHOLDER;
  }
  const copy = structuredClone(value) as Record<string, unknown>;
  copy[key] = insertPlaceholder(copy[key], childPath);
  return copy;
}

/** Returns JSON texts, each a new result of `buildValue` with one node made malformed. */
export function buildJsonMutations(buildValue: () => object) {
  return samplePairs(listPaths(buildValue()), MALFORMED_JSON_VALUES).map(({ target, value }) => ({
    description: `${target.join('.')} = ${value.slice(0, 40)}`,
    json: JSON.stringify(insertPlaceholder(buildValue(), target)).replace(
      `"${PLACEHOLDER}"`,
      () => value,
    ),
  }));
}
