import sharp from 'sharp';
import { ApiError, createFieldError } from '../../http/errors.js';

const MAX_PIXEL_COUNT = 60_000_000;
const MAX_SIDE = 2048;
const THUMBNAIL_SIDE = 400;

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

export interface ProcessedImage {
  content: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

/** The signature is checked first, so no other decoder of libvips ever reads an upload. */
function assertSupportedType(input: Buffer): void {
  if (
    [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) => input.subarray(0, signature.length).equals(signature))
  )
    return;
  throw new ApiError(415, 'unsupported_image', 'file must be a JPEG or a PNG', { field: 'file' });
}

function rejectAsDamaged(): never {
  throw createFieldError('file', 'damaged_image', 'cannot be decoded');
}

/** Returns an upright JPEG and its square thumbnail. sharp writes no metadata unless asked to. */
export async function processImage(input: Buffer): Promise<ProcessedImage> {
  assertSupportedType(input);
  const header = await sharp(input, { limitInputPixels: false }).metadata().catch(rejectAsDamaged);
  if (header.width * header.height > MAX_PIXEL_COUNT)
    throw createFieldError('file', 'too_many_pixels', `must have at most ${MAX_PIXEL_COUNT} pixels`);

  const { data: content, info } = await sharp(input, { limitInputPixels: MAX_PIXEL_COUNT })
    .autoOrient()
    .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectAsDamaged);
  const thumbnail = await sharp(content)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'cover', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
  return { content, thumbnail, width: info.width, height: info.height };
}
