import { countVisibleEntries } from './count-visible-entries';

function buildEntries(count, entry = {}) {
  return Array(count).fill({ kind: 'event', event: { note: '' }, travel: null, ...entry });
}

describe('countVisibleEntries', () => {
  it('includes the row that is only partly visible', () => {
    expect(countVisibleEntries(buildEntries(20), 530)).toBe(11);
  });

  it('needs fewer rows if they have travel lines', () => {
    expect(countVisibleEntries(buildEntries(20, { travel: {} }), 530)).toBe(7);
  });

  it('counts every entry without a height limit', () => {
    expect(countVisibleEntries(buildEntries(20), Infinity)).toBe(20);
  });
});
