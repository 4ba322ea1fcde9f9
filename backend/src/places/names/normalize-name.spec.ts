import { describe, expect, it } from 'vitest';
import { normalizeName } from './normalize-name.ts';

describe('normalizeName', () => {
  it.each([
    ['  São\u00a0Jorge ', 'sao jorge'],
    ['St. Peter’s', 'st peters'],
    ['Hawaiʻi', 'hawaii'],
    ['Łódź-Żabieniec', 'lodz zabieniec'],
    ['İSTANBUL Topkapı', 'istanbul topkapi'],
    ['Straße', 'strasse'],
    ['Lis\u200bbon', 'lisbon'],
    ['ΡΌΔΟΣ', 'ροδοσ'],
    ['ＪＲ東京', 'jr東京'],
    ['%_\\"\0', ''],
  ])('converts %j to %j', (name, expected) => {
    expect(normalizeName(name)).toBe(expected);
  });
});
