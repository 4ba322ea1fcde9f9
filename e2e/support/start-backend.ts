import getPort from 'get-port';
import { startLocalInbox } from '../../dev/backend/local-inbox.ts';
import { startLocalIssuer } from '../../dev/backend/local-issuer.ts';
import { startDevBackend } from '../../dev/backend/start-dev-backend.ts';

/** Starts the development backend with its inbox and issuer, each on a free port. */
export async function startBackend({ databaseUrl, mediaDirectory, previewUrl }) {
  const host = '127.0.0.1';
  const inbox = await startLocalInbox({ host, httpPort: 0 });
  const issuer = await startLocalIssuer({ host });
  const port = await getPort();
  const apiUrl = `http://${host}:${port}`;
  const application = await startDevBackend({
    ...issuer.environment,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: apiUrl,
    CORS_ORIGINS: previewUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: inbox.smtpUrl,
    AUTH_ATTEMPTS_PER_IP: '100000',
  });
  return {
    apiUrl,
    inboxUrl: inbox.url,
    issuerUrl: issuer.url,
    stopBackend: () => Promise.all([application.close(), inbox.stopInbox(), issuer.stopIssuer()]),
  };
}
