import type { Feature } from '../feature.js';
import { exportRoutes } from './exportRoutes.js';
import { verificationPages } from './verificationPages.js';

export const recordsFeature: Feature = { routes: [...exportRoutes, ...verificationPages] };
