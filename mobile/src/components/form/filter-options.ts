import { listSearchWords } from '../../format';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Searched, but not shown. */
  keywords?: string;
}

function matchesWords(text: string, queryWords: string[]): boolean {
  const words = listSearchWords(text);
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}

/**
 * Returns the options in which every word of `query` starts a word, ignoring letter case and
 * accents. Matches in the label come first, and those that need the keywords come last.
 */
export function filterOptions<Value>(
  options: readonly SelectOption<Value>[],
  query: string,
): readonly SelectOption<Value>[] {
  const queryWords = listSearchWords(query);
  if (queryWords.length === 0) {
    return options;
  }
  const matches = options.filter(({ label, description = '', keywords = '' }) =>
    matchesWords(`${label} ${description} ${keywords}`, queryWords),
  );
  const visibleMatches = matches.filter(({ label, description = '' }) =>
    matchesWords(`${label} ${description}`, queryWords),
  );
  const labelMatches = visibleMatches.filter(({ label }) => matchesWords(label, queryWords));
  return Array.from(new Set([...labelMatches, ...visibleMatches, ...matches]));
}
