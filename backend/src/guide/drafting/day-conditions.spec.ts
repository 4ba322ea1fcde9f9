import { describe, expect, it } from 'vitest';
import {
  buildDestination,
  buildPlace,
  draftRoute,
  draftStay,
} from '../../../test/support/test-planner.ts';

const PARK = buildPlace('Park', { tags: ['outdoor'], hours: '07:00-23:00', visitMinutes: 90 });
const MUSEUM = buildPlace('Museum', { category: 'museum', tags: ['indoor'] });

describe('Christmas', () => {
  const CHRISTMAS = { startDate: '2027-12-25' };

  it.each([
    ['GB', 'Europe/London', false],
    ['ZA', 'Africa/Johannesburg', false],
    ['TR', 'Europe/Istanbul', true],
    ['IN', 'Asia/Kolkata', true],
  ])('in %s (%s) has a museum: %s', async (countryCode, timezone, hasMuseum) => {
    const place = buildPlace('Town', { timezone });
    const destination = buildDestination([{ ...MUSEUM, timezone }], { countryCode, place });

    const { titles } = await draftRoute([destination], { ...CHRISTMAS, timezone });

    expect(titles.includes('Museum')).toBe(hasMuseum);
  });

  it('has no shopping street', async () => {
    const street = buildPlace('High Street', { category: 'shop', tags: ['outdoor'] });

    expect((await draftStay([PARK, street], CHRISTMAS)).titles).not.toContain('High Street');
  });

  it("is mentioned in the draft's message", async () => {
    expect((await draftStay([PARK], CHRISTMAS)).text).toContain('close on 25 December');
  });

  it('closes museums at 15:00 on its eve', async () => {
    const lateMuseum = buildPlace('Museum', { category: 'museum', hours: '14:30-19:00' });

    const { titles } = await draftStay([PARK, lateMuseum], { startDate: '2027-12-24' });

    expect(titles).not.toContain('Museum');
  });
});

describe('the time of a visit', () => {
  it('avoids midday outdoors in a hot month', async () => {
    const months = Array(12).fill({ highC: 41, lowC: 30, rainMm: 0 });
    const destination = buildDestination([PARK], { climate: { name: 'Town', months } });

    const { findCard } = await draftRoute([destination], {
      constraints: { earliestStart: '11:00' },
    });

    expect(findCard('Park')?.startTime).toBe('16:00');
  });

  it.each([
    [false, /^19:/],
    [true, /^(09|1[0-7]):/],
  ])('at a sunset spot in June, with hasChildren %s, matches %s', async (hasChildren, pattern) => {
    const { findCard } = await draftStay([{ ...PARK, tags: ['outdoor', 'sunset'] }], {
      constraints: { hasChildren },
    });

    expect(findCard('Park')?.startTime).toMatch(pattern);
  });
});

describe('a holiday in the United States', () => {
  it('closes the museums on Thanksgiving', async () => {
    const destination = buildDestination([MUSEUM, PARK], { countryCode: 'US' });

    const { titles } = await draftRoute([destination], { startDate: '2027-11-25' });

    expect(titles).not.toContain('Museum');
  });

  it('leaves a famous theme park open at Christmas', async () => {
    const themePark = buildPlace('Kingdom', {
      category: 'entertainment',
      interests: ['kids'],
      popularity: 95,
      priceLevel: 4,
      visitMinutes: 420,
    });
    const destination = buildDestination([themePark], { countryCode: 'US' });

    const { titles } = await draftRoute([destination], { startDate: '2027-12-25' });

    expect(titles).toContain('Kingdom');
  });
});

describe('a beach', () => {
  it.each([
    [17, 45],
    [27, 150],
  ])('at an average high of %i °C gets %i minutes', async (highC, durationMin) => {
    const beach = buildPlace('Beach', { category: 'beach', visitMinutes: 150 });
    const climate = { name: 'Town', months: Array(12).fill({ highC }) };

    const { findCard } = await draftRoute([buildDestination([beach], { climate })]);

    expect(findCard('Beach')).toMatchObject({ durationMin });
  });
});

describe('a sunset spot', () => {
  it('keeps the length of a mountain railway', async () => {
    const railway = buildPlace('Railway', {
      category: 'viewpoint',
      hours: '08:00-23:00',
      visitMinutes: 150,
    });

    const { findCard } = await draftStay([railway], { constraints: { shouldIncludeSunset: true } });

    expect(findCard('Sunset at Railway')).toMatchObject({ durationMin: 150 });
  });
});
