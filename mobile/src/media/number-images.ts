import type { PickerResult } from '../platform/file-services';

/** Renames images to "Ticket 1.jpg" and so on, because the image picker gives them random names. */
export function numberImages(result: PickerResult, prefix: string, firstNumber = 1): PickerResult {
  const files = result.files.map((image, index) => {
    const extension = image.mime === 'image/png' ? 'png' : 'jpg';
    return { ...image, name: `${prefix} ${firstNumber + index}.${extension}` };
  });
  return { ...result, files };
}
