import type { Connection, GazetteerPlace } from '@daybyday/core';
import { describe, expect, it } from 'vitest';
import { buildDestination, buildPlace, draftRoute } from '../../../test/support/test-planner.ts';

const VILLAGE_KM = 60;
const ABBEY = buildPlace('Abbey', { northKm: VILLAGE_KM, popularity: 80 });

function buildPalaces(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPlace(`Palace ${index}`, { popularity: 92, visitMinutes: 300 }),
  );
}

/** Drafts five days in Town, whose fourth can be a day trip to Village. */
function draftFiveDays(townPlaces: GazetteerPlace[], villagePlaces = [ABBEY]) {
  const village = buildDestination(villagePlaces, {
    place: buildPlace('Village', { northKm: VILLAGE_KM }),
  });
  const connections = [{ mode: 'train', minutes: 60, toDestinationId: 'Village' } as Connection];
  const town = buildDestination(townPlaces, { connections, dayTrips: [village] });
  return draftRoute([town, village], { dayCount: 5 });
}

describe('a day trip', () => {
  it('is taken when the best sights of the stay have their days', async () => {
    expect((await draftFiveDays(buildPalaces(4))).titles).toContain('Abbey');
  });

  it('is not taken while better sights of the stay would be missed', async () => {
    expect((await draftFiveDays(buildPalaces(6))).titles).not.toContain('Abbey');
  });

  it('leaves late if nothing there opens in the morning', async () => {
    const abbey = buildPlace('Abbey', { northKm: VILLAGE_KM, hours: '13:00-18:00' });

    const { findCard } = await draftFiveDays([], [abbey]);

    expect(findCard('Train to Village')?.startTime).toBe('10:45');
  });
});
