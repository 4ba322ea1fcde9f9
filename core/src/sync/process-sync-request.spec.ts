import { describe, expect, it } from 'vitest';
import { buildTripOps, OWNER } from '../../test/build-trip.ts';
import {
  buildCastleEdit,
  CASTLE_ID,
  EARLIER_TIME,
  LATER_TIME,
  STATE,
  TRIP_ID,
} from '../../test/merge-fixture.ts';
import {
  buildSyncRequest,
  createChangeSet,
  createId,
  isTripCreationRequest,
  listForbiddenChangeSets,
  listReferencedChangeSetIds,
  parseChangeSets,
  processSyncRequest,
  runSteps,
} from '../index.ts';

function buildChangeSet(input = {}) {
  const ops = buildCastleEdit({ title: 'Tram' });
  return createChangeSet({ tripId: TRIP_ID, appliedAt: EARLIER_TIME, ops, ...input });
}

function parseRequest(changeSets, sentAt = LATER_TIME) {
  return runSteps(parseChangeSets(buildSyncRequest(changeSets, sentAt)));
}

function processRequest(request, storedOutcomes = []) {
  return runSteps(
    processSyncRequest(STATE, request, {
      author: OWNER,
      serverTime: Date.parse(LATER_TIME),
      storedOutcomes,
    }),
  );
}

describe('processSyncRequest', () => {
  it('can be paused after each op of a set', () => {
    const ops = Array(50)
      .fill(buildCastleEdit({ title: 'Tram' }))
      .flat();
    const context = { author: OWNER, serverTime: Date.parse(LATER_TIME), storedOutcomes: [] };

    const steps = processSyncRequest(STATE, parseRequest([buildChangeSet({ ops })]), context);

    expect([...steps].length).toBeGreaterThanOrEqual(ops.length);
  });

  it.each([
    ['is right', '12:00', '12:05', EARLIER_TIME],
    ['is ten minutes fast', '12:10', '12:15', EARLIER_TIME],
    ['is an hour slow', '11:00', '11:05', EARLIER_TIME],
    ['was set back after the edit', '13:00', '12:05', LATER_TIME],
  ])(
    "dates an edit on the server's clock when the phone's %s",
    (_name, appliedTime, sentTime, expectedTime) => {
      const changeSet = buildChangeSet({ appliedAt: `2027-05-03T${appliedTime}:00Z` });

      const { state } = processRequest(parseRequest([changeSet], `2027-05-03T${sentTime}:00Z`));

      expect(state.event.get(CASTLE_ID).updatedAt).toBe(expectedTime);
    },
  );

  it('answers a stored set with its outcome and does not merge it', () => {
    const changeSet = buildChangeSet();
    const result = {
      id: changeSet.id,
      status: 'rejected',
      errorCode: 'invalid_days',
      conflicts: [],
    };

    const processed = processRequest(parseRequest([changeSet]), [
      { ...result, previousRecords: [] },
    ]);

    expect(processed).toEqual({ state: STATE, results: [result], newChangeSets: [] });
  });

  it('merges a set once if a request holds it twice', () => {
    const changeSet = buildChangeSet();

    expect(processRequest(parseRequest([changeSet, changeSet])).newChangeSets).toHaveLength(1);
  });

  it('undoes a set of the same request', () => {
    const changeSet = buildChangeSet();
    const undo = buildChangeSet({ ops: [], undoneChangeSetId: changeSet.id });

    expect(processRequest(parseRequest([changeSet, undo])).state).toEqual(STATE);
  });

  it('rejects a set of another trip', () => {
    const request = parseRequest([buildChangeSet(), buildChangeSet({ tripId: createId() })]);

    expect(processRequest(request).results[1].errorCode).toBe('invalid_change_set');
  });
});

describe('listForbiddenChangeSets', () => {
  it('rejects each set once, apart from those that were answered before', () => {
    const [answeredSet, newSet] = [buildChangeSet(), buildChangeSet()];
    const { newChangeSets: storedOutcomes } = processRequest(parseRequest([answeredSet]));

    const outcomes = listForbiddenChangeSets(
      parseRequest([answeredSet, newSet, newSet]),
      storedOutcomes,
    );

    expect(outcomes).toMatchObject([{ id: newSet.id, status: 'rejected', errorCode: 'forbidden' }]);
  });
});

describe('listReferencedChangeSetIds', () => {
  it('lists each set and the set that it undoes', () => {
    const undo = buildChangeSet({ undoneChangeSetId: createId() });

    expect(listReferencedChangeSetIds(parseRequest([undo]))).toEqual([
      undo.id,
      undo.undoneChangeSetId,
    ]);
  });
});

describe('isTripCreationRequest', () => {
  it('is true only if an op creates the trip', () => {
    expect(isTripCreationRequest(parseRequest([buildChangeSet(buildTripOps())]))).toBe(true);
    expect(isTripCreationRequest(parseRequest([buildChangeSet()]))).toBe(false);
  });
});
