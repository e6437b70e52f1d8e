import type { ComponentType, ReactNode } from 'react';
import type { DeviceLocale } from '../domain/formatter';
import type { CalendarService } from './calendar/CalendarService';
import type { FileService } from './files/FileService';
import type { NotificationService } from './notifications/NotificationService';
import type { PhotoService } from './photos/PhotoService';
import type { SpeechService } from './speech/SpeechService';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly [string, string | null][]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface TimeInputProps {
  label: string;
  /** HH:mm */
  value: string;
  onChange(value: string): void;
  /** The formatted time, for platforms whose picker has no inline control. */
  children: ReactNode;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface PlatformServices {
  apiUrl: string;
  deviceName: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  createId(): string;
  createSocket(url: string): WebSocket;
  /** Returns the function that unsubscribes. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  getLocale(): DeviceLocale;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  calendar: CalendarService;
  files: FileService;
  notifications: NotificationService;
  photos: PhotoService;
  speech: SpeechService;
  TimeInput: ComponentType<TimeInputProps>;
}
