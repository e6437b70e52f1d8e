import type { Feature } from '../feature.js';
import { sendPushJob } from './notifyParent.js';

export const notificationsFeature: Feature = { jobs: [sendPushJob] };
