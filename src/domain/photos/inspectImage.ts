export type ImageFault = 'unsupported_image' | 'damaged_image';

/** `pixelCount` is 0 for HEIC, whose size only the platform's decoder reads. */
export type ImageInspection = { pixelCount: number } | { fault: ImageFault };

const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const HEIC_HEADER_PATTERN = /^.{4}ftyp(heic|heix|heim|heis|hevc|hevx|mif1|msf1)/s;

const readText = (bytes: Uint8Array, length: number): string =>
  String.fromCharCode(...bytes.subarray(0, length));

function readInteger(bytes: Uint8Array, offset: number, length: number): number {
  return bytes.subarray(offset, offset + length).reduce((value, byte) => value * 256 + byte, 0);
}

/** Scan data escapes its 0xFF bytes, so the first end marker after `offset` is the real one. */
function hasEndMarker(bytes: Uint8Array, offset: number): boolean {
  let index = bytes.indexOf(MARKER_PREFIX, offset);
  while (index >= 0 && bytes[index + 1] !== END_OF_IMAGE) index = bytes.indexOf(MARKER_PREFIX, index + 1);
  return index >= 0;
}

/** Phones decode a truncated JPEG without an error and fill the rest with grey, so the markers are checked here. */
function inspectJpeg(bytes: Uint8Array): ImageInspection {
  let pixelCount = 0;
  // Segments are skipped whole, because an EXIF segment may hold a thumbnail with markers of its own.
  let offset = 2;
  while (offset >= 0 && offset < bytes.length) {
    const marker = bytes[offset + 1] ?? 0;
    if (marker === START_OF_SCAN)
      return hasEndMarker(bytes, offset) ? { pixelCount } : { fault: 'damaged_image' };
    if (FRAME_MARKERS.includes(marker))
      pixelCount = readInteger(bytes, offset + 5, 2) * readInteger(bytes, offset + 7, 2);
    const segmentLength = marker === MARKER_PREFIX ? 1 : 2 + readInteger(bytes, offset + 2, 2);
    offset = bytes.indexOf(MARKER_PREFIX, offset + segmentLength);
  }
  return { fault: 'damaged_image' };
}

/** Identifies an image by its content, without decoding it. A file's name and media type are not trusted. */
export function inspectImage(bytes: Uint8Array): ImageInspection {
  const header = readText(bytes, 12);
  if (header.startsWith('\xff\xd8\xff')) return inspectJpeg(bytes);
  if (header.startsWith('\x89PNG'))
    return { pixelCount: readInteger(bytes, 16, 4) * readInteger(bytes, 20, 4) };
  return HEIC_HEADER_PATTERN.test(header) ? { pixelCount: 0 } : { fault: 'unsupported_image' };
}
