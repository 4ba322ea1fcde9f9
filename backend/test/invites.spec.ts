import { MAX_TRIP_MEMBERS } from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { startAccountsServer } from './support/accounts-server.ts';
import { createEmail } from './support/test-accounts.ts';
import { createSharedTrip, redeemCode } from './support/test-members.ts';
import { createMember } from './support/test-trips.ts';

const server = await startAccountsServer();
afterAll(server.stopServer);

describe('invite', () => {
  it('adds a pending member with the normalised address', async () => {
    const trip = await createSharedTrip(server);

    const response = await trip.sendInvite(' Sam@Example.com ', 'viewer');

    expect(response.body).toMatchObject({
      inviteEmail: 'sam@example.com',
      userId: null,
      role: 'viewer',
      status: 'pending',
    });
    expect(await trip.listCompanions()).toMatchObject([response.body]);
  });

  it('rejects the address of an active or a pending member', async () => {
    const trip = await createSharedTrip(server);
    const { email } = await trip.createInvite();

    expect((await trip.sendInvite(email)).body.errorCode).toBe('already_member');
    expect((await trip.sendInvite(trip.owner.email)).body.errorCode).toBe('already_member');
  });

  it('rejects the owner role', async () => {
    const { owner, path } = await createSharedTrip(server);

    const response = await owner.http
      .post(`${path}/invites`)
      .send({ email: createEmail(), role: 'owner' });

    expect(response.status).toBe(400);
  });

  it('adds one member for concurrent invites to one address', async () => {
    const trip = await createSharedTrip(server);
    const email = createEmail();

    await Promise.all([trip.sendInvite(email), trip.sendInvite(email)]);

    expect(await trip.listCompanions()).toHaveLength(1);
  });

  it('keeps the member limit under concurrent invites', async () => {
    const trip = await createSharedTrip(server);
    for (let memberCount = 1; memberCount < MAX_TRIP_MEMBERS - 1; memberCount++) {
      await createMember(server, trip.tripId, 'viewer');
    }

    const responses = await Promise.all([1, 2].map(() => trip.sendInvite(createEmail())));

    expect(responses.map(({ body }) => body.errorCode).sort()).toEqual([
      'too_many_members',
      undefined,
    ]);
  });
});

describe('invite mail', () => {
  it("keeps the user's text as text", async () => {
    const trip = await createSharedTrip(server, {
      title: '<b>Fish & chips</b>',
      ownerName: '<i>Al</i>',
    });

    const [message] = server.listMessages((await trip.createInvite()).email);

    expect(message.subject).toBe('<i>Al</i> invited you to “<b>Fish & chips</b>”');
    expect(message.text).toContain(message.subject);
    expect(message.html).toContain('&lt;b&gt;Fish &amp; chips&lt;/b&gt;');
    expect(message.html).not.toMatch(/<[bi]>/);
  });

  it('keeps a title with a line break on one subject line', async () => {
    const trip = await createSharedTrip(server, { title: 'Lisbon\r\nBcc: kim@example.com' });

    const { email } = await trip.createInvite();

    expect(server.listMessages(email)).toMatchObject([
      { to: [email], subject: 'Alex invited you to “Lisbon Bcc: kim@example.com”' },
    ]);
  });

  it('links to a page that opens the app', async () => {
    const { email, code } = await (await createSharedTrip(server)).createInvite();
    const [, linkPath] =
      server.listMessages(email)[0].html.match(/href="https:\/\/api\.example\.com(.+?)"/) ?? [];

    const response = await server.http.get(linkPath).expect('Content-Type', /html/);

    expect(response.text).toContain(`href="daybyday://join/${code}"`);
  });

  it.each(['', '?code=ABCDE-', '?code=%22%3E%3Cb%3E', '?code=A&code=B'])(
    'explains the damaged link /invite%s',
    async (query) => {
      const response = await server.http.get(`/invite${query}`);

      expect(response.text).toContain('This link is incomplete');
    },
  );
});

describe('resend', () => {
  async function createResentInvite() {
    const trip = await createSharedTrip(server);
    const { memberId, email, code } = await trip.createInvite();
    await trip.owner.http.post(`${trip.path}/members/${memberId}/resend`).expect(204);
    return { first: code, second: server.getLatestCode(email) };
  }

  it('emails a new code', async () => {
    const codes = await createResentInvite();

    expect(codes.second).not.toBe(codes.first);
  });

  it.each([
    ['first', 'second'],
    ['second', 'first'],
  ] as const)(
    'admits one person with the %s code, and then nobody with the %s',
    async (usedCode, otherCode) => {
      const codes = await createResentInvite();

      await redeemCode(await server.createUser(), codes[usedCode]).expect(200);

      expect((await redeemCode(await server.createUser(), codes[otherCode])).status).toBe(400);
    },
  );

  it('is rejected for a member who has joined', async () => {
    const trip = await createSharedTrip(server);
    const { memberId } = await trip.addCompanion();

    const response = await trip.owner.http.post(`${trip.path}/members/${memberId}/resend`);

    expect(response.body.errorCode).toBe('already_member');
  });
});

describe('revocation', () => {
  it('removes the pending member', async () => {
    const trip = await createSharedTrip(server);

    await trip.removeMember((await trip.createInvite()).memberId).expect(204);

    expect(await trip.listCompanions()).toEqual([]);
  });

  it('invalidates the code, even after the address is invited again', async () => {
    const trip = await createSharedTrip(server);
    const { memberId, email, code } = await trip.createInvite();

    await trip.removeMember(memberId);
    await trip.createInvite('editor', email);

    expect((await redeemCode(await server.createUser(), code)).status).toBe(400);
  });
});
