import type { RetentionRules } from './types';

export const childRetention: RetentionRules = {};
