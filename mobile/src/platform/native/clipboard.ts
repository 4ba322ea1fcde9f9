import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../device-services';

export const clipboard: ClipboardService = {
  async readText() {
    const text = await Clipboard.getString();
    // Android returns the text "null" for a copied image or file.
    return text === 'null' ? '' : text;
  },
  writeText: (text) => Clipboard.setString(text),
};
