import { filterOptions } from './filter-options';

const OPTIONS = [
  { value: 'Regina', label: 'Regina', keywords: 'Moose Jaw' },
  { value: 'Reykjavik', label: 'Reykjavík' },
  { value: 'Tokyo', label: 'Tokyo', description: 'Japan' },
  { value: 'Jakarta', label: 'Jakarta' },
];

function findValues(query: string) {
  return filterOptions(OPTIONS, query).map(({ value }) => value);
}

describe('filterOptions', () => {
  it('matches the start of a word, and ranks label before description before keywords', () => {
    expect(findValues('ja')).toEqual(['Jakarta', 'Tokyo', 'Regina']);
  });

  it('ignores letter case, accents and surrounding spaces', () => {
    expect(findValues('  REYKJAVIK ')).toEqual(['Reykjavik']);
  });

  it('requires every word, in any order', () => {
    expect(findValues('japan, tok')).toEqual(['Tokyo']);
  });

  it('keeps every option in order for a blank query', () => {
    expect(filterOptions(OPTIONS, ' ')).toEqual(OPTIONS);
  });
});
