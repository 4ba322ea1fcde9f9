import type { LocalFile } from '../../../mobile/src/platform/file-services';

export function convertToLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}
