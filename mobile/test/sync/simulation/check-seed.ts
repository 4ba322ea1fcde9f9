import assert from 'node:assert/strict';
import { EMPTY_TRIP_STATE, listLiveRecords, listPlanEvents, upsertRecords } from '@daybyday/core';
import { dequal } from 'dequal';
import { findLostEdits } from './find-lost-edits';
import { RestoreSimulation } from './restore-simulation';
import { SeededRandom } from './seeded-random';
import { Simulation } from './simulation';

const STEP_COUNT = 60;
/** Every seed that is a multiple of this also restores the server. */
const RESTORE_SEED_INTERVAL = 4;

export function listSeeds() {
  const firstSeed = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
  const seedCount = Number(process.env.SIMULATION_SEED_COUNT ?? 20);
  return Array.from({ length: seedCount }, (_, index) => firstSeed + index);
}

async function assertConvergence(simulation: Simulation) {
  const { backend, phones, tripId } = simulation;
  for (const [index, phone] of phones.entries()) {
    const { state, plan } = (await phone.trips.loadTrip(tripId))!;
    assert.equal(phone.summaries[0].pendingCount, 0, `Phone ${index} still has pending ops`);
    const { records } = backend.server.pullTrip(simulation.getUser(phone).id, tripId);
    assert.ok(
      dequal(state, upsertRecords(EMPTY_TRIP_STATE, records)),
      `Phone ${index} differs from the server`,
    );
    assert.equal(
      listPlanEvents(plan).length,
      listLiveRecords(state.event).length,
      'A live event is not on a live day',
    );
  }
}

async function checkSimulation(simulation: Simulation) {
  await simulation.startPhones();
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await simulation.runStep();
  }
  await simulation.endFaults();
  await assertConvergence(simulation);

  for (const phone of simulation.phones) {
    await phone.setOnline(false);
    await phone.restartApp();
  }
  await assertConvergence(simulation);

  const history = simulation.getHistory();
  const lostEdits = findLostEdits(history);
  assert.equal(lostEdits.length, 0, `Lost edits: ${lostEdits.join('; ')}`);
  return history;
}

/** Runs one history and returns it. Throws if the phones diverge or an edit is lost. */
export async function checkSeed(seed: number) {
  const random = new SeededRandom(seed);
  // Ids break ties in sorting, so a seed repeats only if they are seeded too.
  const { randomUUID } = crypto;
  crypto.randomUUID = () => random.createUuid();
  const simulation =
    seed % RESTORE_SEED_INTERVAL === 0
      ? new RestoreSimulation(random, STEP_COUNT)
      : new Simulation(random);
  try {
    return await checkSimulation(simulation);
  } finally {
    simulation.closeDatabases();
    crypto.randomUUID = randomUUID;
  }
}
