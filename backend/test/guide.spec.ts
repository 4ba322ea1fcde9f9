import { once } from 'node:events';
import { createId, listPlanEvents } from '@daybyday/core';
import { buildAddInput } from '@daybyday/core/test/build-proposals';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { DisabledGuideModel } from '../src/guide/disabled-guide-model.ts';
import { buildCannedReply, FakeGuideModel } from './support/fake-guide-model.ts';
import { startConversation } from './support/test-guide.ts';
import { createAttachment } from './support/test-media.ts';
import { loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';
import { pullState } from './support/test-trips.ts';

const guideModel = new FakeGuideModel();
const server = await startTestServer({ adapters: { guideModel } });
beforeAll(loadTestGazetteer);
afterAll(server.stopServer);
beforeEach(() => {
  guideModel.buildReply = buildCannedReply;
});

describe('POST /guide', () => {
  it('returns proposals and leaves the trip as it is', async () => {
    const { askGuide, user, tripId, state } = await startConversation(server);

    const { proposals } = await askGuide();

    expect(proposals).toHaveLength(3);
    expect(await pullState(user, tripId)).toEqual(state);
  });

  it.each([
    ['101 events on one day', 101, 1],
    ['1,201 events', 1_201, 20],
  ])('refuses a trip with %s', async (_name, length, dayCount) => {
    const events = Array.from({ length }, (_, index) => ({ dayIndex: index % dayCount }));
    const { sendRequest } = await startConversation(server, { dayCount, events });

    expect((await sendRequest()).body.errorCode).toBe('guide_trip_too_large');
  });

  it('returns proposals of which any subset can be applied', async () => {
    const { askGuide, applyProposals } = await startConversation(server);
    const { proposals } = await askGuide();

    const plan = await applyProposals(proposals.slice(1));

    expect(listPlanEvents(plan).map(({ title }) => title)).toEqual([
      'Coffee break',
      'Evening stroll',
    ]);
  });

  it("takes a place's hours from the gazetteer, under any of its names", async () => {
    const proposalInput = buildAddInput(
      { startTime: '20:00' },
      { place: { name: 'Torre de Belem' } },
    );
    guideModel.buildReply = () => ({ text: 'It is open late.', proposalInputs: [proposalInput] });

    const { proposals } = await (await startConversation(server)).askGuide();

    expect(proposals).toMatchObject([
      {
        payload: { place: { name: 'Belém Tower' } },
        warnings: [expect.stringContaining('Closes')],
      },
    ]);
  });

  it('flags a place that the model invented', async () => {
    const proposalInput = buildAddInput(
      {},
      { place: { id: 'place:invented', name: 'Belém Sky Tower' } },
    );
    guideModel.buildReply = () => ({ text: 'Try this.', proposalInputs: [proposalInput] });

    const { proposals } = await (await startConversation(server)).askGuide();

    expect(proposals[0].warnings).toEqual(['Place not found']);
  });

  it('says that it left out a draft that could never be applied', async () => {
    const proposalInput = { action: 'remove', eventId: createId(), reason: '' } as const;
    guideModel.buildReply = () => ({ text: 'Skip it.', proposalInputs: [proposalInput] });

    const reply = await (await startConversation(server)).askGuide();

    expect(reply).toMatchObject({
      proposals: [],
      message: { text: expect.stringContaining('left out one') },
    });
  });

  it("gives the model the climate of the trip's month", async () => {
    await (await startConversation(server)).askGuide();

    expect(guideModel.requests.at(-1)?.climate).toMatchObject([
      { cityName: 'Lisbon', monthName: 'June' },
    ]);
  });

  it('sends an attachment to the booking import', async () => {
    const { askGuide, user, tripId } = await startConversation(server);
    const attachmentIds = [await createAttachment(user, tripId, 'Nothing to see here')];

    const { message } = await askGuide({ attachmentIds });

    expect(message.text).toContain("Couldn't read this booking");
  });

  it.each([
    ['an empty message', { text: '  ' }],
    ['a message over 2,000 characters', { text: 'a'.repeat(2_001) }],
    ['a draft from a day after the trip', { draftFromDayIndex: 3 }],
  ])('refuses %s', async (_, request) => {
    const response = await (await startConversation(server)).sendRequest(request);

    expect(response.body.errorCode).toBe('invalid_request');
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Overloaded'))],
    ['returns no text', () => ({ text: '', proposalInputs: [] })],
    ['returns text that cannot be stored', () => ({ text: 'a\0', proposalInputs: [] })],
  ])('is unavailable and stores nothing when the model %s', async (_, buildReply) => {
    guideModel.buildReply = buildReply;
    const { sendRequest, listReplies } = await startConversation(server);

    const response = await sendRequest();

    expect(response.body).toMatchObject({ statusCode: 503, errorCode: 'guide_unavailable' });
    expect(await listReplies()).toEqual([]);
  });

  it("aborts the model's work when the client disconnects", async () => {
    const request = (await startConversation(server)).sendRequest();
    const onAbort = vi.fn();
    guideModel.buildReply = async ({ signal }) => {
      request.abort();
      await once(signal, 'abort').then(onAbort);
      throw signal.reason;
    };

    await expect(request).rejects.toThrow();

    await expect.poll(() => onAbort, { timeout: 10_000 }).toHaveBeenCalled();
  });

  it('is unavailable on a server without a key', async ({ onTestFinished }) => {
    const keylessServer = await startTestServer({
      adapters: { guideModel: new DisabledGuideModel() },
    });
    onTestFinished(keylessServer.stopServer);

    const response = await (await startConversation(keylessServer)).sendRequest();

    expect(response.body.errorCode).toBe('guide_unavailable');
  });
});
