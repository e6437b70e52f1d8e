import { createSocketTicketRoute } from '../realtime/tickets.js';
import { defineSyncRoute } from '../sync/syncRoute.js';
import { accountsFeature } from './accounts/index.js';
import { activityFeature } from './activity/index.js';
import { childDevicesFeature } from './childDevices/index.js';
import { childrenFeature } from './children/index.js';
import { custodyFeature } from './custody/index.js';
import { eventsFeature } from './events/index.js';
import { expensesFeature } from './expenses/index.js';
import { familiesFeature } from './families/index.js';
import type { Feature } from './feature.js';
import { invitesFeature } from './invites/index.js';
import { createLeavingFeature } from './leaving/index.js';
import { messagesFeature } from './messages/index.js';
import { moodsFeature } from './moods/index.js';
import { notificationsFeature } from './notifications/index.js';
import { operationsFeature } from './operations/index.js';
import { packingFeature } from './packing/index.js';
import { parentsFeature } from './parents/index.js';
import { photosFeature } from './photos/index.js';
import { createPrivacyFeature } from './privacy/index.js';
import { recordsFeature } from './records/index.js';
import { remindersFeature } from './reminders/index.js';
import { routinesFeature } from './routines/index.js';

const recordFeatures: Feature[] = [
  accountsFeature,
  familiesFeature,
  parentsFeature,
  invitesFeature,
  childrenFeature,
  custodyFeature,
  eventsFeature,
  remindersFeature,
  messagesFeature,
  expensesFeature,
  photosFeature,
  packingFeature,
  routinesFeature,
  moodsFeature,
  childDevicesFeature,
  activityFeature,
  recordsFeature,
  notificationsFeature,
];

const recordTypes = recordFeatures.flatMap((feature) => feature.recordTypes ?? []);
const features = [
  ...recordFeatures,
  createLeavingFeature(recordFeatures),
  createPrivacyFeature(recordTypes),
  operationsFeature,
];

export const routes = [
  defineSyncRoute(recordTypes),
  createSocketTicketRoute,
  ...features.flatMap((feature) => feature.routes ?? []),
];
export const jobs = features.flatMap((feature) => feature.jobs ?? []);
