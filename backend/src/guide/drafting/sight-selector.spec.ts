import { describe, expect, it } from 'vitest';
import { buildPlace, draftStay } from '../../../test/support/test-planner.ts';

const PALACE = buildPlace('Palace', { popularity: 98, visitMinutes: 120, district: 'Old Town' });

function buildMinorSights(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPlace(`Chapel ${index}`, { eastKm: index / 20, district: 'Old Town' }),
  );
}

describe('the sights of a stay', () => {
  it('keep a day for a distant major sight by pairing two central ones', async () => {
    const gallery = buildPlace('Gallery', { popularity: 96, visitMinutes: 120, northKm: 2 });
    const ruins = buildPlace('Ruins', { popularity: 90, visitMinutes: 240, northKm: 45 });

    const { titles } = await draftStay([PALACE, gallery, ruins, ...buildMinorSights(8)], {
      dayCount: 2,
    });

    expect(titles).toEqual(expect.arrayContaining(['Palace', 'Gallery', 'Ruins']));
  });

  it('start with one that is closed on the later days', async () => {
    const museum = buildPlace('Museum', { popularity: 80, visitMinutes: 300, closedDays: ['fri'] });

    const { findCard } = await draftStay([{ ...PALACE, visitMinutes: 300 }, museum], {
      dayCount: 2,
    });

    expect(findCard('Museum')?.dayIndex).toBe(0);
  });

  it('take in one long valley on one day', async () => {
    const falls = [25, 48].map((northKm) =>
      buildPlace(`Falls ${northKm}`, { northKm, district: 'Parkway' }),
    );

    expect((await draftStay(falls, { dayCount: 2 })).days).toHaveLength(1);
  });

  it('leave out a minor stop that costs more travel than it takes', async () => {
    const statue = buildPlace('Statue', { popularity: 45, visitMinutes: 45, northKm: 7 });

    const { titles } = await draftStay([PALACE, statue, ...buildMinorSights(2)]);

    expect(titles).not.toContain('Statue');
  });

  it("include a group's main place when the last day is too short for all of it", async () => {
    const group = [
      buildPlace('Cruise', { popularity: 95, visitMinutes: 180, placeGroupId: 'bay' }),
      buildPlace('Cave', { visitMinutes: 120, placeGroupId: 'bay', placeGroupIndex: 1 }),
    ];

    const { titles } = await draftStay(group, { constraints: { arrivalTime: '12:30' } });

    expect(titles).toContain('Cruise');
  });

  it('keep a group for a day on which its main place opens', async () => {
    const group = [
      buildPlace('Quay', { placeGroupId: 'harbour' }),
      buildPlace('Opera', { popularity: 99, placeGroupId: 'harbour', closedDays: ['thu'] }),
    ];

    const { findCard } = await draftStay(group, { dayCount: 2 });

    expect(group.map(({ name }) => findCard(name)?.dayIndex)).toEqual([1, 1]);
  });

  it("include a group's main place after a sunset at a lesser one", async () => {
    const group = [
      buildPlace('Terrace', { placeGroupId: 'tower', category: 'viewpoint', hours: '09:00-23:00' }),
      buildPlace('Tower', { placeGroupId: 'tower', popularity: 80, visitMinutes: 240 }),
    ];

    const { findCard } = await draftStay([{ ...PALACE, visitMinutes: 240 }, ...group], {
      dayCount: 2,
      constraints: { shouldIncludeSunset: true },
    });

    expect(findCard('Tower')?.dayIndex).toBe(1);
  });

  it('keep a morning sight for the morning after an afternoon arrival', async () => {
    const { findCard } = await draftStay([{ ...PALACE, tags: ['morning'] }], {
      dayCount: 2,
      constraints: { arrivalTime: '12:00' },
    });

    expect(findCard('Palace')?.dayIndex).toBe(1);
  });

  it('include a station that is a sight, and no other', async () => {
    const { titles } = await draftStay([
      buildPlace('Grand Central', { category: 'station', interests: ['history'] }),
      buildPlace('Bus Terminal', { category: 'station' }),
    ]);

    expect(titles).toEqual(['Grand Central', 'Lunch near Grand Central', 'Dinner']);
  });

  it('leave out a theatre whose show times are unknown', async () => {
    const theatre = buildPlace('Theatre', {
      category: 'entertainment',
      interests: ['art'],
      tags: ['indoor'],
      openingHours: null,
    });

    expect((await draftStay([PALACE, theatre])).titles).not.toContain('Theatre');
  });

  it('give a night tour priority over minor sights', async () => {
    const tour = buildPlace('Aurora Tour', {
      popularity: 90,
      visitMinutes: 270,
      hours: '18:00-02:00',
      tags: ['outdoor', 'evening'],
    });

    expect((await draftStay([tour, ...buildMinorSights(8)])).titles).toContain('Aurora Tour');
  });

  it('name the day after its main district, not one that it passes', async () => {
    const square = buildPlace('Square', { visitMinutes: 15, district: 'Downtown' });

    expect((await draftStay([PALACE, square])).days[0].title).toBe('Old Town');
  });
});

describe('a morning', () => {
  const MUSEUM = buildPlace('Museum', { popularity: 95, visitMinutes: 200, hours: '14:00-19:00' });

  it('is filled before a sight that opens late', async () => {
    const { days } = await draftStay([{ ...MUSEUM, visitMinutes: 280 }, ...buildMinorSights(4)], {
      dayCount: 2,
    });

    expect(days[0].proposalInputs[0].event?.startTime).toMatch(/^(09|10):/);
  });

  it('starts later when there is nothing to fill it with', async () => {
    const { findCard } = await draftStay([MUSEUM, buildPlace('Chapel', { visitMinutes: 30 })]);

    expect(findCard('Chapel')?.startTime).toBe('11:05');
  });
});

describe('the variety of a stay', () => {
  const SPAS = [70, 60].map((popularity) =>
    buildPlace(`Hammam ${popularity}`, { popularity, tags: ['spa'], district: 'Old Town' }),
  );

  it('puts a lesser spa three days after another', async () => {
    const { findCard } = await draftStay(SPAS, { dayCount: 4 });

    expect(findCard('Hammam 60')?.dayIndex).toBe(3);
  });

  it('has at most five hours of hikes on a day', async () => {
    const hikes = ['Ridge', 'Pools', 'Peak'].map((name) =>
      buildPlace(name, { visitMinutes: 120, tags: ['strenuous'], district: 'Hills' }),
    );

    expect((await draftStay(hikes)).titles).not.toContain('Peak');
  });

  it.each([
    [['markets', 'nightlife'], true],
    [['nightlife', 'markets'], false],
  ] as const)('takes children to a street for %j: %s', async (interests, isPlanned) => {
    const street = buildPlace('Street', { interests: [...interests], tags: ['outdoor'] });

    const { titles } = await draftStay([street], { constraints: { hasChildren: true } });

    expect(titles.includes('Street')).toBe(isPlanned);
  });

  it("cuts the last day's second major group to its main place", async () => {
    const group = ['Cathedral', 'Crypt', 'Treasury'].map((name, placeGroupIndex) =>
      buildPlace(name, {
        placeGroupIndex,
        placeGroupId: 'cathedral',
        popularity: 90 - placeGroupIndex * 20,
        visitMinutes: 130,
      }),
    );

    expect((await draftStay([PALACE, ...group])).titles).toEqual(
      expect.arrayContaining(['Palace', 'Cathedral']),
    );
  });
});
