import { flushPromises, getReactNative, loadAdapter } from '../../../test/native/load-adapter';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/fake-file-system'),
);

const INBOX_PATH = '/documents/Inbox/My flight.eml';
const CONTENT_URI = 'content://mail/attachments/1?account=2';

function buildAndroidLink(parameters) {
  return `daybyday-share://incoming?${new URLSearchParams({ id: '1', ...parameters })}`;
}

function launchApp(os, initialUrl = null) {
  const RNShare = { getConstants: () => ({}), open: async () => ({ success: false }) };
  const RNDocumentPicker = { writeDocuments: jest.fn() };
  const { createShareService } = loadAdapter('shares', {
    os,
    nativeModules: { RNShare, RNDocumentPicker },
  });
  const { Alert, Linking } = getReactNative();
  const { contentsByPath } = jest.requireMock('@dr.pogodin/react-native-fs');
  contentsByPath.set(INBOX_PATH, 'email').set(CONTENT_URI, '%PDF');
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const service = createShareService();
  return {
    service,
    writeDocuments: RNDocumentPicker.writeDocuments,
    contentsByPath,
    alert: jest.spyOn(Alert, 'alert').mockImplementation(),
    openUrl: (url) => Linking.addEventListener.mock.lastCall[1]({ url }),
    async collectShares() {
      const shares = [];
      const unsubscribe = service.subscribeToIncomingShares((share) => shares.push(share));
      await flushPromises();
      unsubscribe();
      return shares;
    },
  };
}

it('resolves when the user cancels the share sheet', async () => {
  const file = { uri: 'file:///caches/trip.pdf', mime: 'application/pdf' };

  await expect(launchApp('ios').service.shareFile(file)).resolves.toBeUndefined();
});

describe('saving a file', () => {
  const file = { uri: 'file:///caches/a.zip', name: 'a.zip', mime: 'application/zip' };

  it('copies it, so that it can still be shared', async () => {
    const { service, writeDocuments } = launchApp('ios');
    writeDocuments.mockResolvedValue([{ error: null }]);

    expect(await service.saveFile(file)).toBe(true);
    expect(writeDocuments.mock.lastCall[0]).toMatchObject({ sourceUris: [file.uri], copy: true });
  });

  it('resolves with false when the user cancels', async () => {
    const { service, writeDocuments } = launchApp('ios');
    writeDocuments.mockRejectedValue(Object.assign(new Error(), { code: 'OPERATION_CANCELED' }));

    expect(await service.saveFile(file)).toBe(false);
  });

  it('rejects when the result reports a failed write', async () => {
    const { service, writeDocuments } = launchApp('ios');
    writeDocuments.mockResolvedValue([{ error: 'ENOSPC' }]);

    await expect(service.saveFile(file)).rejects.toThrow('ENOSPC');
  });
});

it.each(['ios', 'android'])('ignores an invite link on %s', async (os) => {
  expect(await launchApp(os, 'daybyday://join/ABCDE-FGHJK').collectShares()).toEqual([]);
});

describe('on Android', () => {
  it('delivers the text that launched the app', async () => {
    const text = 'Seat=14C & 100% + more\nLisboa → 東京';

    expect(await launchApp('android', buildAndroidLink({ text })).collectShares()).toEqual([
      { kind: 'text', text },
    ]);
  });

  it('does not repeat it for a later subscriber', async () => {
    const app = launchApp('android', buildAndroidLink({ text: 'K7Q2XM' }));
    await app.collectShares();

    expect(await app.collectShares()).toEqual([]);
  });

  it('keeps a copy of a file that arrives before anyone subscribes', async () => {
    const app = launchApp('android');

    await app.openUrl(
      buildAndroidLink({ uri: CONTENT_URI, name: 'Ticket.pdf', type: 'application/pdf' }),
    );
    app.contentsByPath.delete(CONTENT_URI);

    expect(await app.collectShares()).toMatchObject([
      { kind: 'file', file: { name: 'Ticket.pdf', sizeBytes: 4 } },
    ]);
  });

  it('tells the user when the file cannot be read', async () => {
    const app = launchApp('android', buildAndroidLink({ uri: 'content://mail/expired' }));

    await app.collectShares();

    expect(app.alert.mock.lastCall[0]).toBe("Couldn't open the shared file");
  });

  it.each(['/documents/user.db', 'content://com.daybydaytrip.app.fileprovider/files/ticket'])(
    "refuses the app's own file %s",
    async (uri) => {
      const app = launchApp('android', buildAndroidLink({ uri }));
      app.contentsByPath.set(uri, 'private');

      expect(await app.collectShares()).toEqual([]);
    },
  );
});

describe('on iOS', () => {
  const inboxUrl = `file://${encodeURI(INBOX_PATH)}`;

  it('delivers an opened document with the type of its extension', async () => {
    expect(await launchApp('ios', inboxUrl).collectShares()).toMatchObject([
      { kind: 'file', file: { name: 'My flight.eml', mime: 'message/rfc822', sizeBytes: 5 } },
    ]);
  });

  it('removes the document from the inbox', async () => {
    const app = launchApp('ios', inboxUrl);

    await app.collectShares();

    expect(app.contentsByPath.has(INBOX_PATH)).toBe(false);
  });
});
