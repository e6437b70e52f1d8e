export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  uri: string;
  name: string | null;
  byteCount: number;
  /** 0 when the picker cannot tell. */
  pixelCount: number;
  /** EXIF's DateTimeOriginal: "2027:01:09 14:30:00". */
  exifDate: string | null;
}

/** A `fileName` names a file that outlives a restart. Its absolute path may change, so only the name is stored. */
export interface PhotoService {
  /** Resolves with no photos when the user cancels, and at once with the photos of a pick that a restart interrupted. */
  pick(source: PhotoSource, maxCount: number): Promise<PickedPhoto[] | 'denied'>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Returns the uri of a temporary, upright JPEG that is never upscaled. Rejects if the image cannot be decoded. */
  compress(uri: string, maxSide: number): Promise<string>;
  saveFile(fileName: string, uri: string): Promise<void>;
  getFileUri(fileName: string): Promise<string>;
  appendFile(form: FormData, fieldName: string, fileName: string): Promise<void>;
  removeFile(fileName: string): Promise<void>;
  /** Removes downloaded images, and the temporary files of picking and compressing. */
  clearCaches(): Promise<void>;
}
