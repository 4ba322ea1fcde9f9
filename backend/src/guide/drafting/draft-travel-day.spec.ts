import { MAX_PROPOSALS_PER_REPLY, type Connection, type GazetteerPlace } from '@daybyday/core';
import { describe, expect, it } from 'vitest';
import { buildDestination, buildPlace, draftRoute } from '../../../test/support/test-planner.ts';

const PORT_KM = 150;
const TRAIN = { mode: 'train', minutes: 90 } as const;
const DRIVE = { mode: 'car', minutes: 150 } as const;

/** It is closed on the first day, so that it is left for the travel day. */
function buildUnseenPlace(name: string, input: Parameters<typeof buildPlace>[1]) {
  return buildPlace(name, { ...input, closedDays: ['thu'] });
}

/** Drafts a night in Town and a night in Port, which lies due north. */
function draftJourney(
  connection: Pick<Connection, 'mode' | 'minutes'>,
  townPlaces: GazetteerPlace[],
  portPlaces: GazetteerPlace[] = [],
) {
  const connections = [{ ...connection, toDestinationId: 'Port' } as Connection];
  const route = ['Town', 'Port'].map((name) => ({ name, nightCount: 1 }));
  return draftRoute(
    [
      buildDestination(townPlaces, { connections }),
      buildDestination(portPlaces, { place: buildPlace('Port', { northKm: PORT_KM }) }),
    ],
    {
      dayCount: 3,
      travelMode: connection.mode === 'car' ? 'car' : 'transit',
      constraints: { route },
    },
  );
}

describe('a train day with a must-see left', () => {
  const GROVE = buildUnseenPlace('Grove', { popularity: 93, visitMinutes: 170, district: 'Hills' });
  const QUAY = buildPlace('Quay', { northKm: PORT_KM, district: 'Harbour' });

  it('leaves when the visit and lunch are over', async () => {
    const { findCard } = await draftJourney(TRAIN, [GROVE]);

    expect(findCard('Train to Port')?.startTime).toBe('13:30');
  });

  it('has a title in the order of the day', async () => {
    const { days } = await draftJourney(TRAIN, [GROVE], [QUAY]);

    expect(days[0].title).toBe('Hills · Train to Port · Harbour');
  });
});

describe('a drive', () => {
  const FALLS = buildUnseenPlace('Falls', { northKm: 40, visitMinutes: 30 });

  it('stops at a sight beside the road', async () => {
    expect((await draftJourney(DRIVE, [FALLS])).findCard('Falls')?.dayIndex).toBe(1);
  });

  it('passes its stops in the order of the road, whatever their best times', async () => {
    const cliffs = buildUnseenPlace('Cliffs', { northKm: 60, popularity: 95, tags: ['morning'] });
    const geyser = buildUnseenPlace('Geyser', { northKm: 25, popularity: 90, visitMinutes: 90 });

    const { titles } = await draftJourney(DRIVE, [cliffs, geyser]);

    expect(titles.filter((title) => title === 'Geyser' || title === 'Cliffs')).toEqual([
      'Geyser',
      'Cliffs',
    ]);
  });

  it('with many short stops still fits one reply', async () => {
    const lookouts = Array.from({ length: 12 }, (_, index) =>
      buildUnseenPlace(`Lookout ${index}`, { northKm: 30 + index, visitMinutes: 15 }),
    );

    const { days } = await draftJourney(DRIVE, lookouts);

    expect(days[0].proposalInputs.length).toBeLessThanOrEqual(MAX_PROPOSALS_PER_REPLY);
  });

  it('does not set off in the wrong direction', async () => {
    const woods = buildUnseenPlace('Woods', { northKm: 0, eastKm: -22, visitMinutes: 120 });

    expect((await draftJourney(DRIVE, [woods])).titles).not.toContain('Woods');
  });

  it('has no stops if the road winds far from the straight line', async () => {
    expect((await draftJourney({ ...DRIVE, minutes: 215 }, [FALLS])).titles).not.toContain('Falls');
  });

  it('does not wait at a stop until lunchtime', async () => {
    const { findCard } = await draftJourney(DRIVE, [FALLS]);

    expect(findCard('Drive to Port')?.startTime).toMatch(/^10:/);
  });
});

describe('a drive to a single night', () => {
  it('includes a must-see beyond the town', async () => {
    const geyser = buildPlace('Geyser', { northKm: PORT_KM + 32, popularity: 92 });
    const connections = [{ ...DRIVE, toDestinationId: 'Port' } as Connection];
    const route = ['Town', 'Port', 'Town'].map((name) => ({ name, nightCount: 1 }));

    const { days } = await draftRoute(
      [
        buildDestination([], { connections }),
        buildDestination([geyser], { place: buildPlace('Port', { northKm: PORT_KM }) }),
      ],
      { dayCount: 4, travelMode: 'car', constraints: { route } },
    );

    expect(days[0].title).toBe('Geyser · Drive to Port');
  });

  it('says when to set off for a distant first stop', async () => {
    const { findCard } = await draftJourney(DRIVE, [buildUnseenPlace('Falls', { northKm: 80 })]);

    expect(findCard('Falls')?.reason).toMatch(/set off by \d\d:\d\d/);
  });
});
