import { buildSyncRequest } from '@daybyday/core';
import type { TestUser } from '../../support/test-server.ts';
import { buildChangeSet } from '../../support/test-trips.ts';

/** Pushes one change set whose `ops` are `opsJson`, which the client does not validate. */
export function pushOpsJson(user: TestUser, tripId: string, opsJson: string) {
  const request = buildSyncRequest([buildChangeSet(tripId, [])], new Date().toISOString());
  const json = JSON.stringify(request).replace('"ops":[]', () => `"ops":${opsJson}`);
  return user.http.post('/sync').type('json').send(json);
}
