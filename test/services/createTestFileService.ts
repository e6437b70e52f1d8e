import type { FileService } from '../../src/services/files/FileService';

export function createTestFileService(): FileService {
  return {
    shareDownload: jest.fn(async () => undefined),
    shareContent: jest.fn(async () => undefined),
    sharePdf: jest.fn(async () => undefined),
    print: jest.fn(async () => undefined),
    clear: jest.fn(async () => undefined),
  };
}
