import type { RetentionRules } from './types';

export const eventRetention: RetentionRules = {};
