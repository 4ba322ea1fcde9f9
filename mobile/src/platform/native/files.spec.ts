import { loadAdapter } from '../../../test/native/load-adapter';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/fake-file-system'),
);

const REQUEST = {
  url: 'https://api.test/media',
  relativePath: 'trip/ticket',
  headers: { Authorization: 'Bearer token' },
  timeoutMs: 20,
};
const UPLOAD = {
  ...REQUEST,
  fields: { id: 'media' },
  fileName: 'ticket.pdf',
  mime: 'application/pdf',
};
const STORED_PATH = '/documents/storage/trip/ticket';

let files, fileSystem, viewDocument;

beforeEach(() => {
  viewDocument = jest.fn();
  ({ files } = loadAdapter('files', { nativeModules: { RNDocumentViewer: { viewDocument } } }));
  fileSystem = jest.requireMock('@dr.pogodin/react-native-fs');
});

describe('storage', () => {
  it('copies a percent-encoded file URI over an existing file', async () => {
    fileSystem.contentsByPath.set('/tmp/My ticket #1.pdf', 'new');
    await files.writeTextToStorage('old', 'trip/ticket');

    await files.copyToStorage('file:///tmp/My%20ticket%20%231.pdf', 'trip/ticket');

    expect(fileSystem.contentsByPath.get(STORED_PATH)).toBe('new');
  });

  it('lists a missing directory as empty', async () => {
    expect(await files.listDirectory('missing')).toEqual([]);
  });

  it('ignores the deletion of a missing path', async () => {
    await expect(files.deletePath('missing')).resolves.toBeUndefined();
  });

  it('gives the viewer a file with the extension of its type', async () => {
    await files.writeTextToStorage('%PDF', 'trip/ticket');

    await files.viewFile('trip/ticket', 'application/pdf');

    expect(viewDocument.mock.lastCall[0]).toMatch(/^file:.*\.pdf$/);
  });

  it("deletes the viewer's copy with the file", async () => {
    await files.writeTextToStorage('%PDF', 'trip/ticket');
    await files.viewFile('trip/ticket', 'application/pdf');

    await files.deletePath('trip');

    expect(fileSystem.contentsByPath.size).toBe(0);
  });

  it('clears the cache and keeps the stored files', async () => {
    await files.writeTextToStorage('ticket', 'trip/ticket');
    await files.writeCacheFile('Export.json', '{}', 'application/json');

    await files.clearCache();

    expect([...fileSystem.contentsByPath.keys()]).toEqual([STORED_PATH]);
  });

  it('copies a stored file to the cache for the share sheet', async () => {
    await files.writeTextToStorage('bytes', 'trip/ticket');

    expect(await files.copyToCache('trip/ticket', 'Pass.pdf', 'application/pdf')).toMatchObject({
      uri: expect.stringContaining(`file://${fileSystem.CachesDirectoryPath}/`),
      name: 'Pass.pdf',
      sizeBytes: 5,
    });
  });

  it.each([
    ['Lisbon/Porto: June.json', 'Lisbon Porto June.json'],
    ['../../data.json', 'data.json'],
    ['???.json', 'Untitled.json'],
    [`${'🌍'.repeat(80)}.json`, `${'🌍'.repeat(60)}.json`],
  ])('names the cache file for %p safely', async (fileName, name) => {
    expect(await files.writeCacheFile(fileName, '{}', 'application/json')).toMatchObject({
      name,
      sizeBytes: 2,
    });
  });
});

function simulateDownload(getResult) {
  fileSystem.downloadFile.mockImplementation((options) => {
    fileSystem.contentsByPath.set(options.toFile, 'bytes');
    return { jobId: 7, promise: getResult(options) };
  });
}

describe('download', () => {
  it.each([
    [200, [STORED_PATH]],
    [403, []],
  ])('after status %i, leaves the files %j', async (statusCode, expectedPaths) => {
    simulateDownload(async () => ({ statusCode }));

    expect(await files.downloadFile(REQUEST)).toEqual({ status: statusCode, body: '' });
    expect([...fileSystem.contentsByPath.keys()]).toEqual(expectedPaths);
  });

  it('leaves no partial file after a network error', async () => {
    simulateDownload(() => Promise.reject(new Error('unexpected end of stream')));

    await expect(files.downloadFile(REQUEST)).rejects.toThrow('end of stream');
    expect(fileSystem.contentsByPath.size).toBe(0);
  });

  it('stops a download that never settles', async () => {
    simulateDownload(() => new Promise(() => {}));

    await expect(files.downloadFile(REQUEST)).rejects.toThrow('timed out');
    expect(fileSystem.stopDownload).toHaveBeenCalledWith(7);
  });
});

describe('download to the cache', () => {
  function downloadToCache(fields = {}) {
    const { signal } = new AbortController();
    return files.downloadToCache({
      ...REQUEST,
      fileName: 'a.zip',
      mime: 'application/zip',
      signal,
      ...fields,
    });
  }

  it('reports its progress', async () => {
    const onProgress = jest.fn();
    simulateDownload(async ({ progress }) => {
      progress({ bytesWritten: 2, contentLength: 5 });
      return { statusCode: 200 };
    });

    await downloadToCache({ onProgress });

    expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 2, totalBytes: 5 });
  });

  it('replaces the previous download', async () => {
    simulateDownload(async () => ({ statusCode: 200 }));
    await downloadToCache();

    const { file } = await downloadToCache({ fileName: 'b.zip' });

    expect(file).toMatchObject({ name: 'b.zip', sizeBytes: 5 });
    expect(fileSystem.contentsByPath.size).toBe(1);
  });

  it('rejects and leaves no partial file after an interruption on iOS', async () => {
    simulateDownload(({ resumable }) => new Promise(() => resumable()));

    await expect(downloadToCache()).rejects.toThrow('interrupted');
    expect(fileSystem.contentsByPath.size).toBe(0);
  });

  it('stops when it is aborted', async () => {
    const controller = new AbortController();
    simulateDownload(() => new Promise(() => setTimeout(() => controller.abort())));

    await expect(downloadToCache({ signal: controller.signal })).rejects.toThrow('aborted');
    expect(fileSystem.stopDownload).toHaveBeenCalledWith(7);
  });
});

describe('upload', () => {
  beforeEach(() => {
    jest.spyOn(FormData.prototype, 'append').mockClear();
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('too large', { status: 413 }));
  });

  it('sends the fields before a typed file part', async () => {
    await files.uploadFile(UPLOAD);

    expect(FormData.prototype.append.mock.calls).toEqual([
      ['id', 'media'],
      ['file', { uri: `file://${STORED_PATH}`, name: 'ticket.pdf', type: 'application/pdf' }],
    ]);
  });

  it('resolves with an error status', async () => {
    expect(await files.uploadFile(UPLOAD)).toEqual({ status: 413, body: 'too large' });
  });

  it('aborts at the timeout', async () => {
    fetch.mockReturnValue(new Promise(() => {}));

    await expect(files.uploadFile(UPLOAD)).rejects.toThrow('timed out');
    expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
  });
});
