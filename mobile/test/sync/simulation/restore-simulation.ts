import { listLiveRecords, type ProcessedChangeSet } from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import type { SavedChangeSet, SimulationHistory } from './find-lost-edits';
import type { SeededRandom } from './seeded-random';
import { Simulation } from './simulation';

function buildConflictNotice(readerId: string, conflict: object) {
  return { kind: 'conflict', readerId, conflict: { ...conflict, loser: 'submitted' } };
}

function buildSetNotices({ authorId, ops }: SavedChangeSet) {
  return ops.map(({ entity, id, after }) =>
    buildConflictNotice(authorId, { entity, id, lostValues: after }),
  );
}

/** A restore's notice goes to whoever held the value, so it counts as a conflict for either user. */
function convertRestoreNotices({ notices }: SimulationHistory) {
  return notices
    .filter(({ reason }) => reason === 'server_restored')
    .flatMap(({ edits }) => edits)
    .filter(({ records }) => records.length > 0)
    .flatMap(({ description, records: [{ id, values }] }) => {
      const conflict = { entity: description.label.entity, id, lostValues: values };
      return [OWNER, COMPANION].map((user) => buildConflictNotice(user.id, conflict));
    });
}

/** A set that applied before the restore can be refused when it is sent again, with its values. */
function convertRefusalNotices({ notices, savedChangeSets }: SimulationHistory) {
  const refusedIds = notices.flatMap(({ edits = [] }) => edits.map((edit) => edit.changeSetId));
  return savedChangeSets.filter(({ id }) => refusedIds.includes(id)).flatMap(buildSetNotices);
}

/** Also backs the server up at one random step, and restores that backup at a later one. */
export class RestoreSimulation extends Simulation {
  private readonly backupStepIndex: number;
  private readonly restoreStepIndex: number;
  private stepIndex = 0;
  private restoreBackup = () => {};
  private logBeforeRestore: readonly ProcessedChangeSet[] = [];
  private pulledRecordsJson = '';
  private unpulledNotices: SimulationHistory['notices'] = [];

  constructor(random: SeededRandom, stepCount: number) {
    super(random);
    this.restoreStepIndex = random.getInteger(stepCount);
    this.backupStepIndex = random.getInteger(this.restoreStepIndex + 1);
  }

  override async runStep() {
    if (this.stepIndex === this.backupStepIndex) {
      this.restoreBackup = this.backend.server.createBackup();
    }
    if (this.stepIndex === this.restoreStepIndex) {
      await this.restoreServer();
    }
    this.stepIndex += 1;
    await super.runStep();
  }

  override getHistory(): SimulationHistory {
    const history = super.getHistory();
    const { restoredChangeSetCount } = this.backend.server.getTrip(this.tripId);
    const laterLog = history.serverLog.slice(restoredChangeSetCount);
    // A set that no phone had pulled was sent again, and only its second result counts.
    const earlierLog = this.logBeforeRestore.filter(
      ({ id }) => this.pulledRecordsJson.includes(id) || !laterLog.some((set) => set.id === id),
    );
    return {
      ...history,
      serverLog: [...earlierLog, ...laterLog],
      notices: [
        ...history.notices,
        ...convertRestoreNotices(history),
        ...convertRefusalNotices(history),
        ...this.unpulledNotices,
        ...this.listUndoneNotices(history),
      ],
    };
  }

  /** A copy can hold an undo's effect but never its id, so the log may show only its rejection. */
  private listUndoneNotices({ savedChangeSets }: SimulationHistory) {
    const undoneIds = this.logBeforeRestore
      .filter(({ status }) => status === 'applied')
      .map(({ changeSet }) => changeSet?.undoneChangeSetId);
    return savedChangeSets.filter(({ id }) => undoneIds.includes(id)).flatMap(buildSetNotices);
  }

  /** No copy tells these conflicts from an edit made on purpose; see Limits in docs/recovery.md. */
  private listUnpulledNotices() {
    const pulledIds = this.phones.flatMap(({ notices }) =>
      notices.flatMap(({ lostValueIds }) => lostValueIds ?? []),
    );
    return listLiveRecords(this.backend.getState(this.tripId).lostValue)
      .filter(({ id, kind }) => kind === 'moved' && !pulledIds.includes(id))
      .map(({ authorId, recordEntity, recordId, lostValues }) =>
        buildConflictNotice(authorId, { entity: recordEntity, id: recordId, lostValues }),
      );
  }

  /** The restarts stand for signing in again: no earlier request or token reaches the new epoch. */
  private async restoreServer() {
    this.logBeforeRestore = this.backend.server.getTrip(this.tripId).changeSets;
    const databases = this.phones.flatMap(({ platform }) => [
      ...platform.database.databasesByFileName.values(),
    ]);
    this.pulledRecordsJson = JSON.stringify(
      databases.map((database) => database.exec('SELECT json FROM records')),
    );
    this.unpulledNotices = this.listUnpulledNotices();
    this.restoreBackup();
    this.backend.expireAccessTokens();
    for (const phone of this.phones) {
      await phone.restartApp();
    }
  }
}
