import { setTimeout } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { ZipArchive } from './zip-archive.ts';

it('does not read ahead of a stalled reader', async () => {
  const bytes = Buffer.alloc(1_000_000);
  const readChunks = vi.fn(() => [bytes]);
  const archive = new ZipArchive();
  for (let index = 0; index < 50; index++) {
    archive.addEntry(`${index}.jpg`, { byteCount: bytes.length, readChunks });
  }

  await archive.createStream();
  await setTimeout(100);

  expect(readChunks.mock.calls.length).toBeLessThanOrEqual(2);
});
