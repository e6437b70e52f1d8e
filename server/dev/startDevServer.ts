import cors from 'cors';
import express, { type Express } from 'express';
import { pino } from 'pino';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createContext, type AppContext } from '../src/context.js';
import type { Mail } from '../src/mail/mailer.js';
import { startServer } from '../src/server.js';
import { AdjustableClock } from './AdjustableClock.js';
import { FakePushSender } from './FakePushSender.js';
import { startMailCapture } from './mailCapture.js';

export interface DevServer {
  url: string;
  context: AppContext;
  mails: Mail[];
  pushSender: FakePushSender;
  advanceClock(durationMs: number): Promise<void>;
  stop(): Promise<void>;
}

interface DevServerOptions {
  /** Configuration variables over the development defaults. */
  environment: Record<string, string | undefined>;
  onMail?(mail: Mail): void;
  /** Mounts middleware in front of the real app. */
  extendApp?(app: Express): void;
}

/** The real server with stand-ins for mail delivery, push and the clock. */
export async function startDevServer({
  environment,
  onMail,
  extendApp,
}: DevServerOptions): Promise<DevServer> {
  const mailCapture = await startMailCapture(onMail);
  const config = parseConfig({
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    SMTP_URL: mailCapture.smtpUrl,
    MAIL_FROM: 'Twinporch <no-reply@twinporch.example>',
    CONTACT_EMAIL: 'privacy@twinporch.example',
    REQUESTS_PER_MINUTE: '100000000',
    LOG_LEVEL: 'error',
    ATTEMPTS_PER_ADDRESS: '100000',
    ...environment,
  });
  const clock = new AdjustableClock();
  const logger = pino({ level: config.LOG_LEVEL });
  const pushSender = new FakePushSender(logger);
  const context = await createContext(config, { clock, logger, pushSender });

  const app = express()
    .disable('x-powered-by')
    .use(cors({ maxAge: 600 }));
  extendApp?.(app);
  const server = await startServer(context, app.use(createApp(context)));
  const url = `http://127.0.0.1:${server.port}`;
  config.PUBLIC_URL = environment.PUBLIC_URL ?? url;

  return {
    url,
    context,
    mails: mailCapture.mails,
    pushSender,
    advanceClock: (durationMs) => clock.advance(context.pool, durationMs),
    async stop() {
      await server.stop();
      await mailCapture.stop();
    },
  };
}
