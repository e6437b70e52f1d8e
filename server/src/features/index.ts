import { createSocketTicketRoute } from '../realtime/tickets.js';
import { defineSyncRoute } from '../sync/syncRoute.js';
import { accountsFeature } from './accounts/index.js';
import { activityFeature } from './activity/index.js';
import { childrenFeature } from './children/index.js';
import { custodyFeature } from './custody/index.js';
import { familiesFeature } from './families/index.js';
import type { Feature } from './feature.js';
import { invitesFeature } from './invites/index.js';
import { notificationsFeature } from './notifications/index.js';
import { parentsFeature } from './parents/index.js';

const features: Feature[] = [
  accountsFeature,
  familiesFeature,
  parentsFeature,
  invitesFeature,
  childrenFeature,
  custodyFeature,
  activityFeature,
  notificationsFeature,
];

const recordTypes = features.flatMap((feature) => feature.recordTypes ?? []);

export const routes = [
  defineSyncRoute(recordTypes),
  createSocketTicketRoute,
  ...features.flatMap((feature) => feature.routes ?? []),
];
export const jobs = features.flatMap((feature) => feature.jobs ?? []);
