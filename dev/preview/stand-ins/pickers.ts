import type { PickerResult, PickerService } from '../../../mobile/src/platform/file-services';
import { createElement } from './dom';
import { convertToLocalFile } from './local-files';

const PHOTO_TYPES = 'image/jpeg,image/png';

function pickFiles(accept: string, maxCount: number): Promise<PickerResult> {
  const input = createElement('input', { type: 'file', accept, multiple: maxCount > 1 });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve({ files: [], unavailableCount: 0 }));
    input.addEventListener('change', () => {
      const files = Array.from(input.files ?? [], convertToLocalFile).slice(0, maxCount);
      resolve({ files, unavailableCount: 0 });
    });
    input.click();
  });
}

export const pickers: PickerService = {
  pickPhotos: (maxCount) => pickFiles(PHOTO_TYPES, maxCount),
  takePhoto: () => pickFiles(PHOTO_TYPES, 1),
  pickDocument: (purpose) => pickFiles(purpose === 'ticket' ? `${PHOTO_TYPES},.pdf` : '', 1),
};
