import { listSearchWords } from '../../format';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Searched, but not shown. */
  keywords?: string;
}

/**
 * Returns the options that contain every word of `query`, ignoring letter case and accents.
 * Options whose label starts with the first word come first.
 */
export function filterOptions<Value>(
  options: readonly SelectOption<Value>[],
  query: string,
): readonly SelectOption<Value>[] {
  const words = listSearchWords(query);
  if (words.length === 0) {
    return options;
  }
  const matches = options.filter(({ label, description = '', keywords = '' }) => {
    const text = listSearchWords(`${label} ${description} ${keywords}`).join(' ');
    return words.every((word) => text.includes(word));
  });
  const prefixMatches = matches.filter(({ label }) =>
    listSearchWords(label)[0]?.startsWith(words[0]),
  );
  return Array.from(new Set([...prefixMatches, ...matches]));
}
