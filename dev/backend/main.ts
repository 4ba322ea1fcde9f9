import { startDevBackend } from './start-dev-backend.ts';

await startDevBackend(process.env);
