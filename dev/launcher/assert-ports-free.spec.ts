import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort from 'get-port';
import { describe, expect, it, onTestFinished } from 'vitest';
import { assertPortsFree } from './assert-ports-free.ts';

describe('assertPortsFree', () => {
  it('accepts a free port', async () => {
    await expect(assertPortsFree('127.0.0.1', { PORT: await getPort() })).resolves.toBeUndefined();
  });

  it('names the variable that overrides a port in use', async () => {
    const server = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => server.close());
    await once(server, 'listening');

    const assertion = assertPortsFree('127.0.0.1', { METRO_PORT: server.address().port });

    await expect(assertion).rejects.toThrow(/is in use.*set METRO_PORT/);
  });
});
