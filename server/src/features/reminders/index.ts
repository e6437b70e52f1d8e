import type { Feature } from '../feature.js';

export const remindersFeature: Feature = {};
