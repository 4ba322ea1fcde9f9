import { once } from 'node:events';
import { createServer, type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LocalResponse {
  statusCode: number;
  headers?: OutgoingHttpHeaders;
  body?: string;
}

export interface LocalHttpServer {
  url: string;
  stopServer(): Promise<void>;
}

export function createJsonResponse(value: unknown, statusCode = 200): LocalResponse {
  return {
    statusCode,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(value),
  };
}

/** Listens on `port`, or on a free port if it is 0. An error in `handleRequest` answers 400. */
export async function startLocalHttpServer(
  host: string,
  port: number,
  handleRequest: (request: IncomingMessage) => Promise<LocalResponse>,
): Promise<LocalHttpServer> {
  const server = createServer((request, response) => {
    void handleRequest(request)
      .catch((error: unknown) => createJsonResponse({ error: String(error) }, 400))
      .then(({ statusCode, headers, body }) => response.writeHead(statusCode, headers).end(body));
  });
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${host}:${address.port}`,
    stopServer: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
