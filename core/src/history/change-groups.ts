import type { Entity } from '../schemas/index.ts';
import { MS_PER_MINUTE } from '../time/index.ts';
import { compareNewestFirst } from './recent-changes.ts';
import type { HistoryChange } from './record-history.ts';

/** Consecutive changes by one person, newest first. `id` and `time` are those of the newest set. */
export interface ChangeGroup extends Pick<HistoryChange, 'authorId' | 'time'> {
  id: string;
  changes: HistoryChange[];
}

const MAX_GROUP_SPAN_MS = 15 * MS_PER_MINUTE;

/** Of one set's changes, leaves out a new trip's content and the renumbering that an edit causes. */
function omitSideEffects(changes: HistoryChange[]): HistoryChange[] {
  const tripChange = changes.find(({ entity }) => entity === 'trip');
  if (tripChange?.kind === 'created') {
    return [tripChange];
  }
  const directChanges = changes.filter(({ kind }) => kind !== 'reordered');
  const reorderByEntity = new Map<Entity, HistoryChange>(
    changes.filter(({ kind }) => kind === 'reordered').map((change) => [change.entity, change]),
  );
  directChanges.forEach(({ entity }) => reorderByEntity.delete(entity));
  return tripChange ? directChanges : [...reorderByEntity.values(), ...directChanges];
}

function groupByChangeSet(changes: readonly HistoryChange[]): ChangeGroup[] {
  const groupsById = new Map<string, ChangeGroup>();
  for (const change of changes) {
    const { changeSetId, authorId, time } = change;
    const id = `${authorId}/${changeSetId}`;
    const group = groupsById.get(id) ?? { id, authorId, time, changes: [] };
    group.changes.push(change);
    groupsById.set(id, group);
  }
  return Array.from(groupsById.values());
}

/** Returns the groups of `changes`, newest first. */
export function groupChanges(changes: readonly HistoryChange[]): ChangeGroup[] {
  const groups: ChangeGroup[] = [];
  for (const changeSet of groupByChangeSet(changes).sort(compareNewestFirst)) {
    const laterGroup = groups.at(-1);
    const setChanges = omitSideEffects(changeSet.changes);
    if (
      laterGroup?.authorId === changeSet.authorId &&
      Date.parse(laterGroup.time) - Date.parse(changeSet.time) <= MAX_GROUP_SPAN_MS
    ) {
      laterGroup.changes.push(...setChanges);
    } else {
      groups.push({ ...changeSet, changes: setChanges });
    }
  }
  return groups;
}
