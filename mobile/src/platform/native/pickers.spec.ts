import { loadAdapter } from '../../../test/native/load-adapter';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/fake-file-system'),
);

const DOCUMENT = { uri: 'content://files/1', name: 'Ticket.pdf', type: null, size: null };

function createPickers({
  os = 'ios',
  imageResponse = {},
  pick = jest.fn(),
  launchPicker = (_options, onResponse) => onResponse(imageResponse),
}) {
  const ImagePicker = { launchCamera: launchPicker, launchImageLibrary: launchPicker };
  return loadAdapter('pickers', { os, nativeModules: { ImagePicker, RNDocumentPicker: { pick } } })
    .pickers;
}

describe('photos', () => {
  it("corrects iOS's image/jpg type", async () => {
    const asset = { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 5 };
    const pickers = createPickers({ imageResponse: { assets: [asset] } });

    expect((await pickers.pickPhotos(3)).files).toEqual([
      { uri: asset.uri, name: 'a.jpg', mime: 'image/jpeg', sizeBytes: 5 },
    ]);
  });

  it.each([
    ['ios', { uri: 'file:///tmp/b.jpg', width: 0, height: 0 }],
    ['android', { uri: 'file:///cache/b.jpg', fileSize: 0, width: -1, height: -1 }],
  ])('skips a photo that %s could not download, and keeps the others', async (os, cloudAsset) => {
    const localAsset = { uri: 'file:///tmp/a.jpg', fileSize: 5 };
    const pickers = createPickers({ os, imageResponse: { assets: [cloudAsset, localAsset] } });

    expect(await pickers.pickPhotos(2)).toMatchObject({
      files: [{ uri: localAsset.uri }],
      unavailableCount: 1,
    });
  });

  it('lets a scrolling screenshot of a document keep its size', async () => {
    const launchPicker = jest.fn((_options, onResponse) => onResponse({}));

    await createPickers({ launchPicker }).pickPhotos(1, 'document');

    const [{ maxWidth, maxHeight }] = launchPicker.mock.lastCall;
    expect(Math.min(maxWidth / 1_080, maxHeight / 10_000)).toBeGreaterThanOrEqual(1);
  });

  it('returns no files when the user cancels', async () => {
    expect((await createPickers({ imageResponse: { didCancel: true } }).takePhoto()).files).toEqual(
      [],
    );
  });

  it('rejects with PermissionDeniedError when access is denied', async () => {
    const pickers = createPickers({ imageResponse: { errorCode: 'permission' } });
    const { PermissionDeniedError } = jest.requireActual('../file-services');

    await expect(pickers.takePhoto()).rejects.toThrow(PermissionDeniedError);
  });

  it('rejects when the device has no camera', async () => {
    const pickers = createPickers({ imageResponse: { errorCode: 'camera_unavailable' } });

    await expect(pickers.takePhoto()).rejects.toThrow('camera_unavailable');
  });
});

describe('documents', () => {
  it('copies the document and fills in missing metadata', async () => {
    const pickers = createPickers({ os: 'android', pick: async () => [{ ...DOCUMENT }] });
    jest.requireMock('@dr.pogodin/react-native-fs').contentsByPath.set(DOCUMENT.uri, '%PDF');

    expect((await pickers.pickDocument('booking')).files).toEqual([
      {
        uri: expect.stringMatching(/^file:\/\/\/caches\//),
        name: 'Ticket.pdf',
        mime: 'application/pdf',
        sizeBytes: 4,
      },
    ]);
  });

  it('reports the size of an oversized document without copying it', async () => {
    const pickers = createPickers({ pick: async () => [{ ...DOCUMENT, size: 2e9 }] });

    expect((await pickers.pickDocument('booking')).files).toMatchObject([
      { uri: DOCUMENT.uri, sizeBytes: 2e9 },
    ]);
  });

  it('rejects when the document cannot be read', async () => {
    const pickers = createPickers({ pick: async () => [{ ...DOCUMENT }] });

    await expect(pickers.pickDocument('booking')).rejects.toThrow('ENOENT');
  });

  it('returns no files when the user cancels', async () => {
    const pickers = createPickers({ pick: () => Promise.reject({ code: 'OPERATION_CANCELED' }) });

    expect((await pickers.pickDocument('ticket')).files).toEqual([]);
  });

  it.each([
    ['ios', ['com.adobe.pdf', 'public.jpeg', 'public.png']],
    ['android', ['application/pdf', 'image/jpeg', 'image/png']],
  ])('offers only PDF, JPEG and PNG tickets on %s', async (os, expectedTypes) => {
    const pick = jest.fn().mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await createPickers({ os, pick }).pickDocument('ticket');

    expect(pick.mock.lastCall[0].type).toEqual(expectedTypes);
  });
});
