import type { RetentionRules } from './types';

export const expenseRetention: RetentionRules = {};
