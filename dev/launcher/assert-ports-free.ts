import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from './setup-error.ts';

/** `ports` maps the environment variable that overrides a port to that port. */
export async function assertPortsFree(host: string, ports: Record<string, number>): Promise<void> {
  for (const [variableName, port] of Object.entries(ports)) {
    const server = createServer();
    try {
      await once(server.listen(port, host), 'listening');
    } catch (error) {
      throw new SetupError(
        (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
          ? `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`
          : `Cannot listen on ${host}:${port}. Set DEV_HOST to an address of this computer and ${variableName} to a port above 1023.`,
        { cause: error },
      );
    }
    await once(server.close(), 'close');
  }
}
