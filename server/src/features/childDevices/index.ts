import type { Feature } from '../feature.js';

export const childDevicesFeature: Feature = {};
