import type { Feature } from '../feature.js';

export const photosFeature: Feature = {};
