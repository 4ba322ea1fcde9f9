import {
  buildApplyOps,
  getTripPlan,
  type GuideRequest,
  type GuideResponse,
  type Proposal,
} from '@daybyday/core';
import type { TripInput } from '@daybyday/core/test/build-trip';
import type { TestServer, TestUser } from './test-server.ts';
import { createTrip, pullState, pushOps } from './test-trips.ts';

export function openConversation(user: TestUser, tripId: string) {
  function sendRequest(request: Partial<GuideRequest> = { text: 'Any ideas?' }) {
    return user.http.post('/guide').send({ tripId, ...request });
  }

  async function askGuide(request?: Partial<GuideRequest>): Promise<GuideResponse> {
    return (await sendRequest(request).expect(200)).body;
  }

  async function listReplies(): Promise<GuideResponse[]> {
    return (await user.http.get('/guide/messages').query({ tripId }).expect(200)).body.replies;
  }

  /** Follows a draft or an import to its end, as the app does. */
  async function draftTrip(
    request: Partial<GuideRequest> = { draftFromDayIndex: 0 },
  ): Promise<GuideResponse[]> {
    const reply = await askGuide(request);
    if (reply.nextImportOffset) {
      return [reply, ...(await draftTrip({ importOffset: reply.nextImportOffset }))];
    }
    const draftFromDayIndex = reply.nextDayIndex;
    return [reply, ...(draftFromDayIndex === null ? [] : await draftTrip({ draftFromDayIndex }))];
  }

  /** Returns the resulting plan. */
  async function applyProposals(proposals: Proposal[]) {
    const cards = proposals.map((proposal) => ({ proposal, status: 'approved' as const }));
    await pushOps(user, tripId, buildApplyOps(await pullState(user, tripId), cards)).expect(200);
    return getTripPlan(await pullState(user, tripId));
  }

  return { user, tripId, sendRequest, askGuide, listReplies, draftTrip, applyProposals };
}

/** Creates a user with a trip of their own. */
export async function startConversation(server: TestServer, input?: TripInput) {
  const user = await server.createUser();
  const { tripId, state } = await createTrip(user, input);
  return { ...openConversation(user, tripId), state };
}
