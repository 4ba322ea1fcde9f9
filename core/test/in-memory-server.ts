import {
  addOfferedCopy,
  canReadRecord,
  createId,
  EMPTY_TRIP_STATE,
  ENTITIES,
  findMemberRole,
  findTrip,
  getErasedValues,
  getRequiredRole,
  INITIAL_DATABASE_EPOCH,
  isContentWithheld,
  isCopySuperseded,
  isTripCreationRequest,
  listForbiddenChangeSets,
  listLiveRecords,
  parseChangeSets,
  processSyncRequest,
  recoverTrip,
  recoveryRequestSchema,
  runSteps,
  SCHEMA_VERSION,
  stampVisibility,
  syncRequestSchema,
  upsertRecords,
  type ApiErrorCode,
  type Author,
  type Entity,
  type MemberRole,
  type ProcessedChangeSet,
  type RecoveredVersion,
  type RecoveryRequest,
  type RecoveryResponse,
  type SyncRequest,
  type SyncResponse,
  type TripListEntry,
  type TripListResponse,
  type TripMember,
  type TripPullResponse,
  type TripRecord,
  type TripRecords,
  type TripState,
} from '../src/index.ts';

export class HttpError extends Error {
  readonly statusCode: number;
  readonly errorCode: ApiErrorCode;

  constructor(statusCode: number, errorCode: ApiErrorCode) {
    super(`HTTP ${statusCode} ${errorCode}`);
    this.statusCode = statusCode;
    this.errorCode = errorCode;
  }
}

interface ServerTrip {
  state: TripState;
  version: number;
  changeSets: readonly (ProcessedChangeSet & { authorId: string })[];
  /** How many of `changeSets` the last restored backup held. */
  restoredChangeSetCount?: number;
  recoveredVersionsByEpoch?: Record<string, RecoveredVersion>;
}

const UNKNOWN_TRIP: ServerTrip = { state: EMPTY_TRIP_STATE, version: 0, changeSets: [] };

function findRole(state: TripState, userId: string) {
  return findTrip(state) && findMemberRole(state, userId);
}

function findMember(state: TripState, userId: string) {
  return listLiveRecords(state.tripMember).find((member) => member.userId === userId);
}

/** The three sync routes without a database. It passes the same contract suite as the backend. */
export class InMemoryServer {
  readonly tripsById = new Map<string, ServerTrip>();
  private databaseEpoch = INITIAL_DATABASE_EPOCH;
  /** Records are immutable, so each object was written at exactly one version. */
  private readonly versionByRecord = new WeakMap<TripRecord, number>();
  private readonly getTime: () => number;

  constructor(getTime = () => Date.now()) {
    this.getTime = getTime;
  }

  getTrip(tripId: string): ServerTrip {
    return this.tripsById.get(tripId) ?? UNKNOWN_TRIP;
  }

  /** `POST /sync` */
  pushOps(author: Author, body: SyncRequest): SyncResponse {
    const { data: syncRequest } = syncRequestSchema.safeParse(body);
    if (!syncRequest) {
      throw new HttpError(400, 'invalid_request');
    }
    const request = runSteps(parseChangeSets(syncRequest));
    const { tripId } = syncRequest;
    const trip = this.getTrip(tripId);
    const storedOutcomes = trip.changeSets.filter(({ authorId }) => authorId === author.id);
    const processed = runSteps(
      processSyncRequest(trip.state, request, {
        author,
        serverTime: this.getTime(),
        storedOutcomes,
      }),
    );

    const isRetry = request.ops.length > 0 && processed.newChangeSets.length === 0;
    const isNewTrip = trip.state.trip.size === 0 && isTripCreationRequest(request);
    const role = findRole(trip.state, author.id);
    if (!isRetry && role === 'viewer' && getRequiredRole(request) === 'editor') {
      this.saveChangeSets(tripId, author.id, listForbiddenChangeSets(request, storedOutcomes));
      throw new HttpError(403, 'forbidden');
    }
    if (!isRetry && !isNewTrip && !role) {
      throw new HttpError(403, 'forbidden');
    }
    this.saveState(tripId, processed.state);
    this.saveChangeSets(tripId, author.id, processed.newChangeSets);
    return { results: processed.results };
  }

  /** `GET /trips?since=` */
  listTrips(userId: string, since?: string): TripListResponse {
    const trips = [...this.tripsById].flatMap(([id, { state, version }]): TripListEntry[] => {
      const member = findMember(state, userId);
      if (!member) {
        return [];
      }
      if (findRole(state, userId)) {
        return [{ id, version, role: member.role, isRemoved: false }];
      }
      const removalReason = member.status === 'removed' ? 'member_removed' : 'trip_deleted';
      return [{ id, version: 0, role: member.role, isRemoved: true, removalReason }];
    });
    const cursor = JSON.stringify(trips);
    return {
      schemaVersion: SCHEMA_VERSION,
      databaseEpoch: this.databaseEpoch,
      cursor,
      trips: cursor === since ? [] : trips,
    };
  }

  /** `GET /trips/:id?sinceVersion=` */
  pullTrip(userId: string, tripId: string, sinceVersion = 0): TripPullResponse {
    const { state, version } = this.getTrip(tripId);
    if (!findRole(state, userId)) {
      throw new HttpError(403, 'forbidden');
    }
    const listRecords = (entity: Entity) =>
      [...state[entity].values()]
        .filter(
          (record) =>
            this.versionByRecord.get(record)! > sinceVersion &&
            canReadRecord(entity, record, userId),
        )
        .map((record) =>
          isContentWithheld(state, record, userId)
            ? { ...record, ...getErasedValues(entity) }
            : record,
        );
    const records = Object.fromEntries(ENTITIES.map((entity) => [entity, listRecords(entity)]));
    return { databaseEpoch: this.databaseEpoch, version, records: records as TripRecords };
  }

  /** `POST /sync/recovery` */
  offerRecords(author: Author, body: RecoveryRequest): RecoveryResponse {
    const request = recoveryRequestSchema.parse(body);
    const { tripId, databaseEpoch } = request;
    const trip = this.getTrip(tripId);
    const recovered = trip.recoveredVersionsByEpoch?.[databaseEpoch];
    const isSuperseded = isCopySuperseded(request, author.id, recovered);
    const serverTime = new Date(this.getTime()).toISOString();
    const recentChangeSets = trip.changeSets
      .slice(trip.restoredChangeSetCount)
      .map((recent) => ({ ...recent, undoneChangeSetId: recent.changeSet?.undoneChangeSetId }));
    const state = recoverTrip(trip.state, request, {
      author,
      serverTime,
      isSuperseded,
      recentChangeSets,
      recoveredUserIds: recovered?.recoveredUserIds,
    });
    if (!state || !findTrip(state)) {
      throw new HttpError(403, 'forbidden');
    }
    this.saveState(tripId, state);
    if (request.isLastBatch) {
      const member = { userId: author.id, isViewer: findRole(state, author.id) === 'viewer' };
      this.saveRecoveredVersion(tripId, databaseEpoch, addOfferedCopy(request, member, recovered));
    }
    return { isSuperseded };
  }

  /** Returns a function that restores the trips as they are now, and starts a new epoch. */
  createBackup() {
    const backupTrips = new Map(this.tripsById);
    const backupEpoch = this.databaseEpoch;
    return () => {
      this.tripsById.clear();
      for (const [tripId, trip] of backupTrips) {
        this.tripsById.set(tripId, { ...trip, restoredChangeSetCount: trip.changeSets.length });
        this.saveRecoveredVersion(tripId, backupEpoch, {
          version: trip.version,
          offeredBy: null,
          recoveredUserIds: [],
        });
      }
      this.databaseEpoch = this.getTimeAfter(this.databaseEpoch);
    };
  }

  /** Makes `user` an active member with `role`, without an invite. */
  setMember(tripId: string, user: Author, role: MemberRole): void {
    this.saveMember(tripId, user, { role, status: 'active' });
  }

  removeMember(tripId: string, user: Author): void {
    this.saveMember(tripId, user, { status: 'removed' });
  }

  /** A fake clock may not have advanced since `earlierTime`. */
  private getTimeAfter(earlierTime: string) {
    return new Date(Math.max(this.getTime(), Date.parse(earlierTime) + 1 || 0)).toISOString();
  }

  private saveRecoveredVersion(tripId: string, epoch: string, recovered: RecoveredVersion) {
    const trip = this.getTrip(tripId);
    const recoveredVersionsByEpoch = { ...trip.recoveredVersionsByEpoch, [epoch]: recovered };
    this.tripsById.set(tripId, { ...trip, recoveredVersionsByEpoch });
  }

  private saveMember(tripId: string, user: Author, changes: Partial<TripMember>) {
    const { state } = this.getTrip(tripId);
    const member = findMember(state, user.id) ?? {
      ...state.tripMember.get(tripId)!,
      id: createId(),
      userId: user.id,
      inviteEmail: user.email,
      displayName: user.displayName,
    };
    this.saveState(
      tripId,
      upsertRecords(state, {
        tripMember: [{ ...member, ...changes, updatedAt: this.getTimeAfter(member.updatedAt) }],
      }),
    );
  }

  saveState(tripId: string, nextState: TripState) {
    const trip = this.getTrip(tripId);
    const state = stampVisibility(trip.state, nextState, new Date(this.getTime()).toISOString());
    const version = state === trip.state ? trip.version : trip.version + 1;
    ENTITIES.flatMap((entity): TripRecord[] => [...state[entity].values()])
      .filter((record) => !this.versionByRecord.has(record))
      .forEach((record) => this.versionByRecord.set(record, version));
    this.tripsById.set(tripId, { ...trip, state, version });
  }

  private saveChangeSets(tripId: string, authorId: string, changeSets: ProcessedChangeSet[]) {
    const trip = this.getTrip(tripId);
    const newChangeSets = changeSets.map((changeSet) => ({ ...changeSet, authorId }));
    this.tripsById.set(tripId, { ...trip, changeSets: [...trip.changeSets, ...newChangeSets] });
  }
}
