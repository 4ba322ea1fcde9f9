import type { ChangeSet, SyncRequest } from '../schemas/index.ts';

/** Returns the `POST /sync` body for one trip's `changeSets`. Each op takes its set's id. */
export function buildSyncRequest(changeSets: readonly ChangeSet[], sentAt: string): SyncRequest {
  return {
    tripId: changeSets[0].tripId,
    sentAt,
    ops: changeSets.map((payload) => ({
      id: payload.id,
      table: 'change_sets',
      payload,
      createdAt: payload.appliedAt,
    })),
  };
}
