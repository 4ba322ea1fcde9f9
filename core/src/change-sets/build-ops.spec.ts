import { describe, expect, it } from 'vitest';
import { buildCastleEdit, DAY_IDS, LATER_TIME, TRIP_ID } from '../../test/merge-fixture.ts';
import { createChangeSet } from '../index.ts';

describe('buildUpdateOps', () => {
  it('holds only the changed fields', () => {
    const [{ before, after }] = buildCastleEdit({ title: 'Tram', startTime: '10:00' });

    expect({ before, after }).toEqual({ before: { title: 'Castle' }, after: { title: 'Tram' } });
  });

  it('returns no op when nothing changes', () => {
    expect(buildCastleEdit({ title: 'Castle', note: undefined })).toEqual([]);
  });

  it("adds the date of an event's new day", () => {
    expect(buildCastleEdit({ dayId: DAY_IDS[1] })).toMatchObject([
      { after: { dayId: DAY_IDS[1] }, dayDate: '2027-06-04' },
    ]);
  });
});

describe('createChangeSet', () => {
  it('trims text and adds no defaults to an update', () => {
    const ops = buildCastleEdit({ title: ' Tram ' });

    const changeSet = createChangeSet({ tripId: TRIP_ID, appliedAt: LATER_TIME, ops });

    expect(changeSet.ops[0].after).toEqual({ title: 'Tram' });
  });
});
