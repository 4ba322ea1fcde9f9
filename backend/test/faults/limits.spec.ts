import { createId, MAX_ATTACHMENTS_PER_MESSAGE, MAX_OPS_PER_CHANGE_SET } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createTrip } from '../support/test-trips.ts';
import { pushOpsJson } from './support/push-ops-json.ts';

const LONG_ARRAY = Array(200_000).fill(0);

const server = await startTestServer();
const user = await server.createUser();
const { tripId } = await createTrip(user);
afterAll(server.stopServer);

function buildPhotoOps(opCount: number) {
  return Array.from({ length: opCount }, () => ({
    op: 'create',
    entity: 'photo',
    id: createId(),
    after: {},
  }));
}

describe('limits', () => {
  it('refuse a JSON body over 100 kB outside POST /sync', async () => {
    const response = await server.http.post('/auth/email').send({ email: 'x'.repeat(100_000) });

    expect(response.body).toMatchObject({ statusCode: 413, errorCode: 'too_large' });
  });

  it('refuse a sync request of a million values', async () => {
    const response = await pushOpsJson(user, tripId, JSON.stringify(Array(1_000_000).fill({})));

    expect(response.body).toMatchObject({ statusCode: 413, errorCode: 'too_large' });
  });

  it('refuse a guide message with too many attachments', async () => {
    const attachmentIds = Array.from({ length: MAX_ATTACHMENTS_PER_MESSAGE + 1 }, () => createId());

    const response = await user.http.post('/guide').send({ tripId, attachmentIds });

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_request' });
  });

  it.each([
    [MAX_OPS_PER_CHANGE_SET, 'applied'],
    [MAX_OPS_PER_CHANGE_SET + 1, 'rejected'],
  ])('leave a change set of %i ops %s', async (opCount, status) => {
    const response = await pushOpsJson(user, tripId, JSON.stringify(buildPhotoOps(opCount)));

    expect(response.body.results).toMatchObject([{ status }]);
  });

  it('refuse a sync request for its length, without validating each item', async () => {
    const sentAt = new Date().toISOString();

    const response = await user.http.post('/sync').send({ tripId, sentAt, ops: LONG_ARRAY });

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining('<=500 items'),
    });
  });

  it.each([
    ['trip', 'interests'],
    ['expense', 'splitMemberIds'],
    ['event', 'childIds'],
  ])('reject an op whose %s has too many %s', async (entity, fieldName) => {
    const op = { op: 'delete', entity, id: createId(), before: { [fieldName]: LONG_ARRAY } };

    const response = await pushOpsJson(user, tripId, JSON.stringify([op]));

    expect(response.body.results).toMatchObject([{ errorCode: 'invalid_change_set' }]);
  });
});
