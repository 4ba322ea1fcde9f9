import { LINK_KINDS } from '@daybyday/core';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { GUIDE_MODEL } from '../../src/guide/guide-model.ts';
import { startAccountsServer } from '../support/accounts-server.ts';
import { createAccount, PASSWORD, refreshSession, signIn } from '../support/test-accounts.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { createLink } from '../support/test-links.ts';
import { createAttachment, uploadFile } from '../support/test-media.ts';
import { createSharedTrip } from '../support/test-members.ts';
import { confirmReset, NEW_PASSWORD, receiveResetCode } from '../support/test-password-reset.ts';
import { runSql } from './support/database-locks.ts';
import { pushItem } from './support/packing-edits.ts';

const SECRET = 'honeymoon';

const database = await createTestDatabase();
await migrateDatabase(database.url);
const server = await startAccountsServer({ DATABASE_URL: database.url, LOG_LEVEL: 'debug' });
const trip = await createSharedTrip(server, { title: SECRET, ownerName: SECRET });
const { owner, tripId } = trip;
afterAll(async () => {
  await server.stopServer();
  await database.dropDatabase();
});
beforeEach(() => void server.logLines.splice(0));

function expectLogWithout(...secrets: string[]) {
  expect(server.logLines.map((line) => JSON.parse(line).msg)).toContain('request completed');
  for (const secret of secrets) {
    expect(server.logLines.join()).not.toContain(secret);
  }
}

async function addCheckConstraint(tableName: string, condition: string) {
  const alterSql = `ALTER TABLE ${tableName}`;
  await runSql(database.url, `${alterSql} ADD CONSTRAINT fault CHECK (${condition}) NOT VALID`);
  onTestFinished(
    async () => void (await runSql(database.url, `${alterSql} DROP CONSTRAINT fault`)),
  );
}

describe('the log', () => {
  it('has one JSON line per request', async () => {
    await owner.http.get(trip.path);

    expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
      { method: 'GET', route: '/trips/:id', statusCode: 200, durationMs: expect.any(Number) },
    ]);
  });

  it('holds no address, password, token or reset code', async () => {
    const { email, accessToken, refreshToken, http } = await createAccount(server);

    await http.get('/users/me/export').expect(200);
    await refreshSession(server, refreshToken).expect(200);
    const code = await receiveResetCode(server, email);
    await confirmReset(server, email, code).expect(200);

    expectLogWithout(email, PASSWORD, NEW_PASSWORD, accessToken, refreshToken);
    expectLogWithout(code, code.replace('-', ''));
  });

  it('holds no invite code', async () => {
    const { code, email } = await trip.addCompanion();

    await server.http.get('/invite').query({ code }).expect(200);

    expectLogWithout(SECRET, email, code, code.replace('-', ''));
  });

  it.each(LINK_KINDS)('holds no token of a %s link', async (kind) => {
    const { path, token } = await createLink(owner, tripId, { kind });

    await server.http.get(path).expect(200);

    expectLogWithout(SECRET, token);
  });

  it.each([
    ['an edit', 200, () => pushItem(owner, tripId, SECRET)],
    ['a search', 200, () => owner.http.get('/places').query({ q: SECRET })],
    ['a guide message', 200, () => owner.http.post('/guide').send({ tripId, text: SECRET })],
    ['invalid JSON', 400, () => owner.http.post('/sync').type('json').send(`{${SECRET}`)],
    ['an invalid id', 400, () => owner.http.get(`/trips/${SECRET}`)],
    ['a wrong password', 401, () => signIn(server, `${SECRET}@example.com`, SECRET)],
    ['a wrong token', 401, () => server.http.get('/trips').auth(SECRET, { type: 'bearer' })],
    [
      'a wrong identity token',
      401,
      () => server.http.post('/auth/google').send({ identityToken: SECRET }),
    ],
    ['an unknown path', 404, () => server.http.get(`/join/${SECRET}`)],
    [
      'a refused photo',
      415,
      () => uploadFile(owner, `${trip.path}/photos`, SECRET, { fileName: SECRET }),
    ],
    ['a refused email', 502, () => trip.sendInvite(`${SECRET}@example.invalid`)],
  ])('holds no text of %s', async (_name, expectedStatus, sendRequest) => {
    await sendRequest().expect(expectedStatus);

    expectLogWithout(SECRET, owner.accessToken);
  });

  it('holds no text of a damaged booking file', async () => {
    const attachmentId = await createAttachment(owner, tripId, `BEGIN:VCALENDAR\n${SECRET}`);

    await owner.http.post('/guide').send({ tripId, attachmentIds: [attachmentId] });

    expect(server.logLines.join()).toContain('booking file could not be parsed');
    expectLogWithout(SECRET);
  });

  it("holds the status of a model's error, and not the text that it quotes", async () => {
    const error = Object.assign(new Error(`Cannot plan ${SECRET}`), { status: 529 });
    vi.spyOn(server.application.get(GUIDE_MODEL), 'generateReply').mockRejectedValueOnce(error);

    await owner.http.post('/guide').send({ tripId, text: SECRET }).expect(503);

    expect(server.logLines.join()).toContain('"status":529');
    expectLogWithout(SECRET);
  });

  it.each([
    ['a constraint violation', 'false'],
    ['a data exception', 'text::integer > 0'],
    ['a syntax error', "(text || ' (')::tsquery IS NULL"],
  ])('holds no text that PostgreSQL quotes in %s', async (_name, condition) => {
    await addCheckConstraint('packing_items', condition);

    await pushItem(owner, tripId, SECRET).expect(500);

    expectLogWithout(SECRET);
  });

  it('holds no parameter of a failed Drizzle query', async () => {
    await addCheckConstraint('users', 'false');

    await owner.http.patch('/users/me').send({ displayName: SECRET }).expect(500);

    expectLogWithout(SECRET);
  });
});
