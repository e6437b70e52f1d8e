import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PlatformServices } from '../../src/services/PlatformServices';
import { BrowserTimeInput } from './BrowserTimeInput';
import { createBrowserCalendarService } from './createBrowserCalendarService';
import { createBrowserFileService } from './createBrowserFileService';
import { createBrowserNotificationService } from './createBrowserNotificationService';
import { createBrowserPhotoService } from './createBrowserPhotoService';
import { createBrowserSpeechService } from './createBrowserSpeechService';
import { getBrowserLocale } from './getBrowserLocale';

function subscribeToNetwork(listener: (isConnected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  const subscription = new AbortController();
  for (const eventName of ['online', 'offline'])
    window.addEventListener(eventName, report, { signal: subscription.signal });
  return () => subscription.abort();
}

/** Stand-ins for the device capabilities that a browser lacks. */
export function createBrowserServices(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    deviceName: 'Browser preview',
    storage: AsyncStorage,
    secureStorage: {
      get: async (key) => localStorage.getItem(`secure.${key}`),
      set: async (key, value) => localStorage.setItem(`secure.${key}`, value),
      remove: async (key) => localStorage.removeItem(`secure.${key}`),
    },
    createId: () => crypto.randomUUID(),
    createSocket: (url) => new WebSocket(url),
    subscribeToNetwork,
    getLocale: getBrowserLocale,
    shareText: (text) => navigator.clipboard.writeText(text),
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
    calendar: createBrowserCalendarService(),
    files: createBrowserFileService(),
    notifications: createBrowserNotificationService(),
    photos: createBrowserPhotoService(),
    speech: createBrowserSpeechService(),
    TimeInput: BrowserTimeInput,
  };
}
