import { describe, expect, it } from 'vitest';
import { buildPlace, buildRestaurant, draftStay } from '../../../test/support/test-planner.ts';

const CASTLE = buildPlace('Castle', { popularity: 95, visitMinutes: 180 });
const ABBEY = buildPlace('Abbey', { popularity: 85, visitMinutes: 180, northKm: 1 });
const INN = buildRestaurant('Inn', { hours: '18:00-23:00' });

describe('a drafted meal', () => {
  it("returns to a village's only restaurant on a later day", async () => {
    const { findCard } = await draftStay([CASTLE, ABBEY, INN], { dayCount: 2 });

    expect(findCard('Dinner at Inn')).toMatchObject({
      dayIndex: 1,
      reason: expect.stringContaining('return visit'),
    });
  });

  it('prefers a new restaurant to a better one of an earlier day', async () => {
    const tavern = { ...INN, id: 'Tavern', name: 'Tavern', popularity: 5 };

    const { findCard } = await draftStay([CASTLE, ABBEY, INN, tavern], { dayCount: 2 });

    expect(findCard('Dinner at Tavern')?.dayIndex).toBe(1);
  });

  it('does not return on the same day', async () => {
    const { titles } = await draftStay([CASTLE, buildRestaurant('Inn')]);

    expect(titles).toEqual(['Castle', 'Lunch at Inn', 'Dinner']);
  });

  it.each([
    ['coffee', 'Lunch at Café'],
    ['sweets', 'Lunch near Castle'],
  ] as const)('with only a café for %s is %s', async (tag, expectedTitle) => {
    const cafe = buildPlace('Café', { category: 'cafe', tags: [tag] });

    expect((await draftStay([CASTLE, cafe])).titles).toContain(expectedTitle);
  });

  it('follows a tour that runs through lunchtime', async () => {
    const tour = buildPlace('Tour', { visitMinutes: 280, hours: '10:00-15:00' });

    expect((await draftStay([tour, buildRestaurant('Diner', { northKm: 0.6 })])).titles).toContain(
      'Lunch at Diner',
    );
  });

  it('is back in town after a morning out of it', async () => {
    const canyon = buildPlace('Canyon', { visitMinutes: 120, northKm: 20 });

    const { titles } = await draftStay([canyon, buildRestaurant('Diner')]);

    expect(titles.slice(0, 2)).toEqual(['Canyon', 'Lunch at Diner']);
  });

  it('does not go back to town between two sights out of it', async () => {
    const sights = ['Gondola', 'Springs'].map((name) =>
      buildPlace(name, { visitMinutes: 170, northKm: 5 }),
    );

    expect((await draftStay([...sights, buildRestaurant('Diner')])).titles).not.toContain(
      'Lunch at Diner',
    );
  });

  it('does not delay a day out until after lunch in town', async () => {
    const sights = ['Fort', 'Beach'].map((name) =>
      buildPlace(name, { visitMinutes: 120, northKm: 30, hours: '09:00-20:00' }),
    );

    expect((await draftStay([...sights, buildRestaurant('Diner')])).titles[0]).not.toBe(
      'Lunch at Diner',
    );
  });

  it('does not leave a group for a restaurant beyond walking distance', async () => {
    const islands = ['Liberty', 'Ellis'].map((name, placeGroupIndex) =>
      buildPlace(name, { visitMinutes: 180, placeGroupId: 'islands', placeGroupIndex }),
    );

    const { titles } = await draftStay([...islands, buildRestaurant('Tavern', { northKm: 1.3 })]);

    expect(titles).toContain('Lunch near Liberty');
  });
});
