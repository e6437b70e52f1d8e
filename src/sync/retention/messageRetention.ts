import { listRecentMessages } from '../../domain/messages/thread';
import type { RetentionRules } from './types';

export const messageRetention: RetentionRules = { messages: listRecentMessages };
