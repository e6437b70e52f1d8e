import type { Feature } from '../feature.js';

export const expensesFeature: Feature = {};
