import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Author } from '@daybyday/core';
import { JwtService } from '@nestjs/jwt';
import supertest from 'supertest';
import { inject } from 'vitest';
import type { Adapters } from '../../src/app.module.ts';
import { parseConfig } from '../../src/config/app-config.ts';
import { createApplication } from '../../src/create-application.ts';
import { readDatabaseEpoch } from '../../src/database/database-epoch.ts';
import { DatabaseService } from '../../src/database/database.service.ts';
import { DisabledPushGateway } from '../../src/push/disabled-push-gateway.ts';
import { createMediaDirectory } from '../../src/storage/media-directory.ts';
import { users } from '../../src/users/users.table.ts';
import { FakeGuideModel } from './fake-guide-model.ts';

const JWT_SECRET = randomBytes(32).toString('hex');

export interface TestServerOptions {
  environment?: Record<string, string>;
  adapters?: Partial<Adapters>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

/** Starts the real application on a free port. */
export async function startTestServer({ environment, adapters }: TestServerOptions = {}) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'daybyday-media-'));
  await createMediaDirectory(mediaDirectory);
  const config = parseConfig({
    DATABASE_URL: inject('databaseUrl'),
    JWT_SECRET,
    PUBLIC_URL: 'https://api.example.com',
    MEDIA_DIRECTORY: mediaDirectory,
    // A test that sends mail starts an inbox and passes its address.
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Day By Day Trip <hello@example.com>',
    AUTH_ATTEMPTS_PER_IP: '1000000',
    // So that no result depends on the machine's speed.
    IMPORT_TIMEOUT_MS: '600000',
    ...environment,
  });
  const logLines: string[] = [];
  const application = await createApplication(
    config,
    { guideModel: new FakeGuideModel(), pushGateway: new DisabledPushGateway(), ...adapters },
    { write: (line) => logLines.push(line) },
  );
  await application.listen(0, '127.0.0.1');
  const url = await application.getUrl();

  /** Inserts an account directly, which is faster than hashing a password. */
  async function createUser(displayName = 'Alex') {
    const email = `${randomUUID()}@example.com`;
    const [{ id }] = await application
      .get(DatabaseService)
      .orm.insert(users)
      .values({ provider: 'email', subject: email, email, displayName })
      .returning();
    return authenticateUser({ id, email, displayName });
  }

  /** Returns a client for an existing account, without its password. */
  async function authenticateUser({ id, email, displayName }: Author) {
    const databaseEpoch = await readDatabaseEpoch(application.get(DatabaseService).pool);
    const accessToken = application.get(JwtService).sign({ sub: id, databaseEpoch });
    return {
      id,
      email,
      displayName,
      accessToken,
      http: supertest.agent(url).auth(accessToken, { type: 'bearer' }),
    };
  }

  async function stopServer() {
    await application.close();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return {
    application,
    config,
    url,
    logLines,
    http: supertest.agent(url),
    createUser,
    authenticateUser,
    stopServer,
  };
}
