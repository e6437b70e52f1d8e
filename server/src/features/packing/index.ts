import type { Feature } from '../feature.js';

export const packingFeature: Feature = {};
