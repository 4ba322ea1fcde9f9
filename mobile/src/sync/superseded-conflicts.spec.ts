import { listUnsupersededConflicts } from './superseded-conflicts';

const LOST_TITLE = { id: 'event', loser: 'submitted', lostValues: { title: 'Tram' } };

function buildAnsweredOp(op, previousTitle, conflicts) {
  return {
    changeSet: { ops: [{ op, id: 'event', before: { title: previousTitle } }] },
    result: { status: 'applied', conflicts },
  };
}

function listConflictsAfter(op, previousTitle) {
  const companionConflict = { id: 'event', loser: 'stored', lostValues: { title: 'Bus' } };
  return listUnsupersededConflicts([
    buildAnsweredOp('update', 'Walk', [LOST_TITLE]),
    buildAnsweredOp(op, previousTitle, [companionConflict]),
  ]);
}

describe('listUnsupersededConflicts', () => {
  it('omits a lost value that the user replaced', () => {
    expect(listConflictsAfter('update', 'Tram')).not.toContain(LOST_TITLE);
  });

  it('keeps a lost value when the later update replaced another value', () => {
    expect(listConflictsAfter('update', 'Ferry')).toContain(LOST_TITLE);
  });

  it('keeps a lost value when the user deleted its record, which can be undone', () => {
    expect(listConflictsAfter('delete', 'Tram')).toContain(LOST_TITLE);
  });
});
