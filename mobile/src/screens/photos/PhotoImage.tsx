import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { MediaKey, MediaVariant } from '../../media/media-files';
import { useFileUri } from '../media/useFileUri';

interface PhotoImageProps {
  photo: MediaKey;
  /** The other variant is shown while this one is not on the device. */
  variant: MediaVariant;
  resizeMode?: 'cover' | 'contain';
}

/** Fills its parent, and renders nothing while the photo is not on the device. */
export function PhotoImage({
  photo,
  variant,
  resizeMode = 'cover',
}: PhotoImageProps): ReactElement | null {
  const uris = { full: useFileUri(photo, 'full'), thumbnail: useFileUri(photo, 'thumbnail') };
  const uri = uris[variant] ?? uris.full ?? uris.thumbnail;
  if (!uri) {
    return null;
  }
  return (
    <Image
      testID="photo-image"
      source={{ uri }}
      resizeMode={resizeMode}
      resizeMethod="resize"
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}
