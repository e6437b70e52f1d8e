import { defineReadRoutes } from '../../sync/readRoutes.js';
import type { Feature } from '../feature.js';
import { parentType } from './recordType.js';

export const parentsFeature: Feature = {
  recordTypes: [parentType],
  routes: defineReadRoutes(parentType, { path: '/parents', singularName: 'Parent', access: 'parent' }),
};
