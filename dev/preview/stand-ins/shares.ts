import { createBufferedEmitter } from '../../../mobile/src/platform/buffered-emitter';
import type {
  IncomingShare,
  LocalFile,
  ShareService,
} from '../../../mobile/src/platform/file-services';
import { clipboard } from './clipboard';
import { createElement } from './dom';
import { convertToLocalFile } from './local-files';

function downloadFile(file: LocalFile): void {
  createElement('a', { href: file.uri, download: file.name }).click();
}

/**
 * Sharing a file downloads it, and sharing a text copies it. A file or text dropped on the page is
 * an incoming share.
 */
export function createShareService(): ShareService {
  const incomingShares = createBufferedEmitter<IncomingShare>();

  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    const file = event.dataTransfer?.files[0];
    const text = event.dataTransfer?.getData('text/plain');
    if (file) {
      incomingShares.emitValue({ kind: 'file', file: convertToLocalFile(file) });
    } else if (text) {
      incomingShares.emitValue({ kind: 'text', text });
    }
  });

  return {
    shareFile: async (file) => downloadFile(file),
    shareText: async (text) => clipboard.writeText(text),
    async saveFile(file) {
      downloadFile(file);
      return true;
    },
    subscribeToIncomingShares: incomingShares.addListener,
  };
}
