import type { Feature } from '../feature.js';

export const routinesFeature: Feature = {};
