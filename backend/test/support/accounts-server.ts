import { startLocalInbox } from '../../../dev/backend/local-inbox.ts';
import type { IdentityTokenRequest } from '../../../dev/backend/local-issuer-tokens.ts';
import { startLocalIssuer } from '../../../dev/backend/local-issuer.ts';
import { RecordingPushGateway } from '../../../dev/backend/recording-push-gateway.ts';
import { findLatestCode, INVITE_OR_RESET_CODE } from '../../../dev/seed/read-latest-code.ts';
import { BackgroundTasks } from '../../src/background/background-tasks.ts';
import { DatabaseService } from '../../src/database/database.service.ts';
import { createEmail } from './test-accounts.ts';
import { startTestServer } from './test-server.ts';

export type AccountsServer = Awaited<ReturnType<typeof startAccountsServer>>;

/** Starts a test server with a local inbox, a local issuer and a recording push gateway. */
export async function startAccountsServer(environment: Record<string, string> = {}) {
  const inbox = await startLocalInbox();
  const issuer = await startLocalIssuer();
  const pushGateway = new RecordingPushGateway();
  const server = await startTestServer({
    environment: { SMTP_URL: inbox.smtpUrl, ...issuer.environment, ...environment },
    adapters: { pushGateway },
  });

  function listMessages(email: string) {
    return inbox.messages.filter((message) => message.to.includes(email));
  }

  function getLatestCode(email: string, pattern = INVITE_OR_RESET_CODE) {
    const code = findLatestCode(inbox.messages, email, pattern);
    if (!code) {
      throw new Error(`The inbox has no code for ${email}`);
    }
    return code;
  }

  /** Returns a body for `POST /auth/apple` or `POST /auth/google`. */
  async function buildCredential(
    provider: IdentityTokenRequest['provider'],
    fields: Partial<IdentityTokenRequest> = {},
  ) {
    const request = { provider, email: createEmail(), nonce: 'raw nonce', ...fields };
    return { ...(await issuer.issueCredential(request)), nonce: request.nonce };
  }

  async function stopServer() {
    await server.stopServer();
    await Promise.all([inbox.stopInbox(), issuer.stopIssuer()]);
  }

  return {
    ...server,
    inbox,
    issuer,
    pushGateway,
    orm: server.application.get(DatabaseService).orm,
    waitForTasks: () => server.application.get(BackgroundTasks).waitForTasks(),
    listMessages,
    getLatestCode,
    buildCredential,
    stopServer,
  };
}
