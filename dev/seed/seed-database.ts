import { createId } from '@daybyday/core';
import { ApiSession } from './api-session.ts';
import { buildSampleCommentOps, buildSampleListOps, buildSampleTripOps } from './sample-trip.ts';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins.ts';

function openSession(apiUrl: string, login: (typeof TEST_LOGINS)[number]): Promise<ApiSession> {
  const request = { ...login, password: TEST_PASSWORD };
  return ApiSession.authenticateUser(apiUrl, { ...request, mode: 'signIn' }).catch(() =>
    ApiSession.authenticateUser(apiUrl, { ...request, mode: 'signUp' }),
  );
}

/** Creates the test logins and their shared trip, unless the owner has had a trip already. */
export async function seedDatabase(apiUrl: string, inboxUrl: string): Promise<void> {
  const [owner, editor, viewer] = await Promise.all(
    TEST_LOGINS.map((login) => openSession(apiUrl, login)),
  );
  const { trips } = await owner.sendRequest<{ trips: unknown[] }>('/trips');
  if (trips.length > 0) {
    return;
  }
  const tripId = createId();
  await owner.pushOps(tripId, buildSampleTripOps(tripId));
  await owner.addCompanion(tripId, editor, 'editor', inboxUrl);
  await owner.pushOps(tripId, buildSampleListOps(await owner.pullState(tripId)));
  await editor.pushOps(tripId, buildSampleCommentOps(await editor.pullState(tripId)));
  await owner.addCompanion(tripId, viewer, 'viewer', inboxUrl);
}
