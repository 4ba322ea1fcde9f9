import { ChangeSetRejection, createId, type Op, type TripState } from '@daybyday/core';
import { COMPANION, OWNER } from '@daybyday/core/test/build-trip';
import { UserFacingError } from '../../../src/api/errors';
import { buildLostValueOps, canApplyLostValues } from '../../../src/sync/lost-values';
import { FakeBackend } from '../../fake-backend';
import { FakeClock } from '../fake-clock';
import { DROP_REQUEST, DROP_RESPONSE, respondWith } from '../request-faults';
import { FORWARD_ALL, TestPhone, type RequestInterceptor } from '../test-phone';
import type { SimulationHistory } from './find-lost-edits';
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
  private readonly savedChangeSets: SimulationHistory['savedChangeSets'] = [];
  private readonly requestedUndoIds = new Set<string>();

  private readonly actions = expandWeights<PhoneAction>([
    [30, (phone) => this.commitEdit(phone, (state) => buildRandomOps(state, this.random))],
    [5, (phone) => this.undoEdit(phone)],
    [4, (phone) => this.applyLostValues(phone)],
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

  /** The owner uses two of the phones, and the companion the third. */
  async startPhones() {
    this.backend.addTrip({
      id: this.tripId,
      events: [{ startTime: '10:00', place: {} }, { booking: {} }, { dayIndex: 2 }],
    });
    this.backend.server.setMember(this.tripId, COMPANION, 'editor');
    for (const [index, phone] of this.phones.entries()) {
      phone.clockOffsetMs = this.random.getInteger(2 * MAX_CLOCK_SKEW_MS) - MAX_CLOCK_SKEW_MS;
      await phone.signIn(index < 2 ? OWNER : COMPANION);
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
      notices: this.phones.flatMap((phone) => phone.notices),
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

  private async commitEdit(phone: TestPhone, buildOps: (state: TripState) => Op[]) {
    let ops: Op[] = [];
    const id = await phone.trips.commitChangeSet(this.tripId, {
      description: { code: 'text', text: 'Edited' },
      buildOps: (state) => {
        const allOps = buildOps(state);
        // A create that restores a tombstone repeats old values, which are not this user's edit.
        ops = allOps.filter(({ op, entity, id }) => op !== 'create' || !state[entity].has(id));
        return allOps;
      },
    });
    if (id) {
      this.savedChangeSets.push({ id, ops });
    }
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

  private async applyLostValues(phone: TestPhone) {
    const notice = this.random.pickItem(phone.notices);
    if (notice?.kind === 'conflict' && canApplyLostValues(notice.conflict)) {
      await this.commitEdit(phone, (state) => buildLostValueOps(state, notice.conflict));
    }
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
