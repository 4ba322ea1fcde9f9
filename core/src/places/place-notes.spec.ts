import { describe, expect, it } from 'vitest';
import { buildTripState, commitOps } from '../../test/build-trip.ts';
import { CASTLE } from '../../test/places.ts';
import type { TripState } from '../change-sets/index.ts';
import { buildPlaceNoteOps, getPlaceNote } from './place-notes.ts';
import { buildSavePlaceOps } from './place-ops.ts';

const EMPTY_STATE = buildTripState();

function addCopy(state: TripState, note: string) {
  return commitOps(state, buildSavePlaceOps(EMPTY_STATE, { ...CASTLE, note })).state;
}

const ONE_COPY_STATE = addCopy(EMPTY_STATE, 'Go early');
const TWO_COPY_STATE = addCopy(ONE_COPY_STATE, 'Peacocks');
const [PLACE] = ONE_COPY_STATE.place.values();

describe('the note of a place that two companions saved offline', () => {
  it('holds what both wrote', () => {
    expect(getPlaceNote(TWO_COPY_STATE, PLACE)).toBe('Go early\n\nPeacocks');
  });

  it('is replaced whole by an edit', () => {
    const ops = buildPlaceNoteOps(TWO_COPY_STATE, TWO_COPY_STATE, PLACE, 'Sunset');

    expect(getPlaceNote(commitOps(TWO_COPY_STATE, ops).state, PLACE)).toBe('Sunset');
  });

  it('keeps the part that arrived while the form was open', () => {
    const ops = buildPlaceNoteOps(TWO_COPY_STATE, ONE_COPY_STATE, PLACE, 'Sunset');

    expect(getPlaceNote(commitOps(TWO_COPY_STATE, ops).state, PLACE)).toBe('Peacocks\n\nSunset');
  });
});
