import { createBufferedEmitter } from '../../src/platform/buffered-emitter';
import {
  type IncomingShare,
  type LocalFile,
  type PdfService,
  PermissionDeniedError,
  type PickerResult,
  type PickerService,
  type ShareService,
} from '../../src/platform/file-services';
import type { FakeFiles } from './fake-files';

export interface FakePickers extends PickerService {
  /** What the next picker returns. While it is empty, the user cancels. */
  nextFiles: LocalFile[];
  unavailableCount: number;
  isPermissionDenied: boolean;
}

export function createFakePickers(): FakePickers {
  async function pickPhotos(maxCount: number): Promise<PickerResult> {
    if (fake.isPermissionDenied) {
      throw new PermissionDeniedError('Access to the camera or the photo library is denied');
    }
    return { files: fake.nextFiles.splice(0, maxCount), unavailableCount: fake.unavailableCount };
  }

  const fake: FakePickers = {
    nextFiles: [],
    unavailableCount: 0,
    isPermissionDenied: false,
    pickPhotos,
    takePhoto: () => pickPhotos(1),
    pickDocument: async () => ({ files: fake.nextFiles.splice(0, 1), unavailableCount: 0 }),
  };
  return fake;
}

export interface FakeShares extends ShareService {
  sharedFiles: (LocalFile & { content: string })[];
  savedFiles: FakeShares['sharedFiles'];
  sharedTexts: string[];
  receiveShare(share: IncomingShare): void;
}

export function createFakeShares(files: FakeFiles): FakeShares {
  const incomingShares = createBufferedEmitter<IncomingShare>();
  const sharedFiles: FakeShares['sharedFiles'] = [];
  const savedFiles: FakeShares['sharedFiles'] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    savedFiles,
    sharedTexts,
    shareText: async (text) => void sharedTexts.push(text),
    receiveShare: incomingShares.emitValue,
    subscribeToIncomingShares: incomingShares.addListener,
    async saveFile(file) {
      savedFiles.push({ ...file, content: files.readFile(file.uri) });
      return true;
    },
    async shareFile(file) {
      sharedFiles.push({ ...file, content: files.readFile(file.uri) });
    },
  };
}

/** The content of each PDF is its HTML. */
export function createFakePdf(files: FakeFiles): PdfService {
  return { createPdf: (html, fileName) => files.writeCacheFile(fileName, html, 'application/pdf') };
}
