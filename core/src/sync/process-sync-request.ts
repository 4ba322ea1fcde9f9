import {
  isDismissal,
  mergeInSteps,
  type Author,
  type PreviousRecord,
  type TripState,
} from '../change-sets/index.ts';
import { MAX_WRITES_PER_SYNC_REQUEST } from '../limits.ts';
import {
  changeSetSchema,
  type ChangeSet,
  type Conflict,
  type RejectionCode,
  type SyncRequest,
  type SyncResult,
} from '../schemas/index.ts';
import type { Steps } from '../steps.ts';
import type { Instant } from '../time/index.ts';
import { createConflictLimiter } from './limit-conflicts.ts';
import { omitUnsentFields } from './omit-unsent-fields.ts';
import { createSizeLimiter } from './trip-size.ts';

/** What a server keeps of a change set, to answer a retry and to undo it. */
export interface ChangeSetOutcome {
  id: string;
  status: 'applied' | 'rejected';
  errorCode: RejectionCode | null;
  conflicts: Conflict[];
  previousRecords: PreviousRecord[];
}

export interface ProcessedChangeSet extends ChangeSetOutcome {
  /** Null if the payload was not a valid change set. */
  changeSet: ChangeSet | null;
}

export interface SyncContext {
  author: Author;
  /** When the server received the request. */
  serverTime: Instant;
  /** The author's stored outcomes in this trip, for the ids from `listReferencedChangeSetIds`. */
  storedOutcomes: readonly ChangeSetOutcome[];
}

export interface ProcessedSyncRequest {
  state: TripState;
  results: SyncResult[];
  /** The sets seen for the first time, to be stored atomically with `state`. */
  newChangeSets: ProcessedChangeSet[];
}

export interface ParsedSyncRequest {
  sentAt: string;
  ops: { id: string; changeSetId: string; changeSet: ChangeSet | null }[];
}

/** Validates each payload on its own. A payload that is invalid or for another trip becomes null. */
export function* parseChangeSets({ tripId, sentAt, ops }: SyncRequest): Steps<ParsedSyncRequest> {
  const request: ParsedSyncRequest = { sentAt, ops: [] };
  for (const { id, payload } of ops) {
    // `validate` stops at the first issue, whereas `safeParse` collects one per invalid item.
    const isValid = changeSetSchema.validate(payload);
    yield;
    const changeSet = isValid ? changeSetSchema.parse(payload) : null;
    request.ops.push({
      id,
      changeSetId: payload.id,
      changeSet: changeSet?.tripId === tripId ? omitUnsentFields(changeSet, payload) : null,
    });
  }
  return request;
}

/** Returns the ids of the request's change sets and of the sets that they undo. */
export function listReferencedChangeSetIds(request: ParsedSyncRequest): string[] {
  return request.ops.flatMap(({ changeSetId, changeSet }) =>
    changeSet?.undoneChangeSetId ? [changeSetId, changeSet.undoneChangeSetId] : [changeSetId],
  );
}

export function isTripCreationRequest(request: ParsedSyncRequest): boolean {
  return request.ops.some(({ changeSet }) =>
    changeSet?.ops.some((op) => op.entity === 'trip' && op.op === 'create'),
  );
}

/** Returns the lowest role that may send `request`. */
export function getRequiredRole({ ops }: ParsedSyncRequest): 'viewer' | 'editor' {
  const hasOnlyDismissals = ops.every(({ changeSet }) => changeSet && isDismissal(changeSet));
  return ops.length > 0 && hasOnlyDismissals ? 'viewer' : 'editor';
}

/** Converts `appliedAt` from the device's clock to the server's, and caps it at `serverTime`. */
function correctTime(appliedAt: string, sentAt: string, serverTime: Instant): string {
  const ageMs = Math.max(Date.parse(sentAt) - Date.parse(appliedAt), 0);
  return new Date(Math.max(serverTime - ageMs, 0)).toISOString();
}

function createRejectedOutcome(id: string, errorCode: RejectionCode): ChangeSetOutcome {
  return { id, status: 'rejected', errorCode, conflicts: [], previousRecords: [] };
}

/**
 * Returns the outcomes to store before a viewer's request is answered with 403. Without them, a
 * delayed copy of the request would apply sets that the user was told were refused, if it arrived
 * after the viewer became an editor.
 */
export function listForbiddenChangeSets(
  request: ParsedSyncRequest,
  storedOutcomes: readonly ChangeSetOutcome[],
): ProcessedChangeSet[] {
  const newIds = new Set(request.ops.map(({ changeSetId }) => changeSetId));
  storedOutcomes.forEach(({ id }) => newIds.delete(id));
  return Array.from(newIds, (id) => ({
    ...createRejectedOutcome(id, 'forbidden'),
    changeSet: null,
  }));
}

function createSyncResult(
  id: string,
  { status, errorCode, conflicts }: ChangeSetOutcome,
): SyncResult {
  return errorCode === null ? { id, status, conflicts } : { id, status, errorCode, conflicts };
}

/**
 * Merges the change sets of a `POST /sync` request in order. A set that was seen before returns its
 * first result. The caller checks the author's role and stores the outcome.
 */
export function* processSyncRequest(
  initialState: TripState,
  request: ParsedSyncRequest,
  context: SyncContext,
): Steps<ProcessedSyncRequest> {
  let state = initialState;
  const outcomeById = new Map(context.storedOutcomes.map((outcome) => [outcome.id, outcome]));
  const newChangeSets: ProcessedChangeSet[] = [];
  const writeQuota = { remainingCount: MAX_WRITES_PER_SYNC_REQUEST };
  const limitConflicts = createConflictLimiter();
  const isWithinSizeLimits = createSizeLimiter();

  function* mergeIntoState(changeSet: ChangeSet): Steps<ChangeSetOutcome> {
    const result = yield* mergeInSteps(state, changeSet, {
      author: context.author,
      time: correctTime(changeSet.appliedAt, request.sentAt, context.serverTime),
      undoneRecords: outcomeById.get(changeSet.undoneChangeSetId ?? '')?.previousRecords,
      shouldStoreLostValues: true,
      writeQuota,
    });
    yield;
    if (result.status === 'rejected') {
      return createRejectedOutcome(changeSet.id, result.errorCode);
    }
    if (!isWithinSizeLimits(state, changeSet, result)) {
      return createRejectedOutcome(changeSet.id, 'too_many_records');
    }
    state = result.state;
    const { conflicts, previousRecords } = result;
    return { id: changeSet.id, status: 'applied', errorCode: null, conflicts, previousRecords };
  }

  const results: SyncResult[] = [];
  for (const { id, changeSetId, changeSet } of request.ops) {
    const storedOutcome = outcomeById.get(changeSetId);
    const fullOutcome =
      storedOutcome ??
      (changeSet
        ? yield* mergeIntoState(changeSet)
        : createRejectedOutcome(changeSetId, 'invalid_change_set'));
    const outcome = { ...fullOutcome, conflicts: limitConflicts(fullOutcome.conflicts) };
    if (!storedOutcome) {
      outcomeById.set(changeSetId, outcome);
      newChangeSets.push({ ...outcome, changeSet });
    }
    results.push(createSyncResult(id, outcome));
  }
  return { state, results, newChangeSets };
}
