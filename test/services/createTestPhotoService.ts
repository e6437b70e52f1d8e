import type { PhotoService, PickedPhoto } from '../../src/services/photos/PhotoService';

/** The markers of a 16 × 16 JPEG, without real image data. */
export const JPEG_BYTES = Uint8Array.from(
  Buffer.from('ffd8ffc0000b080010001001011100ffda00020102ffd9', 'hex'),
);

export function buildPickedPhoto(name: string, fields = {}): PickedPhoto {
  return { uri: `picked://${name}`, name, byteCount: 1000, pixelCount: 256, exifDate: null, ...fields };
}

/** `files` maps each saved file name to the uri that it was copied from. */
export function createTestPhotoService(): PhotoService & { files: Map<string, string> } {
  const files = new Map<string, string>();
  return {
    files,
    pick: jest.fn(async () => []),
    readBytes: jest.fn(async () => JPEG_BYTES),
    compress: jest.fn(async (uri) => `${uri}#compressed`),
    saveFile: async (fileName, uri) => void files.set(fileName, uri),
    getFileUri: async (fileName) => `file://${fileName}`,
    appendFile: async (form, fieldName, fileName) => form.append(fieldName, files.get(fileName)),
    removeFile: async (fileName) => void files.delete(fileName),
    clearCaches: jest.fn(async () => undefined),
  };
}
