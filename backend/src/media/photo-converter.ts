import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ApiException } from '../common/api-exception.ts';
import { createProcessPool } from '../common/process-pool.ts';
import type { MediaVariant } from '../storage/media-storage.ts';
import { detectMime } from './detect-mime.ts';
import type { encodePhoto } from './encode-photo.worker.ts';
import { findExceededLimit, IMAGE_MIMES } from './images.ts';

/** From the start of decoding. Without it, one photo could hold up every later upload. */
const DECODE_TIMEOUT_MS = 60_000;

function throwUnsupportedPhoto(): never {
  throw new ApiException('unsupported_file', `file must be a valid ${IMAGE_MIMES.join(', ')}`);
}

/**
 * Decodes one photo at a time, in a child process. Decoding can take over 200 MB, which the
 * server's own allocator would keep.
 */
@Injectable()
export class PhotoConverter implements OnApplicationShutdown {
  private readonly pool = createProcessPool('media/encode-photo.worker.js', 1);

  /** Re-encodes an uploaded photo as upright JPEGs without its location or any other metadata. */
  async convertPhoto(bytes: Buffer): Promise<Record<MediaVariant, Buffer>> {
    if (!IMAGE_MIMES.includes(await detectMime(bytes))) {
      throwUnsupportedPhoto();
    }
    const exceededLimit = await findExceededLimit(bytes).catch(throwUnsupportedPhoto);
    if (exceededLimit) {
      const { limit, unit } = exceededLimit;
      throw new ApiException('too_large', `file must have at most ${limit} ${unit}`);
    }
    const variants = await this.pool
      .exec<typeof encodePhoto>('encodePhoto', [bytes])
      .timeout(DECODE_TIMEOUT_MS);
    return variants ?? throwUnsupportedPhoto();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.terminate(true);
  }
}
