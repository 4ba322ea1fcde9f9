import { buildDateChangeOps } from '@daybyday/core';
import { getOps } from '@daybyday/core/test/plan-summary';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startConversation } from './support/test-guide.ts';
import { loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';
import { pushOps } from './support/test-trips.ts';

const server = await startTestServer();
beforeAll(loadTestGazetteer);
afterAll(server.stopServer);

describe('the pages of a draft', () => {
  it('share one group', async () => {
    const replies = await (await startConversation(server)).draftTrip();

    expect(replies.map(({ proposals }) => proposals[0].groupId)).toEqual(
      Array(3).fill(replies[0].message.id),
    );
  });

  it('can be requested again', async () => {
    const { askGuide } = await startConversation(server);
    await askGuide({ draftFromDayIndex: 0 });
    const lostReply = await askGuide({ draftFromDayIndex: 1 });

    expect(await askGuide({ draftFromDayIndex: 1 })).toEqual(lostReply);
  });

  it('go on after the first one is applied', async () => {
    const { askGuide, applyProposals } = await startConversation(server);
    await applyProposals((await askGuide({ draftFromDayIndex: 0 })).proposals);

    expect(await askGuide({ draftFromDayIndex: 1 })).toMatchObject({
      days: [{ date: '2027-06-04' }],
    });
  });

  it('end with a message when the dates change', async () => {
    const { askGuide, user, tripId, state } = await startConversation(server);
    await askGuide({ draftFromDayIndex: 0 });
    await pushOps(
      user,
      tripId,
      getOps(
        buildDateChangeOps(state, {
          startDate: '2027-07-01',
          endDate: '2027-07-03',
          mode: 'move_plan',
        }),
      ),
    );

    expect(await askGuide({ draftFromDayIndex: 1 })).toMatchObject({
      message: { text: expect.stringContaining('stopped this draft') },
      proposals: [],
      nextDayIndex: null,
    });
  });
});

describe('a second draft', () => {
  it('leaves out the place of a rejected card', async () => {
    const { draftTrip } = await startConversation(server, { dayCount: 1 });
    const [rejected] = (await draftTrip())[0].proposals;

    const [{ proposals }] = await draftTrip({
      draftFromDayIndex: 0,
      rejectedProposalIds: [rejected.id],
    });

    expect(proposals.map(({ payload }) => payload.place?.name)).not.toContain(
      rejected.payload.place?.name,
    );
  });

  it('replaces the open cards of the first', async () => {
    const { draftTrip } = await startConversation(server, { dayCount: 1 });
    const openProposalIds = (await draftTrip())[0].proposals.map(({ id }) => id);

    const [reply] = await draftTrip({ draftFromDayIndex: 0, openProposalIds });

    expect(reply.replacedProposalIds).toEqual(openProposalIds);
  });
});
