import type { RetentionRules } from './types';

export const messageRetention: RetentionRules = {};
