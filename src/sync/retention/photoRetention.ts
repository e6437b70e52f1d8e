import type { RetentionRules } from './types';

export const photoRetention: RetentionRules = {};
