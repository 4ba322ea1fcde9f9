import {
  getByteLength,
  buildSyncRequest,
  isDismissal,
  MAX_OPS_PER_SYNC_REQUEST,
  type SyncRequest,
  type SyncResult,
} from '@daybyday/core';
import { getApiErrorCode } from '../api/errors';
import type { TripsApi } from '../api/trips';
import type { PendingOp } from '../database/trip-types';

/** Far below `MAX_SYNC_REQUEST_BYTES`, so that a batch gets through a slow connection in time. */
export const MAX_BATCH_BYTES = 250_000;

export interface AnsweredOp extends PendingOp {
  result: SyncResult;
}

/**
 * Returns the oldest ops that fit in one request. A set above `MAX_BATCH_BYTES` goes alone.
 * Dismissals go apart from edits, because the server refuses a viewer's request whole.
 */
export function selectBatch(pendingOps: readonly PendingOp[]): PendingOp[] {
  const batch: PendingOp[] = [];
  let byteCount = 0;
  for (const pendingOp of pendingOps.slice(0, MAX_OPS_PER_SYNC_REQUEST)) {
    byteCount += getByteLength(JSON.stringify(pendingOp.changeSet));
    const isSameKind = isDismissal(pendingOp.changeSet) === isDismissal(pendingOps[0].changeSet);
    if (!isSameKind || (batch.length > 0 && byteCount > MAX_BATCH_BYTES)) {
      break;
    }
    batch.push(pendingOp);
  }
  return batch;
}

/** Returns undefined if the backend answers 403. */
async function tryPush(api: TripsApi, request: SyncRequest): Promise<SyncResult[] | undefined> {
  try {
    return (await api.pushOps(request)).results;
  } catch (error) {
    if (getApiErrorCode(error) === 'forbidden') {
      return undefined;
    }
    throw error;
  }
}

/**
 * A 403 rejects the request's ops, but the oldest may have been applied before the user lost the
 * right to edit. The server still answers such an op when it is sent alone.
 */
async function resolveForbiddenPush(api: TripsApi, request: SyncRequest): Promise<SyncResult[]> {
  const earlierResults: SyncResult[] = [];
  for (const op of request.ops.slice(0, -1)) {
    const results = await tryPush(api, { ...request, ops: [op] });
    if (!results) {
      break;
    }
    earlierResults.push(...results);
  }
  const rejections = request.ops.slice(earlierResults.length).map(({ id }): SyncResult => ({
    id,
    status: 'rejected',
    errorCode: 'forbidden',
    conflicts: [],
  }));
  return [...earlierResults, ...rejections];
}

/** Sends one trip's `batch`. The backend's own 403 rejects each op; any other error answers none. */
export async function pushBatch(
  api: TripsApi,
  batch: readonly PendingOp[],
  sentAt: string,
): Promise<AnsweredOp[]> {
  if (batch.length === 0) {
    return [];
  }
  const request = buildSyncRequest(
    batch.map(({ changeSet }) => changeSet),
    sentAt,
  );
  const results = (await tryPush(api, request)) ?? (await resolveForbiddenPush(api, request));
  const resultsById = new Map(results.map((result) => [result.id, result]));
  return batch.map((pendingOp) => {
    const result = resultsById.get(pendingOp.changeSet.id);
    if (!result) {
      throw new Error(`POST /sync returned no result for op ${pendingOp.changeSet.id}`);
    }
    return { ...pendingOp, result };
  });
}
