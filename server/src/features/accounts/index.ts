import type { Feature } from '../feature.js';
import { deviceRoutes } from './deviceRoutes.js';
import { sendEmailLinkJob } from './emailLinks.js';
import { accountPages } from './pages.js';
import { accountRoutes } from './routes.js';

export const accountsFeature: Feature = {
  routes: [...accountRoutes, ...deviceRoutes, ...accountPages],
  jobs: [sendEmailLinkJob],
};
