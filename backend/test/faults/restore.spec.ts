import { canPullIncrementally } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { finishRestore } from '../../src/database/finish-restore.ts';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { startAccountsServer } from '../support/accounts-server.ts';
import { createAccount, createClient, signIn } from '../support/test-accounts.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { listTrips } from '../support/test-members.ts';
import { createTrip, pushChangeSets } from '../support/test-trips.ts';
import { runSql } from './support/database-locks.ts';
import { buildItemEdit, pullItemTexts, pushItem } from './support/packing-edits.ts';

const database = await createTestDatabase();
await migrateDatabase(database.url);
const server = await startAccountsServer({ DATABASE_URL: database.url });
afterAll(async () => {
  await server.stopServer();
  await database.dropDatabase();
});

async function finishRestoreAndSignIn(user) {
  await finishRestore(database.url);
  Object.assign(user, createClient(server, (await signIn(server, user.email)).body));
}

describe('finishRestore', () => {
  it.each([2, 102, 1_000_000])(
    'makes a version 1 app at trip version %i replace its copy',
    async (deviceVersion) => {
      const user = await createAccount(server);
      await createTrip(user);

      await finishRestoreAndSignIn(user);

      const [{ version }] = await listTrips(user);
      expect(version).toBeGreaterThan(deviceVersion);
      expect(canPullIncrementally(deviceVersion, version)).toBe(false);
    },
  );

  it('leaves a trip whole and editable', async () => {
    const user = await createAccount(server);
    const { tripId } = await createTrip(user);
    await pushItem(user, tripId, 'Before');

    await finishRestoreAndSignIn(user);
    await pushItem(user, tripId, 'After');

    expect(await pullItemTexts(user, tripId)).toEqual(['After', 'Before']);
  });

  it('makes a running server discard the cached records that the database lost', async () => {
    const user = await createAccount(server);
    const { tripId } = await createTrip(user);
    const edit = buildItemEdit(tripId, 'Hat');
    await pushChangeSets(user, [edit]).expect(200);
    await runSql(
      database.url,
      `DELETE FROM packing_items WHERE trip_id = '${tripId}';
       DELETE FROM change_sets WHERE id = '${edit.id}';
       UPDATE trips SET version = 1 WHERE id = '${tripId}'`,
    );

    await finishRestoreAndSignIn(user);
    await pushChangeSets(user, [edit]).expect(200);

    expect(await pullItemTexts(user, tripId)).toEqual(['Hat']);
  });
});
