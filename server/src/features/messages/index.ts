import type { Feature } from '../feature.js';

export const messagesFeature: Feature = {};
