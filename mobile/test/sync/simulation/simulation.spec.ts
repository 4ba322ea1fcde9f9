import { checkSeed, listSeeds } from './check-seed';

it.each(listSeeds())('converges and loses no edit with seed %i', async (seed) => {
  const history = await checkSeed(seed);

  expect(history.savedChangeSets).not.toHaveLength(0);
});
