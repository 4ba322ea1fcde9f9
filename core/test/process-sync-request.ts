import {
  parsePendingOp,
  SyncProcessor,
  type ParsedSyncRequest,
  type SyncContext,
  type SyncRequest,
  type TripState,
} from '../src/index.ts';

export function parseChangeSets({ tripId, sentAt, ops }: SyncRequest): ParsedSyncRequest {
  return { sentAt, ops: ops.map((op) => parsePendingOp(op, tripId)) };
}

/** Merges a request as the backend does, without its pauses. */
export function processSyncRequest(
  initialState: TripState,
  { sentAt, ops }: ParsedSyncRequest,
  context: Omit<SyncContext, 'sentAt'>,
) {
  const processor = new SyncProcessor(initialState, { ...context, sentAt });
  const results = ops.map((op) => processor.processOp(op));
  return { state: processor.state, results, newChangeSets: processor.newChangeSets };
}
