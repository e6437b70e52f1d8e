import { z } from 'zod';
import { idParamsSchema, timezoneSchema } from '../../http/fields.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import type { Feature } from '../feature.js';
import { parentType } from './recordType.js';
import { colorSchema, notificationTopicSchema, profileFields } from './schemas.js';
import { NOTIFICATION_TOPICS } from './tables.js';
import { updateParent } from './updateParent.js';

const updateParentRoute = defineWriteRoute({
  operationId: 'updateParent',
  summary: "Change one's own profile and settings, or the nameForChildren of a co-parent who is not a member",
  method: 'patch',
  path: '/parents/:id',
  access: 'parent',
  params: idParamsSchema,
  body: z
    .object({
      ...profileFields,
      color: colorSchema,
      timezone: timezoneSchema,
      pushEnabled: z.boolean(),
      emailEnabled: z.boolean(),
      mutedTopics: z.array(notificationTopicSchema).max(NOTIFICATION_TOPICS.length),
    })
    .partial(),
  apply: (write, { params, body }) => updateParent(write, params.id, body),
});

export const parentsFeature: Feature = {
  recordTypes: [parentType],
  routes: [
    updateParentRoute,
    ...defineReadRoutes(parentType, { path: '/parents', singularName: 'Parent', access: 'parent' }),
  ],
};
