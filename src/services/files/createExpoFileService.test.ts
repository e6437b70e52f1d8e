import { File } from 'expo-file-system';
import { createExpoFileService } from './createExpoFileService';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Paths: {},
}));
jest.mock('expo-print', () => ({}));
jest.mock('expo-sharing', () => ({}));

it.each([
  ['response has status 429', 'rate_limited'],
  ['response has status: 429', 'rate_limited'],
  ['The request timed out.', 'unreachable'],
])('reports the download failure %j as %s', async (message, code) => {
  File.downloadFileAsync.mockRejectedValue(new Error(message));
  const download = createExpoFileService().shareDownload(
    { uri: 'http://127.0.0.1/archive', headers: {} },
    { name: 'archive.zip', mimeType: 'application/zip' },
  );
  await expect(download).rejects.toMatchObject({ code });
});
