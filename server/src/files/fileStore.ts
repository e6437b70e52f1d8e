import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A `storageKey` is a file name that the server generated; it never comes from a request. */
export interface FileStore {
  write(storageKey: string, content: Buffer): Promise<void>;
  remove(storageKey: string): Promise<void>;
  getPath(storageKey: string): string;
  listKeys(): Promise<string[]>;
  getWriteTime(storageKey: string): Promise<Date>;
}

export function createDirectoryFileStore(directory: string): FileStore {
  const getPath = (storageKey: string): string => path.resolve(directory, storageKey);
  return {
    getPath,
    async write(storageKey, content) {
      await mkdir(directory, { recursive: true });
      await writeFile(getPath(storageKey), content, { flush: true });
    },
    remove: (storageKey) => rm(getPath(storageKey), { force: true }),
    async listKeys() {
      await mkdir(directory, { recursive: true });
      return readdir(directory);
    },
    getWriteTime: async (storageKey) => (await stat(getPath(storageKey))).mtime,
  };
}
