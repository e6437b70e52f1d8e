import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createUnreachableError } from '../../api/ApiError';
import type { FileService } from './FileService';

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

export function createExpoFileService(): FileService {
  return {
    clear,
    async shareDownload({ uri, headers }, { name, mimeType }) {
      const file = await File.downloadFileAsync(uri, await prepareFile(name), { headers }).catch(
        (error: Error) => Promise.reject(createUnreachableError(error.message)),
      );
      await shareAsync(file.uri, { mimeType });
    },
    async shareContent(content, { name, mimeType }) {
      const file = await prepareFile(name);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
