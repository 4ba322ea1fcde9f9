import { createId } from '@daybyday/core';
import sharp from 'sharp';
import type { TestUser } from './test-server.ts';

export function buildImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function uploadFile(
  user: TestUser,
  path: string,
  content: Buffer | string,
  { id = createId(), fileName = 'upload.bin' } = {},
) {
  return user.http.post(path).field('id', id).attach('file', Buffer.from(content), fileName);
}

/** Uploads a private attachment and returns its id. */
export async function createAttachment(user: TestUser, tripId: string, content: Buffer | string) {
  const id = createId();
  await uploadFile(user, `/trips/${tripId}/attachments`, content, { id }).expect(200);
  return id;
}

export function downloadFile(user: TestUser, tripId: string, mediaId: string) {
  return user.http.get(`/trips/${tripId}/media/${mediaId}`).responseType('blob');
}
