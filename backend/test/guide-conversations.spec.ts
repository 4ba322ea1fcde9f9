import { buildDeleteOp } from '@daybyday/core';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { DatabaseService } from '../src/database/database.service.ts';
import { guideReplies } from '../src/guide/conversation/guide-replies.table.ts';
import { findUserMember } from '../src/members/member-records.ts';
import { openConversation, startConversation } from './support/test-guide.ts';
import { startTestServer } from './support/test-server.ts';
import { createMember, pullState, pushOps } from './support/test-trips.ts';

const server = await startTestServer();
afterAll(server.stopServer);

function listStoredReplies(tripId: string) {
  const { orm } = server.application.get(DatabaseService);
  return orm.select().from(guideReplies).where(eq(guideReplies.tripId, tripId));
}

/** An editor has asked the guide once about the owner's trip. */
async function startEditorConversation() {
  const owner = await startConversation(server);
  const editor = openConversation(await createMember(server, owner.tripId, 'editor'), owner.tripId);
  return { owner, editor, tripId: owner.tripId, reply: await editor.askGuide() };
}

describe('a guide conversation', () => {
  it('is listed as it was answered, oldest first', async () => {
    const { editor, reply } = await startEditorConversation();
    const secondReply = await editor.askGuide({ draftFromDayIndex: 0 });

    expect(await editor.listReplies()).toEqual([reply, secondReply]);
  });

  it("is hidden from the trip's owner", async () => {
    const { owner } = await startEditorConversation();

    expect(await owner.listReplies()).toEqual([]);
  });

  it("is in its author's export", async () => {
    const { editor, reply } = await startEditorConversation();

    expect((await editor.user.http.get('/users/me/export')).body.guideMessages).toEqual([reply]);
  });

  it('is deleted when its author leaves the trip', async () => {
    const { editor, tripId } = await startEditorConversation();
    const member = findUserMember(await pullState(editor.user, tripId), editor.user.id);

    await editor.user.http.delete(`/trips/${tripId}/members/${member?.id}`).expect(204);

    expect(await listStoredReplies(tripId)).toEqual([]);
  });

  it("is deleted with its author's account", async () => {
    const { editor, tripId } = await startEditorConversation();

    await editor.user.http.delete('/users/me').expect(204);

    expect(await listStoredReplies(tripId)).toEqual([]);
  });

  it('is deleted with its trip', async () => {
    const { owner, tripId } = await startEditorConversation();

    await pushOps(owner.user, tripId, [buildDeleteOp(owner.state, 'trip', tripId)]);

    expect(await listStoredReplies(tripId)).toEqual([]);
  });
});

describe('POST /guide/messages/:id/report', () => {
  it('marks the reply for the operator', async () => {
    const { editor, reply, tripId } = await startEditorConversation();

    await editor.user.http
      .post(`/guide/messages/${reply.message.id}/report`)
      .send({ reason: 'offensive' })
      .expect(204);

    expect(await listStoredReplies(tripId)).toMatchObject([{ reportReason: 'offensive' }]);
  });

  it("does not find another member's reply", async () => {
    const { owner, reply } = await startEditorConversation();

    const response = await owner.user.http
      .post(`/guide/messages/${reply.message.id}/report`)
      .send({ reason: 'other' });

    expect(response.status).toBe(404);
  });
});
