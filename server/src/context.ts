import type { Pool } from 'pg';
import { pino, type Logger } from 'pino';
import type { Config } from './config.js';
import { connectDatabase, type Database } from './db/client.js';
import { createDirectoryFileStore, type FileStore } from './files/fileStore.js';
import { createSmtpMailer, type Mailer } from './mail/mailer.js';

export interface Clock {
  now(): Date;
}

export interface DeviceToken {
  parentId: string;
  platform: 'ios' | 'android';
  value: string;
}

export interface PushSender {
  register(token: DeviceToken): Promise<void>;
  send(parentId: string, title: string, body: string): Promise<void>;
}

export interface AppContext {
  config: Config;
  pool: Pool;
  db: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  fileStore: FileStore;
  pushSender?: PushSender;
}

export async function createContext(
  config: Config,
  overrides: Partial<Pick<AppContext, 'clock' | 'logger' | 'pushSender'>> = {},
): Promise<AppContext> {
  const logger = overrides.logger ?? pino({ level: config.LOG_LEVEL });
  return {
    config,
    ...(await connectDatabase(config.DATABASE_URL, logger)),
    clock: { now: () => new Date() },
    logger,
    mailer: createSmtpMailer(config),
    fileStore: createDirectoryFileStore(config.FILE_DIRECTORY),
    ...overrides,
  };
}
