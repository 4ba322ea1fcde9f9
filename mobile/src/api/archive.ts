import type { CacheDownloadRequest, LocalFile } from '../platform/file-services';
import type { PlatformServices } from '../platform/platform-services';
import { sendAuthorizedTransfer, type AccessTokenSource } from './client';
import { getHttpStatus, UserFacingError } from './errors';

/** A native download reports no response body, and so no error code. */
function throwDownloadError(error: unknown): never {
  const message =
    getHttpStatus(error) === 429
      ? "You've exported several times just now. Try again in 15 minutes."
      : "The download didn't finish. Check your connection and this phone's free space, then try again.";
  throw new UserFacingError(message, error);
}

export async function downloadArchive(
  { config, files }: Pick<PlatformServices, 'config' | 'files'>,
  tokens: AccessTokenSource,
  options: Pick<CacheDownloadRequest, 'fileName' | 'signal' | 'onProgress'>,
): Promise<LocalFile | null> {
  const request = { ...options, url: `${config.apiUrl}/users/me/archive`, mime: 'application/zip' };
  const { file } = await sendAuthorizedTransfer(tokens, (headers) =>
    files.downloadToCache({ ...request, headers }),
  ).catch(throwDownloadError);
  return file;
}
