import { randomUUID } from 'node:crypto';
import type { PlatformServices } from '../src/services/PlatformServices';
import { britishLocale } from './factories';
import { MemoryStorage } from './MemoryStorage';
import { createTestCalendarService } from './services/createTestCalendarService';
import { createTestFileService } from './services/createTestFileService';
import { createTestNotificationService } from './services/createTestNotificationService';
import { createTestPhotoService } from './services/createTestPhotoService';
import { createTestSpeechService } from './services/createTestSpeechService';

export function createTestServices(): PlatformServices {
  const secrets = new Map<string, string>();
  return {
    apiUrl: 'http://127.0.0.1',
    deviceName: 'Test phone',
    storage: new MemoryStorage(),
    secureStorage: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    createId: randomUUID,
    createSocket: jest.fn(),
    subscribeToNetwork: () => () => undefined,
    getLocale: () => britishLocale,
    shareText: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    calendar: createTestCalendarService(),
    files: createTestFileService(),
    notifications: createTestNotificationService(),
    photos: createTestPhotoService(),
    speech: createTestSpeechService(),
    TimeInput: ({ children }) => children,
  };
}
