import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { createExpoPhotoService } from './createExpoPhotoService';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1000 })) }));
jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));

const buildResult = (uri) => ({ canceled: false, assets: [{ uri, width: 4, height: 3 }] });

beforeEach(() => launchCameraAsync.mockResolvedValue(buildResult('file://new.jpg')));

it('returns the photo that was taken before Android killed the app', async () => {
  getPendingResultAsync.mockResolvedValue(buildResult('file://interrupted.jpg'));
  expect(await createExpoPhotoService().pick('camera', 1)).toMatchObject([{ uri: 'file://interrupted.jpg' }]);
});

it.each([null, { code: 'E_FAILED', message: 'failed' }])(
  'opens the camera when the pending result is %j',
  async (pendingResult) => {
    getPendingResultAsync.mockResolvedValue(pendingResult);
    expect(await createExpoPhotoService().pick('camera', 1)).toMatchObject([{ uri: 'file://new.jpg' }]);
  },
);
