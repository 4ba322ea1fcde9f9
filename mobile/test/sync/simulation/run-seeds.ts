// Runs the simulation without Jest, which is faster for thousands of seeds.
import { checkSeed, listSeeds } from './check-seed';

const PROGRESS_INTERVAL = 250;

async function runSeeds() {
  const counts = { seeds: 0, failures: 0, edits: 0, undos: 0, conflicts: 0, refusals: 0 };
  for (const seed of listSeeds()) {
    counts.seeds += 1;
    try {
      const { savedChangeSets, requestedUndoIds, notices } = await checkSeed(seed);
      counts.edits += savedChangeSets.length;
      counts.undos += requestedUndoIds.size;
      counts.conflicts += notices.filter(({ kind }) => kind === 'conflict').length;
      counts.refusals += notices.filter(({ kind }) => kind === 'refused').length;
    } catch (error) {
      counts.failures += 1;
      console.error(`Seed ${seed}: ${error}`);
      process.exitCode = 1;
    }
    if (counts.seeds % PROGRESS_INTERVAL === 0) {
      console.log(`${counts.seeds} seeds, ${counts.failures} failures`);
    }
  }
  console.log(counts);
}

runSeeds();
