import {
  buildAddVoteOps,
  buildPlaceNoteOps,
  buildSavePlaceOps,
  convertGazetteerPlace,
  listSavedPlaces,
  type Op,
  type Place,
  type TripState,
} from '@daybyday/core';
import { buildTripState, commitOps, OWNER } from '@daybyday/core/test/build-trip';
import { describe, expect, it } from 'vitest';
import { buildPlace, createGazetteer, draftStay } from '../../test/support/test-planner.ts';
import { describeTrip } from './anthropic/describe-trip.ts';
import type { GuideContext } from './guide-model.ts';
import { suggestStops } from './planning/suggest-stops.ts';

const NOTE = 'Go in the morning';
/** A day has time for one of them. */
const PLACES = [
  buildPlace('Palace', { popularity: 65, visitMinutes: 300 }),
  buildPlace('Garden', { popularity: 50, visitMinutes: 300 }),
];

/** Saves both places, then edits the less popular one. */
function buildState(buildOps: (state: TripState, garden: Place) => Op[]) {
  const emptyState = buildTripState({ dayCount: 1 });
  const { state } = commitOps(
    emptyState,
    PLACES.flatMap((place) => buildSavePlaceOps(emptyState, convertGazetteerPlace(place))),
  );
  const garden = listSavedPlaces(state).find(({ name }) => name === 'Garden')!;
  return commitOps(state, buildOps(state, garden)).state;
}

describe.each([
  {
    name: 'a vote',
    state: buildState((state, garden) => buildAddVoteOps(state, garden, OWNER.id)),
    expectedReason: 'One of you wants to go.',
    expectedFields: { voteCount: 1 },
  },
  {
    name: 'a note',
    state: buildState((state, garden) => buildPlaceNoteOps(state, state, garden, NOTE)),
    expectedReason: `Saved with the note “${NOTE}”`,
    expectedFields: { note: NOTE },
  },
])('a saved place with $name', ({ state, expectedReason, expectedFields }) => {
  it('is drafted before a more popular one', async () => {
    expect((await draftStay(PLACES, { state })).titles).toContain('Garden');
  });

  it("has that as its card's reason", async () => {
    expect((await draftStay(PLACES, { state })).findCard('Garden')?.reason).toBe(expectedReason);
  });

  it('is suggested first', async () => {
    const { stops } = await suggestStops(createGazetteer(PLACES, state), { count: 1 });

    expect(stops[0].place?.name).toBe('Garden');
  });

  it("has it in the model's trip document", () => {
    const { plan, savedPlaces } = createGazetteer(PLACES, state);

    expect(
      JSON.parse(describeTrip({ plan, savedPlaces } as GuideContext)).savedPlaces,
    ).toContainEqual(expect.objectContaining({ name: 'Garden', ...expectedFields }));
  });
});

it('drafts a pick at the time of day that the model read in its note', async () => {
  const picks = [{ name: 'Tower', reason: 'For the lights.', bestTime: 'evening' as const }];

  const { findCard } = await draftStay([buildPlace('Tower', { hours: '09:00-23:00' })], {
    constraints: { picks },
  });

  expect(findCard('Tower')?.startTime).toMatch(/^2[01]:/);
});
