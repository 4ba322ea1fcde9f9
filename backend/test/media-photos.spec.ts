import { buildCreateOp, buildDeleteOp, createId, MAX_FILE_BYTES } from '@daybyday/core';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { buildImage, downloadFile, uploadFile } from './support/test-media.ts';
import { startTestServer } from './support/test-server.ts';
import { createMember, createTrip, pullState, pushOps } from './support/test-trips.ts';

const server = await startTestServer();
const owner = await server.createUser();
const { tripId, state } = await createTrip(owner);
const photosPath = `/trips/${tripId}/photos`;
const jpeg = await buildImage().jpeg().toBuffer();
afterAll(() => server.stopServer());

async function createPhoto(bytes = jpeg, id = createId()) {
  await uploadFile(owner, photosPath, bytes, { id }).expect(200);
  return id;
}

async function downloadMetadata(photoId: string, variant = 'full') {
  const response = await downloadFile(owner, tripId, photoId).query({ variant }).expect(200);
  return sharp(response.body).metadata();
}

async function pullPhoto(photoId: string) {
  return (await pullState(owner, tripId)).photo.get(photoId);
}

describe('POST /trips/:id/photos', () => {
  it('creates the record when its create op has not arrived', async () => {
    const { body } = await uploadFile(owner, photosPath, jpeg).expect(200);

    expect(await pullPhoto(body.id)).toMatchObject({ storageKey: body.storageKey });
  });

  it('changes only the storageKey of an existing record', async () => {
    const id = createId();
    await pushOps(owner, tripId, [buildCreateOp(state, 'photo', id, { caption: 'Tram 28' })]);
    const recordBeforeUpload = await pullPhoto(id);

    await createPhoto(jpeg, id);

    expect(await pullPhoto(id)).toEqual({ ...recordBeforeUpload, storageKey: expect.any(String) });
  });

  it('lets a create op that arrives after the upload set the caption', async () => {
    const id = await createPhoto();

    await pushOps(owner, tripId, [buildCreateOp(state, 'photo', id, { caption: 'Tram 28' })]);

    expect(await pullPhoto(id)).toMatchObject({
      caption: 'Tram 28',
      storageKey: expect.any(String),
    });
  });

  it('keeps the first file when an id is uploaded again', async () => {
    const id = await createPhoto();

    await createPhoto(await buildImage(10, 10).png().toBuffer(), id);

    expect(await downloadMetadata(id)).toMatchObject({ width: 60, height: 40 });
  });

  it('stores one record for concurrent retries', async () => {
    const trip = await createTrip(owner);
    const id = createId();
    const sendUpload = () =>
      uploadFile(owner, `/trips/${trip.tripId}/photos`, jpeg, { id }).expect(200);

    await Promise.all([sendUpload(), sendUpload(), sendUpload()]);

    expect([...(await pullState(owner, trip.tripId)).photo.keys()]).toEqual([id]);
  });

  it('applies the EXIF orientation', async () => {
    const rotatedJpeg = await buildImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const metadata = await downloadMetadata(await createPhoto(rotatedJpeg));

    expect(metadata).toMatchObject({ width: 40, height: 60 });
  });

  it.each(['full', 'thumbnail'])('strips the location from the %s variant', async (variant) => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' } };
    const locatedJpeg = await buildImage().withExif(exif).jpeg().toBuffer();

    const metadata = await downloadMetadata(await createPhoto(locatedJpeg), variant);

    expect(metadata.exif).toBeUndefined();
  });

  it('makes a thumbnail', async () => {
    const id = await createPhoto(await buildImage(1_280, 960).png().toBuffer());

    const metadata = await downloadMetadata(id, 'thumbnail');

    expect(metadata).toMatchObject({ format: 'jpeg', width: 640, height: 480 });
  });

  it.each([
    ['text', 'not a photo'],
    ['an empty file', ''],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a truncated JPEG', jpeg.subarray(0, 100)],
  ])('refuses %s named as a JPEG', async (_name, content) => {
    const response = await uploadFile(owner, photosPath, content, { fileName: 'photo.jpg' });

    expect(response.body).toMatchObject({ statusCode: 415, errorCode: 'unsupported_file' });
  });

  it('refuses a file over 10 MB', async () => {
    const response = await uploadFile(owner, photosPath, Buffer.alloc(MAX_FILE_BYTES + 1));

    expect(response.body).toMatchObject({ statusCode: 413, errorCode: 'too_large' });
  });

  it('refuses an image over the pixel limit', async () => {
    const response = await uploadFile(
      owner,
      photosPath,
      await buildImage(8_000, 7_000).jpeg().toBuffer(),
    );

    expect(response.body).toMatchObject({
      statusCode: 413,
      message: expect.stringMatching(/pixels/),
    });
  });

  it("checks the role before the body's size", async () => {
    const viewer = await createMember(server, tripId, 'viewer');

    const response = await uploadFile(viewer, photosPath, Buffer.alloc(MAX_FILE_BYTES + 1)).set(
      'Connection',
      'keep-alive',
    );

    expect(response.status).toBe(403);
  });

  it('refuses a request without a file', async () => {
    await owner.http.post(photosPath).field('id', createId()).expect(400);
  });

  it('refuses an id that is not a UUID', async () => {
    await uploadFile(owner, photosPath, jpeg, { id: '../photo' }).expect(400);
  });
});

describe('GET /trips/:id/media/:mediaId for a photo', () => {
  it('serves a viewer', async () => {
    const viewer = await createMember(server, tripId, 'viewer');

    await downloadFile(viewer, tripId, await createPhoto())
      .expect(200)
      .expect('Content-Type', 'image/jpeg');
  });

  it('refuses a non-member', async () => {
    await downloadFile(await server.createUser(), tripId, await createPhoto()).expect(403);
  });

  it("does not serve another trip's photo", async () => {
    const otherTrip = await createTrip(owner);

    await downloadFile(owner, otherTrip.tripId, await createPhoto()).expect(404);
  });

  it('does not serve a deleted photo', async () => {
    const id = await createPhoto();

    await pushOps(owner, tripId, [buildDeleteOp(await pullState(owner, tripId), 'photo', id)]);

    await downloadFile(owner, tripId, id).expect(404);
  });
});
