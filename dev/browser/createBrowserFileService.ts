import { createResponseError, createUnreachableError } from '../../src/api/ApiError';
import type { FileService } from '../../src/services/files/FileService';

function saveBlob(blob: Blob, name: string): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name }).click();
}

async function printInNewTab(html: string): Promise<void> {
  const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  tab?.addEventListener('load', () => tab.print());
}

/** Shares a file by downloading it, and a PDF through the browser's print dialog. */
export function createBrowserFileService(): FileService {
  return {
    async shareDownload({ uri, headers }, { name }) {
      const response = await fetch(uri, { headers }).catch(() => undefined);
      if (!response) throw createUnreachableError(`${name} could not be downloaded`);
      if (!response.ok) throw createResponseError(response.status, await response.json());
      saveBlob(await response.blob(), name);
    },
    shareContent: async (content, { name, mimeType }) =>
      saveBlob(new Blob([content], { type: mimeType }), name),
    sharePdf: printInNewTab,
    print: printInNewTab,
    clear: async () => undefined,
  };
}
