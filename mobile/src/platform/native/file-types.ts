const MIME_BY_EXTENSION = new Map([
  ['pdf', 'application/pdf'],
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
  ['txt', 'text/plain'],
  ['html', 'text/html'],
  ['eml', 'message/rfc822'],
  ['ics', 'text/calendar'],
  ['csv', 'text/csv'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['pkpass', 'application/vnd.apple.pkpass'],
]);

export function getMimeForFileName(fileName: string): string {
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
  return MIME_BY_EXTENSION.get(extension) ?? 'application/octet-stream';
}

export function getExtensionForMime(mime: string): string {
  return [...MIME_BY_EXTENSION].find(([, candidate]) => candidate === mime)?.[0] ?? 'bin';
}
