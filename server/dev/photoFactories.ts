import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { TestParent } from './factories.js';

export function createImage(
  format: 'jpeg' | 'png' | 'gif' = 'jpeg',
  width = 64,
  height = 48,
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .toFormat(format)
    .toBuffer();
}

/** A JPEG whose header is intact and whose scan data stops halfway. */
export async function createTruncatedJpeg(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const image = await sharp({ create: { width: 400, height: 400, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
  return image.subarray(0, Math.floor(image.length / 2));
}

/** A small JPEG whose frame header declares 20,000 × 20,000 pixels. */
export async function createOversizedJpeg(): Promise<Buffer> {
  const image = await createImage();
  const frameOffset = image.indexOf('ffc0', 0, 'hex');
  image.writeUInt16BE(20_000, frameOffset + 5);
  image.writeUInt16BE(20_000, frameOffset + 7);
  return image;
}

/** A valid JPEG, padded after its end marker to `byteCount`. */
export async function createPaddedJpeg(byteCount: number): Promise<Buffer> {
  return Buffer.concat([await createImage()], byteCount);
}

export function buildUpload(content: Buffer, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) form.append(name, value);
  form.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Uploads `content`, or else a plain image, and returns the photo's id. */
export async function addPhoto(
  parent: TestParent,
  fields: Record<string, string> = {},
  content?: Buffer,
): Promise<string> {
  return (await parent.api.call('POST', '/photos', buildUpload(content ?? (await createImage()), fields))).id;
}
