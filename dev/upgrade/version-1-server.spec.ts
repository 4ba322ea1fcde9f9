import { buildSyncRequest } from '@daybyday/core';
import { describe, expect, it } from 'vitest';
import { ApiSession } from '../seed/api-session.ts';
import { openSqliteFile, SIGN_IN, startUpgradedServer, TRIP_ID } from './test/open-version-1.ts';

/** Like a version 1 app, the session sends no version header. */
async function signIn() {
  return ApiSession.authenticateUser((await startUpgradedServer()).url, SIGN_IN);
}

describe('a version 1 server after the upgrade', () => {
  it('asks no existing user to confirm their address', async () => {
    expect((await signIn()).auth.user.emailStatus).toBe('confirmed');
  });

  it('serves every record', async () => {
    const session = await signIn();

    const { records } = await session.sendRequest(`/trips/${TRIP_ID}`);

    expect(records).toMatchObject({
      trip: [{ title: 'Lisbon in June', budgetLimitMinor: 120_000 }],
      day: { length: 5 },
      place: [{ name: 'Hotel Avenida' }],
      event: { length: 3 },
      booking: { length: 2 },
      packingItem: [{ text: 'Passport' }],
      expense: [{ note: 'Dinner', amountMinor: 4_250 }],
      photo: [{ caption: 'The river' }],
      comment: [{ text: 'Board at Martim Moniz' }],
      attachment: [{ fileName: 'voucher.png' }],
      tripMember: { length: 2 },
    });
  });

  it.each([
    ['photo', 'image/jpeg'],
    ['attachment', 'image/png'],
  ])('serves the file of the %s', async (entity, expectedMime) => {
    const session = await signIn();
    const [id] = (await session.pullState(TRIP_ID))[entity].keys();

    const response = await fetch(`${session.apiUrl}/trips/${TRIP_ID}/media/${id}`, {
      headers: { Authorization: `Bearer ${session.auth.accessToken}` },
    });

    expect((await response.blob()).type).toBe(expectedMime);
  });

  it('serves the stored draft', async () => {
    const session = await signIn();

    const { replies } = await session.sendRequest(`/guide/messages?tripId=${TRIP_ID}`);

    expect(replies).toMatchObject([
      {
        message: { text: 'Day 1 is built around São Jorge Castle.' },
        proposals: { length: 8 },
        nextDayIndex: 1,
      },
    ]);
  });

  it('applies the queue of an app that was not updated', async () => {
    const session = await signIn();
    const [{ values }] = (await openSqliteFile()).exec(
      'SELECT payload FROM pending_ops ORDER BY sequence',
    );
    const changeSets = values.map(([payload]) => JSON.parse(payload));

    const { results } = await session.sendRequest(
      '/sync',
      buildSyncRequest(changeSets, new Date().toISOString()),
    );

    expect(results).toMatchObject(Array(4).fill({ status: 'applied', conflicts: [] }));
  });
});
