import { join } from 'node:path';
import { concurrently, type ConcurrentlyResult } from 'concurrently';
import { REPOSITORY_ROOT, type DevSettings } from './dev-settings.ts';
import { SetupError } from './setup-error.ts';

export interface ProcessEnvironments {
  backend: NodeJS.ProcessEnv;
  preview: NodeJS.ProcessEnv;
}

/** Emits the backend without checking types, which the watching compiler does afterwards. */
export async function compileBackend(): Promise<void> {
  const { result } = concurrently(['tsc --build backend --noCheck'], {
    cwd: REPOSITORY_ROOT,
    raw: true,
  });
  await result.catch(() => {
    throw new SetupError('The backend does not compile.');
  });
}

/** Starts the compiler, the backend, the preview and Metro. When one exits, all are stopped. */
export function startProcesses(
  { host, ports }: DevSettings,
  environments: ProcessEnvironments,
): ConcurrentlyResult {
  return concurrently(
    [
      { name: 'compiler', command: 'tsc --build backend --watch --preserveWatchOutput' },
      {
        name: 'backend',
        command: 'node --watch --watch-preserve-output --import tsx dev/backend/main.ts',
        env: environments.backend,
      },
      {
        name: 'preview',
        command: `vite dev/preview --host ${host} --port ${ports.PREVIEW_PORT} --strictPort --logLevel warn`,
        env: environments.preview,
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --host ${host} --port ${ports.METRO_PORT}`,
        cwd: join(REPOSITORY_ROOT, 'mobile'),
      },
    ],
    { cwd: REPOSITORY_ROOT, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
}
