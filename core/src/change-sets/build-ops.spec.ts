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

  it("writes an event's whole position, with the date of its day", () => {
    expect(buildCastleEdit({ startTime: '15:00' })).toMatchObject([
      { after: { dayId: DAY_IDS[0], startTime: '15:00', sortOrder: 1024 }, dayDate: '2027-06-03' },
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
