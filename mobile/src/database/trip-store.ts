import {
  addBaseRevisionIds,
  buildCreateTripWithRouteOps,
  buildDeleteOp,
  buildDuplicateTripOps,
  ChangeSetRejection,
  createChangeSet,
  createId,
  MAX_OPS_PER_CHANGE_SET,
  type ChangeSetSource,
  type FieldsInput,
  type Op,
  type RouteStop,
  type TripCopy,
  type TripPlan,
  type TripState,
} from '@daybyday/core';
import type { StoreApi } from 'zustand/vanilla';
import { UserFacingError } from '../api/errors';
import type { ChangeDescription } from '../format/describe-change';
import { getTimestamp } from '../timing/clock';
import {
  buildDeviceWriteStatement,
  type DeviceValueStore,
  type DeviceWrite,
} from './device-values';
import { TOO_LARGE_MESSAGE } from './json-size';
import { queueNewTrip } from './queue-new-trip';
import { appendPendingOps } from './trip-replica';
import { buildHistoryInsert, buildHistorySkip, buildPendingOpInsert } from './trip-statements';
import type { OpenTrip } from './trip-types';
import type { TripsState } from './trips-state';
import { undoChange, type UndoDependencies, type UndoResult } from './undo-change';

interface CommitOptions {
  description: ChangeDescription;
  source?: ChangeSetSource;
  /** Keeps the change out of `lastChange`, so that no Undo bar appears. */
  isSilent?: boolean;
  /** True by default. */
  isUndoable?: boolean;
  /** The user's `lostValue` records that this change resolves. */
  dismissedIds?: readonly string[];
  /** Returns device-only values to store in the same batch as the change set. */
  buildDeviceWrites?: (changeSetId: string) => readonly DeviceWrite[];
  /**
   * Runs on success, with or without ops. It precedes React's render of the change, so a screen that
   * it closes is not rendered again.
   */
  onCommit?: () => void;
}

export interface CommitRequest extends CommitOptions {
  /** Receives the trip as it is after every earlier commit. */
  buildOps: (state: TripState, plan: TripPlan) => readonly Op[];
  /** The trip that the user saw when they began the edit; the current one by default. */
  baseState?: TripState;
}

interface TripStoreDependencies extends UndoDependencies {
  deviceValues: DeviceValueStore;
}

/** The one write path. Each method resolves after its change is durable in SQLite. */
export class TripStore {
  readonly store: StoreApi<TripsState>;
  private readonly dependencies: TripStoreDependencies;

  constructor(dependencies: TripStoreDependencies) {
    this.dependencies = dependencies;
    this.store = dependencies.replicas.store;
  }

  /** Returns undefined if the trip is deleted or not on this device. */
  loadTrip(tripId: string): Promise<OpenTrip | undefined> {
    const { database, replicas } = this.dependencies;
    return database.runExclusive(() => replicas.openTrip(tripId));
  }

  /** Returns the id of the new change set, or null if `buildOps` returns no ops. */
  commitChangeSet(
    tripId: string,
    { buildOps, baseState, ...options }: CommitRequest,
  ): Promise<string | null> {
    return this.editTrip(tripId, async ({ state, plan }) => {
      const ops = addBaseRevisionIds(buildOps(state, plan), state, baseState);
      if (ops.length > 0) {
        return this.commitOps(tripId, ops, options);
      }
      options.onCommit?.();
      return null;
    });
  }

  /** Returns the id of the new trip. */
  async createTrip(fields: FieldsInput<'trip'>, stops: readonly RouteStop[] = []): Promise<string> {
    const tripId = createId();
    const ops = buildCreateTripWithRouteOps(tripId, fields, stops);
    await this.dependencies.database.runExclusive(() =>
      queueNewTrip(this.dependencies, tripId, ops),
    );
    return tripId;
  }

  /** Returns the id of the copy, which the user owns. Unlike an edit, this is open to a viewer. */
  duplicateTrip(sourceTripId: string, copy: Omit<TripCopy, 'tripId'>): Promise<string> {
    return this.runWithTrip(sourceTripId, async ({ state }) => {
      const tripId = createId();
      await queueNewTrip(
        this.dependencies,
        tripId,
        buildDuplicateTripOps(state, { ...copy, tripId }),
      );
      return tripId;
    });
  }

  async deleteTrip(tripId: string): Promise<void> {
    await this.commitChangeSet(tripId, {
      description: { code: 'trip_deleted' },
      isUndoable: false,
      buildOps: (state) => [buildDeleteOp(state, 'trip', tripId)],
    });
  }

  /** Unlike an edit, this is open to a viewer. */
  async dismissLostValues(tripId: string, dismissedIds: readonly string[]): Promise<void> {
    await this.dependencies.database.runExclusive(() =>
      this.commitOps(tripId, [], {
        description: { code: 'notices_dismissed' },
        isUndoable: false,
        dismissedIds,
      }),
    );
  }

  undoLatestChange(tripId: string): Promise<UndoResult> {
    return this.editTrip<UndoResult>(tripId, async ({ undoableChange }) =>
      undoableChange ? undoChange(this.dependencies, tripId, undoableChange) : { status: 'empty' },
    );
  }

  /** Leaves a change in effect for good, so that Undo continues with the one before it. */
  skipChange(tripId: string, changeSetId: string): Promise<void> {
    const { replicas } = this.dependencies;
    return this.editTrip(tripId, async () => {
      const replica = await replicas.readReplica(tripId);
      const history = replica.history.map((entry) =>
        entry.id === changeSetId ? { ...entry, isUndoable: false } : entry,
      );
      await replicas.saveReplica({ ...replica, history }, [buildHistorySkip(changeSetId)]);
    });
  }

  dismissLastChange(): void {
    this.store.setState({ lastChange: null });
  }

  private runWithTrip<Result>(
    tripId: string,
    work: (trip: OpenTrip) => Promise<Result>,
  ): Promise<Result> {
    const { database, replicas } = this.dependencies;
    return database.runExclusive(async () => {
      const trip = await replicas.openTrip(tripId);
      if (!trip) {
        throw new ChangeSetRejection('unknown_trip');
      }
      return work(trip);
    });
  }

  private editTrip<Result>(
    tripId: string,
    applyEdit: (trip: OpenTrip) => Promise<Result>,
  ): Promise<Result> {
    return this.runWithTrip(tripId, async (trip) => {
      if (trip.role === 'viewer') {
        throw new UserFacingError(
          "You can view this trip, but you can't edit it. Ask its owner to make you an editor.",
        );
      }
      return applyEdit(trip);
    });
  }

  private async commitOps(
    tripId: string,
    ops: readonly Op[],
    {
      description,
      source,
      isSilent,
      isUndoable = true,
      dismissedIds,
      buildDeviceWrites,
      onCommit,
    }: CommitOptions,
  ): Promise<string> {
    const { replicas, deviceValues, clock, onOpQueued } = this.dependencies;
    if (ops.length > MAX_OPS_PER_CHANGE_SET) {
      throw new UserFacingError(TOO_LARGE_MESSAGE);
    }
    const changeSet = createChangeSet({
      tripId,
      ops,
      source,
      dismissedIds,
      appliedAt: getTimestamp(clock),
    });
    const { id } = changeSet;
    const pendingOp = { changeSet, description };
    const replica = appendPendingOps(
      await replicas.readReplica(tripId),
      [pendingOp],
      replicas.author,
    );
    const errorCode = replica.rejectionsById.get(id);
    if (errorCode) {
      throw new ChangeSetRejection(errorCode);
    }

    const historyEntry = { id, description, isUndoable };
    const deviceWrites = buildDeviceWrites?.(id) ?? [];
    const history = [...replica.history, historyEntry];
    const statements = [
      buildPendingOpInsert(pendingOp),
      buildHistoryInsert(tripId, historyEntry),
      ...deviceWrites.map((write) => buildDeviceWriteStatement(tripId, write)),
    ];
    await replicas.saveReplica({ ...replica, history }, statements, () => {
      deviceValues.publishWrites(tripId, deviceWrites);
      if (isUndoable && !isSilent) {
        this.store.setState({ lastChange: { tripId, id, description } });
      }
      onOpQueued(tripId);
      onCommit?.();
    });
    return id;
  }
}
