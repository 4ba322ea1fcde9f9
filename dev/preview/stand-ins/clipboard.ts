import type { ClipboardService } from '../../../mobile/src/platform/device-services';

export const clipboard: ClipboardService = {
  readText: () => navigator.clipboard.readText(),
  writeText: (text) => void navigator.clipboard.writeText(text),
};
