import type { Feature } from '../feature.js';
import { sendEmailLinkJob } from './emailLinks.js';
import { accountPages } from './pages.js';
import { accountRoutes } from './routes.js';

export const accountsFeature: Feature = {
  routes: [...accountRoutes, ...accountPages],
  jobs: [sendEmailLinkJob],
};
