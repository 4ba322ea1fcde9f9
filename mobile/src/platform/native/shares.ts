import { saveDocuments } from '@react-native-documents/picker';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import { createBufferedEmitter } from '../buffered-emitter';
import type { IncomingShare, LocalFile, ShareService } from '../file-services';
import { showDialog } from './dialogs';
import { readIncomingShare } from './incoming-shares';
import { isPickerCancellation } from './pickers';

async function saveFile({ uri, name, mime }: LocalFile): Promise<boolean> {
  try {
    const [result] = await saveDocuments({
      sourceUris: [uri],
      fileName: name,
      mimeType: mime,
      copy: true,
    });
    if (result.error) {
      throw new Error(`saveDocuments failed: ${result.error}`);
    }
    return true;
  } catch (error) {
    if (isPickerCancellation(error)) {
      return false;
    }
    throw error;
  }
}

export function createShareService(): ShareService {
  const incomingShares = createBufferedEmitter<IncomingShare>();
  const handledUrls = new Set<string>();

  async function handleUrl(url: string): Promise<void> {
    handledUrls.add(url);
    const share = await readIncomingShare(url).catch(() =>
      showDialog<never>({
        title: "Couldn't open the shared file",
        message: 'Save it to your phone, then attach it in the guide.',
        cancelLabel: 'OK',
        actions: [],
      }),
    );
    if (share) {
      incomingShares.emitValue(share);
    }
  }

  async function handleInitialUrl(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url && !handledUrls.has(url)) {
      await handleUrl(url);
    }
  }

  Linking.addEventListener('url', ({ url }) => handleUrl(url));

  return {
    async shareFile({ uri, mime }) {
      await Share.open({ url: uri, type: mime, failOnCancel: false });
    },
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
    saveFile,
    subscribeToIncomingShares(listener) {
      // Android can start a new activity, with a new initial URL, in a running JavaScript runtime.
      handleInitialUrl();
      return incomingShares.addListener(listener);
    },
  };
}
