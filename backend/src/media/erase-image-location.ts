import { crc32 } from 'node:zlib';
import { detectMime } from './detect-mime.ts';

/** An Exif block is a TIFF structure. Most containers label it, and most writers use offset 8. */
const TIFF_HEADER = /(?<=^|Exif\0\0)(?:II\*\0|MM\0\*)|II\*\0[\b]\0\0\0|MM\0\*\0\0\0[\b]/g;
const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
const INLINE_VALUE_BYTES = 4;
/** Indexed by TIFF type number. */
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];

// These bound the work for a corrupt file. Each is several times what a camera writes.
const MAX_METADATA_BLOCKS = 16;
const MAX_DIRECTORY_ENTRIES = 256;
const MAX_GPS_VALUE_BYTES = 1_024;
const MAX_PNG_CHUNKS = 20_000;

const PNG_SIGNATURE_BYTES = 8;
/** Matches from the type of a text chunk that holds XMP or Exif, which may be compressed. */
const PNG_PROFILE_CHUNK = /^(?:tEXt|zTXt|iTXt)(?:XML:com\.adobe\.xmp|Raw profile type|exif:GPS)/;
const PNG_CHUNK_PREFIX_BYTES = 24;

/** Empties the GPS directory of the Exif block that starts `tiff`. Other tags, such as orientation, stay. */
function eraseGpsDirectory(tiff: Buffer): void {
  const isLittleEndian = tiff.toString('latin1', 0, 2) === 'II';

  /** Returns 0 beyond the end. */
  function readInteger(offset: number, byteCount: number): number {
    if (offset + byteCount > tiff.length) {
      return 0;
    }
    return isLittleEndian ? tiff.readUIntLE(offset, byteCount) : tiff.readUIntBE(offset, byteCount);
  }

  /** An entry is a tag (2 bytes), a type (2), a count (4) and a value or its offset (4). */
  function listEntryOffsets(directoryOffset: number): number[] {
    const length = Math.min(readInteger(directoryOffset, 2), MAX_DIRECTORY_ENTRIES);
    return Array.from({ length }, (_, index) => directoryOffset + 2 + index * ENTRY_BYTES);
  }

  function eraseBytes(offset: number, byteCount: number): void {
    tiff.subarray(offset, offset + byteCount).fill(0);
  }

  const pointerOffset = listEntryOffsets(readInteger(4, 4)).find(
    (offset) => readInteger(offset, 2) === GPS_DIRECTORY_TAG,
  );
  const directoryOffset = pointerOffset && readInteger(pointerOffset + 8, 4);
  if (!directoryOffset) {
    return;
  }
  for (const offset of listEntryOffsets(directoryOffset)) {
    const valueBytes = (TYPE_BYTES[readInteger(offset + 2, 2)] ?? 0) * readInteger(offset + 4, 4);
    if (valueBytes > INLINE_VALUE_BYTES && valueBytes <= MAX_GPS_VALUE_BYTES) {
      eraseBytes(readInteger(offset + 8, 4), valueBytes);
    }
    eraseBytes(offset, ENTRY_BYTES);
  }
  eraseBytes(directoryOffset, 2);
}

/** A camera's file can hold several images, each with a block of its own. */
function eraseExifLocations(image: Buffer): void {
  let blockCount = 0;
  for (const { index } of image.toString('latin1').matchAll(TIFF_HEADER)) {
    eraseGpsDirectory(image.subarray(index));
    if (++blockCount === MAX_METADATA_BLOCKS) {
      return;
    }
  }
}

/** XMP can repeat the coordinates and name the town. */
function eraseXmpProperties(image: Buffer): void {
  const endTag = '</rdf:RDF>';
  let startIndex = image.indexOf('<rdf:RDF');
  for (let count = 0; count < MAX_METADATA_BLOCKS && startIndex !== -1; count++) {
    const endIndex = image.indexOf(endTag, startIndex);
    if (endIndex === -1) {
      return;
    }
    const xml = image.subarray(startIndex, endIndex + endTag.length);
    // A NUL byte means that the range spans a JPEG segment's header, which must stay.
    if (!xml.includes(0)) {
      xml.fill(' ');
    }
    startIndex = image.indexOf('<rdf:RDF', endIndex);
  }
}

/**
 * Blanks the profile chunks, and updates their checksums and the Exif chunk's. A chunk is a length
 * (4 bytes), a type (4), the data, and a checksum of type and data (4).
 */
function erasePngProfiles(image: Buffer): void {
  let offset = PNG_SIGNATURE_BYTES;
  for (let count = 0; count < MAX_PNG_CHUNKS && offset + 12 <= image.length; count++) {
    const checksumOffset = offset + 8 + image.readUInt32BE(offset);
    if (checksumOffset + 4 > image.length) {
      return;
    }
    const chunk = image.subarray(offset + 4, checksumOffset);
    const prefix = chunk.toString('latin1', 0, PNG_CHUNK_PREFIX_BYTES);
    const isProfile = PNG_PROFILE_CHUNK.test(prefix);
    if (isProfile) {
      chunk.fill(' ').write('tEXtComment\0');
    }
    if (isProfile || prefix.startsWith('eXIf')) {
      image.writeUInt32BE(crc32(chunk), checksumOffset);
    }
    offset = checksumOffset + 4;
  }
}

/**
 * Returns an image without its location, and any other file as it is. Metadata is overwritten and
 * nothing is re-encoded, so the pixels of a barcode and the file's length stay the same.
 */
export async function eraseImageLocation(bytes: Buffer): Promise<Buffer> {
  const mime = await detectMime(bytes);
  if (!mime.startsWith('image/')) {
    return bytes;
  }
  const image = Buffer.from(bytes);
  eraseExifLocations(image);
  if (mime === 'image/png' || mime === 'image/apng') {
    erasePngProfiles(image);
  } else {
    eraseXmpProperties(image);
  }
  return image;
}
