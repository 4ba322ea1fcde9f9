import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import {
  type LocalFile,
  PermissionDeniedError,
  type PickerResult,
  type PickerService,
} from '../file-services';
import { importExternalFile } from './local-files';

/** A `quality` below 1 makes iOS re-encode HEIC as JPEG. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 3000,
  maxHeight: 3000,
  assetRepresentationMode: 'compatible',
};

/**
 * The picker shrinks an image until both sides fit, so only the width may limit a scrolling
 * screenshot. The higher quality keeps a barcode's edges sharp.
 */
const DOCUMENT_OPTIONS: OptionsCommon = { ...PHOTO_OPTIONS, quality: 0.9, maxHeight: 30_000 };

function convertAsset({
  uri,
  fileName = 'Photo.jpg',
  type = 'image/jpeg',
  fileSize,
}: Asset): LocalFile | null {
  // The library ignores a failed download. `uri` then names no file on iOS, and an empty one on Android.
  if (!uri || !fileSize) {
    return null;
  }
  const mime = type === 'image/jpg' ? 'image/jpeg' : type;
  return { uri, name: fileName, mime, sizeBytes: fileSize };
}

/** The library resolves on cancellation and on failure too. */
function readPhotos({ assets = [], errorCode, errorMessage }: ImagePickerResponse): PickerResult {
  if (errorCode === 'permission') {
    throw new PermissionDeniedError('Access to the camera or the photo library is denied');
  }
  if (errorCode) {
    throw new Error(`The image picker failed: ${errorMessage ?? errorCode}`);
  }
  const files = assets.flatMap((asset) => convertAsset(asset) ?? []);
  return { files, unavailableCount: assets.length - files.length };
}

/** `types.images` would include HEIC, which the backend cannot decode. */
function getTicketTypes(): string[] {
  const imageTypes =
    Platform.OS === 'ios' ? ['public.jpeg', 'public.png'] : ['image/jpeg', 'image/png'];
  return [types.pdf, ...imageTypes];
}

export function isPickerCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

export const pickers: PickerService = {
  async pickPhotos(maxCount, purpose = 'photo') {
    const options = purpose === 'photo' ? PHOTO_OPTIONS : DOCUMENT_OPTIONS;
    return readPhotos(await launchImageLibrary({ ...options, selectionLimit: maxCount }));
  },
  takePhoto: async () => readPhotos(await launchCamera(PHOTO_OPTIONS)),
  async pickDocument(purpose) {
    try {
      const [file] = await pick({ type: purpose === 'ticket' ? getTicketTypes() : types.allFiles });
      return { files: [await importExternalFile(file)], unavailableCount: 0 };
    } catch (error) {
      if (isPickerCancellation(error)) {
        return { files: [], unavailableCount: 0 };
      }
      throw error;
    }
  },
};
