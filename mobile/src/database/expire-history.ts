import { MS_PER_DAY, RETENTION_DAYS } from '@daybyday/core';
import type { ChangeDescription } from '../format/describe-change';
import type { SqlStatement } from '../platform/storage-services';
import type { Clock } from '../timing/clock';
import type { UserDatabase } from './user-database';

const EXPIRED_DESCRIPTION: ChangeDescription = {
  code: 'record_changed',
  label: { entity: 'trip', name: '' },
};

/** Patches and descriptions can hold deleted content. The id stays, as it marks a card as applied. */
function buildExpiryStatements(condition: string, parameter: string): SqlStatement[] {
  return [
    {
      sql: `DELETE FROM undo_patches WHERE change_set_id IN (SELECT id FROM history WHERE ${condition})`,
      parameters: [parameter],
    },
    {
      sql: `UPDATE history SET is_undoable = 0, synced_at = NULL, description = ? WHERE ${condition}`,
      parameters: [JSON.stringify(EXPIRED_DESCRIPTION), parameter],
    },
  ];
}

/** A restored server has lost the change sets that an undo would need. */
export function buildSyncedHistoryExpiry(tripId: string): SqlStatement[] {
  return buildExpiryStatements('synced_at IS NOT NULL AND trip_id = ?', tripId);
}

/** Ends Undo for the change sets that the server has pruned. Call it before any trip is loaded. */
export async function expireHistory(database: UserDatabase, clock: Clock): Promise<void> {
  const cutoffTime = new Date(clock.getTime() - RETENTION_DAYS * MS_PER_DAY).toISOString();
  const rows = await database.queryRows('SELECT id FROM history WHERE synced_at < ? LIMIT 1', [
    cutoffTime,
  ]);
  if (rows.length > 0) {
    // Full storage must not keep the trips from opening. The next launch tries again.
    await database.executeBatch(buildExpiryStatements('synced_at < ?', cutoffTime)).catch(() => {});
  }
}
