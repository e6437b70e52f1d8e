import { childRetention } from './childRetention';
import { eventRetention } from './eventRetention';
import { expenseRetention } from './expenseRetention';
import { messageRetention } from './messageRetention';
import { photoRetention } from './photoRetention';
import type { RetentionRules } from './types';

export const retentionRules: RetentionRules = {
  ...childRetention,
  ...eventRetention,
  ...expenseRetention,
  ...messageRetention,
  ...photoRetention,
};
