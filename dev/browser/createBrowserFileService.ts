import { createUnreachableError } from '../../src/api/ApiError';
import type { FileService } from '../../src/services/files/FileService';

function saveBlob(blob: Blob, name: string): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name }).click();
}

/** Shares a file by downloading it. */
export function createBrowserFileService(): FileService {
  return {
    async shareDownload({ uri, headers }, { name }) {
      const response = await fetch(uri, { headers }).catch(() => undefined);
      if (!response?.ok) throw createUnreachableError(`${name} could not be downloaded`);
      saveBlob(await response.blob(), name);
    },
    shareContent: async (content, { name, mimeType }) =>
      saveBlob(new Blob([content], { type: mimeType }), name),
    clear: async () => undefined,
  };
}
