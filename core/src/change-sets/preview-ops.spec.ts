import { describe, expect, it } from 'vitest';
import { buildCastleEdit, CASTLE_ID, DAY_IDS, STATE } from '../../test/merge-fixture.ts';
import { buildDeleteOp, ChangeSetRejection, findTrip, previewOps } from '../index.ts';

describe('previewOps', () => {
  it('returns the state that the ops would produce', () => {
    const state = previewOps(STATE, findTrip(STATE), buildCastleEdit({ title: 'Tram' }));

    expect(state.event.get(CASTLE_ID).title).toBe('Tram');
  });

  it('throws if the ops would be rejected', () => {
    const ops = [buildDeleteOp(STATE, 'day', DAY_IDS[0])];

    expect(() => previewOps(STATE, findTrip(STATE), ops)).toThrow(ChangeSetRejection);
  });
});
