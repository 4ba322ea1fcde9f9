import { createChangeSet, createId, getRecordLabel, listUnrecoveredOps } from '@daybyday/core';
import type { StoredTrip, TripReplica } from '../database/trip-types';
import type { Pull } from './apply-pull';
import { createRefusedEdit } from './create-notices';
import type { SyncNotice } from './notice-types';

/** Lists what `copy` held and `recoveredTrip` lacks, if `pull` followed a restore of the server. */
export function createRecoveryNotices(
  copy: TripReplica,
  recoveredTrip: StoredTrip,
  { recovery, receivedAt }: Pull,
  userId: string,
): SyncNotice[] {
  const { tripId, pulledState, history, state: shownState } = copy;
  const localIds = new Set(history.map(({ id }) => id));
  const ops = recovery
    ? listUnrecoveredOps(pulledState, recoveredTrip.pulledState, {
        ...recovery,
        userId,
        localIds,
        shownState,
      })
    : [];
  if (ops.length === 0) {
    return [];
  }
  const edits = ops.map((op) =>
    createRefusedEdit({
      changeSet: { ...createChangeSet({ tripId, appliedAt: receivedAt }), ops: [op] },
      description: {
        code: op.op === 'delete' ? 'record_deleted' : 'record_changed',
        label: getRecordLabel(pulledState, op.entity, op.id),
      },
    }),
  );
  const tripTitle = pulledState.trip.get(tripId)?.title ?? '';
  return [{ id: createId(), tripId, tripTitle, kind: 'refused', reason: 'server_restored', edits }];
}
