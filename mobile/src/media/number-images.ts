import type { LocalFile } from '../platform/file-services';

/** Renames images to "Ticket 1.jpg" and so on, because the image picker gives them random names. */
export function numberImages(images: LocalFile[], prefix: string, firstNumber = 1): LocalFile[] {
  return images.map((image, index) => {
    const extension = image.mime === 'image/png' ? 'png' : 'jpg';
    return { ...image, name: `${prefix} ${firstNumber + index}.${extension}` };
  });
}
