import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { ApiError, createUnreachableError } from '../../api/ApiError';
import type { FileService } from './FileService';

// A4 in points. Android takes its margins from the document's @page rule, which iOS ignores.
const PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

// Android's receiving app reads the file after the share sheet has closed, so it stays until the next share or sign-out.
const getDirectory = (): Directory => new Directory(Paths.cache, 'shared');

async function clear(): Promise<void> {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

async function prepareFile(name: string): Promise<File> {
  await clear();
  getDirectory().create();
  return new File(getDirectory(), name);
}

/** expo-file-system discards the body of a refusal, and reports its status only in the message. */
function toDownloadError({ message }: Error): ApiError {
  return /status:? 429\b/.test(message)
    ? new ApiError(429, 'rate_limited', message)
    : createUnreachableError(message);
}

export function createExpoFileService(): FileService {
  return {
    clear,
    async shareDownload({ uri, headers }, { name, mimeType }) {
      const file = await File.downloadFileAsync(uri, await prepareFile(name), { headers }).catch(
        (error: Error) => Promise.reject(toDownloadError(error)),
      );
      await shareAsync(file.uri, { mimeType });
    },
    async shareContent(content, { name, mimeType }) {
      const file = await prepareFile(name);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    async sharePdf(html, name) {
      const { uri } = await printToFileAsync({ html, ...PAGE });
      const file = await prepareFile(name);
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    print: (html) =>
      printAsync({ html, ...PAGE }).catch((error: { code?: string }) => {
        // iOS reports a cancelled dialog as this error.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
      }),
  };
}
