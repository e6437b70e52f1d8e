import type { Logger } from 'pino';
import type { DeviceToken, PushSender } from '../src/context.js';

/** Logs and stores what a real sender would deliver. */
export class FakePushSender implements PushSender {
  readonly tokens: DeviceToken[] = [];
  readonly sends: { parentId: string; title: string; body: string }[] = [];

  constructor(private readonly logger: Logger) {}

  async register(token: DeviceToken): Promise<void> {
    this.tokens.push(token);
  }

  async send(parentId: string, title: string, body: string): Promise<void> {
    this.sends.push({ parentId, title, body });
    this.logger.info({ parentId, title, body }, 'push');
  }
}
