import { ChangeSetRejection, createId, type TripState } from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import { UserFacingError } from '../../../src/api/errors';
import type { CommitRequest } from '../../../src/database/trip-store';
import { buildLostValueOps, canApplyLostValues, combineTexts } from '../../../src/sync/lost-values';
import { FakeBackend } from '../../fake-backend';
import { FakeClock } from '../fake-clock';
import { DROP_REQUEST, DROP_RESPONSE, respondWith } from '../request-faults';
import { FORWARD_ALL, TestPhone, type RequestInterceptor } from '../test-phone';
import type { SavedChangeSet, SimulationHistory } from './find-lost-edits';
import { buildRandomOps } from './random-edits';
import type { SeededRandom } from './seeded-random';

const MAX_CLOCK_SKEW_MS = 3_600_000;
const MAX_LATENCY_MS = 2_000;
const MAX_REPEAT_DELAY_MS = 60_000;
const MAX_PAUSE_MS = 12_000;
/** Covers a repeated request, the longest retry delay twice, and the poll that follows. */
const RECOVERY_TIME_MS = 210_000;

type PhoneAction = (phone: TestPhone) => unknown;

function expandWeights<Item>(weightedItems: [number, Item][]): Item[] {
  return weightedItems.flatMap(([weight, item]) => Array(weight).fill(item));
}

/** Three phones edit one trip through a faulty network. Only the engine decides when to sync. */
export class Simulation {
  readonly tripId = createId();
  readonly clock = new FakeClock();
  readonly backend = new FakeBackend(this.clock.getTime);
  readonly phones = [0, 1, 2].map(() => new TestPhone(this.backend, this.clock));
  private readonly random: SeededRandom;
  private readonly savedChangeSets: SavedChangeSet[] = [];
  private readonly handledNotices: SimulationHistory['notices'] = [];
  /** Per phone, the state when its form opened. */
  private readonly formStates = new Map<TestPhone, TripState>();
  private readonly requestedUndoIds = new Set<string>();

  private readonly actions = expandWeights<PhoneAction>([
    [
      24,
      (phone) =>
        this.commitEdit(phone, { buildOps: (state) => buildRandomOps(state, this.random) }),
    ],
    [8, (phone) => this.saveAndReopenForm(phone)],
    [5, (phone) => this.undoEdit(phone)],
    [4, (phone) => this.handleNotice(phone)],
    [7, () => this.clock.advanceTime(this.random.getInteger(MAX_PAUSE_MS))],
    [4, (phone) => phone.setOnline(!phone.platform.network.isOnline)],
    [2, (phone) => phone.restartApp()],
    [2, (phone) => phone.platform.database.failNextWrite()],
    [1, () => this.backend.expireAccessTokens()],
    [1, () => this.changeCompanionRole()],
  ]);

  private readonly requestFaults = expandWeights<RequestInterceptor>([
    [12, FORWARD_ALL],
    [1, DROP_REQUEST],
    [2, DROP_RESPONSE],
    [1, respondWith(503, '{"errorCode":"service_unavailable"}')],
    [1, (config, forwardRequest) => this.repeatRequestLater(config, forwardRequest)],
  ]);

  constructor(random: SeededRandom) {
    this.random = random;
  }

  async startPhones() {
    this.backend.addTrip({
      id: this.tripId,
      events: [{ startTime: '10:00', place: {} }, { booking: {} }, { dayIndex: 2 }],
    });
    this.backend.server.setMember(this.tripId, COMPANION, 'editor');
    for (const phone of this.phones) {
      phone.clockOffsetMs = this.random.getInteger(2 * MAX_CLOCK_SKEW_MS) - MAX_CLOCK_SKEW_MS;
      await phone.signIn(this.getUser(phone));
      await this.openForm(phone);
      phone.interceptRequest = this.sendWithFaults;
    }
  }

  async runStep() {
    try {
      await this.random.pickItem(this.actions)(this.random.pickItem(this.phones));
    } catch (error) {
      // The user is told at once that such an edit was not saved.
      if (!(error instanceof UserFacingError || error instanceof ChangeSetRejection)) {
        throw error;
      }
    }
  }

  async endFaults() {
    for (const phone of this.phones) {
      phone.interceptRequest = FORWARD_ALL;
      await phone.setOnline(true);
    }
    await this.clock.advanceTime(RECOVERY_TIME_MS);
  }

  getHistory(): SimulationHistory {
    const { state, changeSets } = this.backend.server.getTrip(this.tripId);
    return {
      savedChangeSets: this.savedChangeSets,
      requestedUndoIds: this.requestedUndoIds,
      notices: [...this.handledNotices, ...this.phones.flatMap((phone) => this.listNotices(phone))],
      serverLog: changeSets,
      finalState: state,
    };
  }

  /** Frees the memory of sql.js, which the garbage collector does not. */
  closeDatabases() {
    for (const { platform } of this.phones) {
      platform.database.databasesByFileName.forEach((database) => database.close());
    }
  }

  /** The owner uses two of the phones, and the companion the third. */
  getUser(phone: TestPhone) {
    return this.phones.indexOf(phone) < 2 ? OWNER : COMPANION;
  }

  private listNotices(phone: TestPhone) {
    return phone.notices.map((notice) => ({ ...notice, readerId: this.getUser(phone).id }));
  }

  private async commitEdit(phone: TestPhone, request: Omit<CommitRequest, 'description'>) {
    let edit: Pick<SavedChangeSet, 'ops' | 'state' | 'seenState'>;
    const id = await phone.trips.commitChangeSet(this.tripId, {
      ...request,
      description: { code: 'text', text: 'Edited' },
      buildOps: (state, plan) => {
        edit = { ops: request.buildOps(state, plan), state, seenState: request.baseState ?? state };
        return edit.ops;
      },
    });
    if (id) {
      this.savedChangeSets.push({
        ...edit!,
        id,
        authorId: this.getUser(phone).id,
      });
    }
  }

  private async openForm(phone: TestPhone) {
    this.formStates.set(phone, (await phone.trips.loadTrip(this.tripId))!.state);
  }

  private async saveAndReopenForm(phone: TestPhone) {
    await this.commitEdit(phone, {
      baseState: this.formStates.get(phone),
      buildOps: (state) => buildRandomOps(state, this.random, true),
    });
    await this.openForm(phone);
  }

  private async undoEdit(phone: TestPhone) {
    const { undoableChange } = (await phone.trips.loadTrip(this.tripId))!;
    const result = await phone.trips.undoLatestChange(this.tripId);
    if (result.status === 'undone') {
      this.requestedUndoIds.add(undoableChange!.id);
    } else if (result.status === 'blocked') {
      await phone.trips.skipChange(this.tripId, result.changeSetId);
    }
  }

  /** Dismisses a notice, restores its values or keeps both texts. */
  private async handleNotice(phone: TestPhone) {
    const notice = this.random.pickItem(this.listNotices(phone));
    if (!notice) {
      return;
    }
    this.handledNotices.push(notice);
    const choice = this.random.pickItem(['dismiss', 'restore', 'restore', 'combine']);
    if (notice.kind !== 'conflict' || choice === 'dismiss') {
      return phone.userData.notices.dismissNotices([notice]);
    }
    const { conflict, lostValueIds } = notice;
    await this.commitEdit(phone, {
      dismissedIds: lostValueIds,
      buildOps: (state) => {
        const lostValues =
          (choice === 'combine' && combineTexts(state, conflict)) || conflict.lostValues;
        return canApplyLostValues(state, conflict)
          ? buildLostValueOps(state, { ...conflict, lostValues })
          : [];
      },
    });
  }

  private changeCompanionRole() {
    const role = this.random.pickItem(['editor', 'editor', 'viewer'] as const);
    this.backend.server.setMember(this.tripId, COMPANION, role);
  }

  private waitRandomTime(maxDelayMs: number) {
    return new Promise<void>((resolve) => {
      this.clock.startTimer(resolve, this.random.getInteger(maxDelayMs));
    });
  }

  private readonly repeatRequestLater: RequestInterceptor = (config, forwardRequest) => {
    this.waitRandomTime(MAX_REPEAT_DELAY_MS).then(() =>
      Promise.allSettled([forwardRequest(config)]),
    );
    return forwardRequest(config);
  };

  private readonly sendWithFaults: RequestInterceptor = async (config, forwardRequest) => {
    await this.waitRandomTime(MAX_LATENCY_MS);
    const sendRequest = this.random.pickItem(this.requestFaults);
    return sendRequest(config, forwardRequest).finally(() => this.waitRandomTime(MAX_LATENCY_MS));
  };
}
