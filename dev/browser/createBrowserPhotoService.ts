import type { PhotoService, PickedPhoto } from '../../src/services/photos/PhotoService';

const openUploadCache = (): Promise<Cache> => caches.open('uploads');
const fetchBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

async function readFile(fileName: string): Promise<Blob> {
  const response = await (await openUploadCache()).match(`/${fileName}`);
  return response?.blob() ?? new Blob();
}

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: isMultiple });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

function toPickedPhoto(file: File): PickedPhoto {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    byteCount: file.size,
    pixelCount: 0,
    exifDate: null,
  };
}

async function compress(uri: string, maxSide: number): Promise<string> {
  const bitmap = await createImageBitmap(await fetchBlob(uri));
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }));
}

/**
 * A file chooser stands in for the camera and the library, and the Cache API for the document directory.
 * Setting `photoPermission` to `denied` in localStorage stands in for a denied permission.
 */
export function createBrowserPhotoService(): PhotoService {
  return {
    async pick(source, maxCount) {
      if (localStorage.getItem('photoPermission') === 'denied') return 'denied';
      return (await chooseFiles(source === 'library' && maxCount > 1)).map(toPickedPhoto);
    },
    compress,
    readBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
    saveFile: async (fileName, uri) =>
      (await openUploadCache()).put(`/${fileName}`, new Response(await fetchBlob(uri))),
    getFileUri: async (fileName) => URL.createObjectURL(await readFile(fileName)),
    appendFile: async (form, fieldName, fileName) =>
      form.append(fieldName, await readFile(fileName), fileName),
    removeFile: async (fileName) => void (await (await openUploadCache()).delete(`/${fileName}`)),
    // A page cannot clear the browser's HTTP cache.
    clearCaches: async () => undefined,
  };
}
