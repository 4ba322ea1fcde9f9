import { checkSeed, listSeeds } from './check-seed';
import { findLostEdits } from './find-lost-edits';

it.each(listSeeds())('converges and loses no edit with seed %i', async (seed) => {
  const history = await checkSeed(seed);

  expect(history.savedChangeSets).not.toHaveLength(0);
});

it('counts an edit as lost if only other users are told about it', async () => {
  const lostEdits = [];
  // Not every seed has a conflict.
  for (let seed = 1; seed <= 10 && lostEdits.length === 0; seed++) {
    const history = await checkSeed(seed);
    const notices = history.notices.map((notice) => ({ ...notice, readerId: 'another user' }));
    lostEdits.push(...findLostEdits({ ...history, notices }));
  }

  expect(lostEdits).not.toEqual([]);
});
