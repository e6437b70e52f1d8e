import type { Feature } from '../feature.js';

export const moodsFeature: Feature = {};
