import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { Linking, Share } from 'react-native';
import type { DeviceLocale } from '../domain/formatter';
import { createExpoCalendarService } from './calendar/createExpoCalendarService';
import { createExpoFileService } from './files/createExpoFileService';
import { NativeTimeInput } from './NativeTimeInput';
import { createExpoNotificationService } from './notifications/createExpoNotificationService';
import { createExpoPhotoService } from './photos/createExpoPhotoService';
import type { PlatformServices } from './PlatformServices';
import { createExpoSpeechService } from './speech/createExpoSpeechService';

// Background sync reads the token while the phone is locked.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function getLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    timeZone: calendar.timeZone ?? 'UTC',
    currency: locale.currencyCode ?? 'GBP',
    decimalSeparator: locale.decimalSeparator ?? '.',
    // expo-localization numbers Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? 2) - 1,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}

export function createExpoServices(apiUrl: string): PlatformServices {
  // NetInfo's default probe goes to a third party.
  configureNetInfo({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  return {
    apiUrl,
    deviceName: modelName ?? 'Phone',
    storage: AsyncStorage,
    secureStorage: {
      get: (key) => SecureStore.getItemAsync(key, keychainOptions),
      set: (key, value) => SecureStore.setItemAsync(key, value, keychainOptions),
      remove: (key) => SecureStore.deleteItemAsync(key, keychainOptions),
    },
    createId: randomUUID,
    createSocket: (url) => new WebSocket(url),
    subscribeToNetwork: (listener) =>
      addNetworkListener(({ isConnected }) => listener(isConnected !== false)),
    getLocale,
    shareText: async (message) => void (await Share.share({ message })),
    openSystemSettings: () => Linking.openSettings(),
    calendar: createExpoCalendarService(),
    files: createExpoFileService(),
    notifications: createExpoNotificationService(),
    photos: createExpoPhotoService(),
    speech: createExpoSpeechService(),
    TimeInput: NativeTimeInput,
  };
}
