import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { DatabaseService } from '../src/database/database.service.ts';
import { guideUsage } from '../src/guide/quota/guide-usage.table.ts';
import { FakeGuideModel } from './support/fake-guide-model.ts';
import { openConversation, startConversation } from './support/test-guide.ts';
import { loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

const guideModel = new FakeGuideModel();
const options = { adapters: { guideModel }, environment: { GUIDE_DAILY_QUOTA: '1' } };
const server = await startTestServer(options);
afterAll(server.stopServer);

async function startExhaustedConversation() {
  const conversation = await startConversation(server);
  await conversation.askGuide();
  return conversation;
}

describe('the daily guide quota', () => {
  it('refuses a request beyond it', async () => {
    const { sendRequest } = await startExhaustedConversation();

    expect((await sendRequest()).body).toMatchObject({
      statusCode: 429,
      errorCode: 'guide_quota_exceeded',
    });
  });

  it('counts a whole draft once', async () => {
    await loadTestGazetteer();

    expect(await (await startConversation(server)).draftTrip()).toHaveLength(3);
  });

  it('is counted per user', async () => {
    await startExhaustedConversation();

    expect((await (await startConversation(server)).sendRequest()).status).toBe(200);
  });

  it('is not used up by a failed request', async () => {
    const { sendRequest } = await startConversation(server);
    vi.spyOn(guideModel, 'generateReply').mockRejectedValueOnce(new Error('Overloaded'));
    await sendRequest().expect(503);

    expect((await sendRequest()).status).toBe(200);
  });

  it('starts again on another day', async () => {
    const { sendRequest, user } = await startExhaustedConversation();
    const { orm } = server.application.get(DatabaseService);

    await orm.update(guideUsage).set({ date: '2000-01-01' }).where(eq(guideUsage.userId, user.id));

    expect((await sendRequest()).status).toBe(200);
  });

  it('holds for concurrent requests to two servers', async ({ onTestFinished }) => {
    const secondServer = await startTestServer(options);
    onTestFinished(secondServer.stopServer);
    const first = await startConversation(server);
    const http = supertest.agent(secondServer.url).auth(first.user.accessToken, { type: 'bearer' });
    const second = openConversation({ ...first.user, http }, first.tripId);

    const responses = await Promise.all(
      [first, second, first, second].map(({ sendRequest }) => sendRequest()),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429]);
  });
});
