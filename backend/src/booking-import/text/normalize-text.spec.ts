import { expect, it } from 'vitest';
import { normalizeCharacters } from './normalize-text.ts';

it('unifies full-width forms and keeps fractions and superscripts', () => {
  expect(normalizeCharacters('１½ hours, ４０ m²')).toBe('1½ hours, 40 m²');
});
