import { describe, expect, it } from 'vitest';
import { parsePreferences } from './parse-preferences.ts';

describe('parsePreferences', () => {
  it.each([
    ['We like to sleep in', { earliestStart: '10:30' }],
    ['No early starts', { earliestStart: '10:30' }],
    ['Nothing before 11', { earliestStart: '11:00' }],
    ['Early nights', { latestEnd: '21:00' }],
    ['Travelling with two children', { interests: ['kids'] }],
    ['We love castles and churches', { keywords: ['castle', 'church'] }],
    ['We’d like to visit Lisbon and Sintra', { keywords: ['sintra'] }],
    ['Art, but no beaches', { interests: ['art'], excludedCategories: ['beach'] }],
    ['Skip Belém', { excludedKeywords: ['belem'] }],
  ])('reads "%s"', (description, expected) => {
    expect(parsePreferences(description, 'Lisbon, Portugal')).toMatchObject(expected);
  });
});
