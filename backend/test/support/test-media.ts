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

/** 38° 42′ 49″ as Exif stores it: three fractions. */
const LATITUDE_BYTES = Buffer.from(new Uint32Array([38, 1, 42, 1, 49, 1]).buffer);
const LOCATION_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="38,42.8N"/>
</rdf:RDF></x:xmpmeta>`;

/** Noise, which any lossy re-encoding would change, turned by its orientation tag. */
export function buildGeotaggedImage(format: 'jpeg' | 'png' | 'webp' | 'avif') {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width: 30, height: 20, channels: 3, background: 'white', noise } })
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 49/1' } })
    .withXmp(LOCATION_XMP)
    .toFormat(format)
    .toBuffer();
}

export function hasLocation(image: Buffer) {
  return image.includes(LATITUDE_BYTES);
}
