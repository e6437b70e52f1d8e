import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import type { PhotoService, PhotoSource, PickedPhoto } from './PhotoService';

const JPEG_QUALITY = 0.85;
/** Where expo-image-picker and expo-image-manipulator write, inside the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

// iOS purges the cache directory, so queued photos live in the document directory.
const getUploadDirectory = (): Directory => new Directory(Paths.document, 'uploads');
const getFile = (fileName: string): File => new File(getUploadDirectory(), fileName);

function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function toPickedPhoto({ uri, fileName, width, height, exif }: ImagePickerAsset): PickedPhoto {
  return {
    uri,
    name: fileName ?? null,
    byteCount: new File(uri).size,
    pixelCount: width * height,
    exifDate: typeof exif?.DateTimeOriginal === 'string' ? exif.DateTimeOriginal : null,
  };
}

/** Android may kill the app while the camera is open. The next process receives the photo here, once. */
async function takeInterruptedAssets(): Promise<ImagePickerAsset[] | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? result.assets : null;
}

async function pick(source: PhotoSource, maxCount: number): Promise<PickedPhoto[] | 'denied'> {
  const interruptedAssets = await takeInterruptedAssets();
  if (interruptedAssets) return interruptedAssets.map(toPickedPhoto);

  const isCamera = source === 'camera';
  const { granted } = await (isCamera
    ? requestCameraPermissionsAsync()
    : requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';

  const options: ImagePickerOptions = { mediaTypes: 'images', exif: true };
  const { assets } = await (isCamera
    ? launchCameraAsync(options)
    : launchImageLibraryAsync({
        ...options,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }));
  return (assets ?? []).map(toPickedPhoto);
}

async function compress(uri: string, maxSide: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's width and height may precede the EXIF rotation, so they are read from the decoded image.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    if (Math.max(width, height) > maxSide)
      context.resize(width > height ? { width: maxSide } : { height: maxSide });
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return result.uri;
  } finally {
    context.release();
  }
}

export function createExpoPhotoService(): PhotoService {
  return {
    pick,
    compress,
    readBytes: (uri) => new File(uri).bytes(),
    async saveFile(fileName, uri) {
      getUploadDirectory().create({ idempotent: true });
      await new File(uri).copy(getFile(fileName), { overwrite: true });
    },
    getFileUri: async (fileName) => getFile(fileName).uri,
    async appendFile(form, fieldName, fileName) {
      // React Native's XMLHttpRequest streams a part of this shape from disk.
      const part = { uri: getFile(fileName).uri, name: fileName, type: 'image/jpeg' };
      form.append(fieldName, part as unknown as Blob);
    },
    removeFile: async (fileName) => removeIfPresent(getFile(fileName)),
    async clearCaches() {
      // An interrupted photo is discarded too, so the next account does not receive it.
      await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache(), takeInterruptedAssets()]);
      for (const name of TEMPORARY_DIRECTORY_NAMES) removeIfPresent(new Directory(Paths.cache, name));
    },
  };
}
