const MAX_FILE_NAME_LENGTH = 255;

function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/**
 * Returns a multipart file name as a record can store it. React Native's `FormData` percent-encodes
 * names and other clients do not. A long name loses its start, so that the extension stays.
 */
export function decodeFileName(multipartName: string): string {
  return decodePercentEscapes(multipartName)
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/[\p{Cc}\p{Cs}/\\]/gu, '_');
}
