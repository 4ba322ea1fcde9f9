import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createJsonResponse, startLocalHttpServer } from './local-http-server.ts';
import { renderInboxPage } from './local-inbox-page.ts';

const LOOPBACK_HOST = '127.0.0.1';

export interface InboxMessage {
  /** The envelope's recipients. */
  to: string[];
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface LocalInboxOptions {
  /** Where the web page listens. SMTP always listens on a free loopback port. */
  host?: string;
  httpPort?: number;
}

export interface LocalInbox {
  smtpUrl: string;
  /** The web page. `GET /messages` returns `messages` as JSON. */
  url: string;
  /** Oldest first. */
  messages: InboxMessage[];
  stopInbox(): Promise<void>;
}

async function parseMessage(stream: Readable, to: string[]): Promise<InboxMessage> {
  const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
  return { to, subject, text, html, receivedAt: new Date().toISOString() };
}

function createSmtpServer(messages: InboxMessage[]): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith('.invalid') ? new Error(`No mailbox for ${address}`) : undefined),
    onData: (stream, session, callback) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      parseMessage(stream, recipients).then((message) => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
}

/** Starts an SMTP server that keeps mail in memory. It refuses addresses that end in `.invalid`. */
export async function startLocalInbox({
  host = LOOPBACK_HOST,
  httpPort = 0,
}: LocalInboxOptions = {}): Promise<LocalInbox> {
  const messages: InboxMessage[] = [];
  const httpServer = await startLocalHttpServer(host, httpPort, async (request) =>
    request.url === '/messages'
      ? createJsonResponse(messages)
      : {
          statusCode: 200,
          headers: { 'Content-Type': 'text/html' },
          body: renderInboxPage(messages),
        },
  );
  const smtpServer = createSmtpServer(messages);
  // A client that drops its connection emits 'error', which would end the process.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    url: httpServer.url,
    messages,
    stopInbox: async () => {
      await httpServer.stopServer();
      await new Promise<void>((resolve) => smtpServer.close(() => resolve()));
    },
  };
}
