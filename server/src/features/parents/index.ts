import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import { idParamsSchema, timezoneSchema } from '../../http/fields.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import { editRecord, getRecord } from '../../sync/records.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import type { Feature } from '../feature.js';
import { parentType } from './recordType.js';
import { colorSchema, notificationTopicSchema, profileFields } from './schemas.js';
import { NOTIFICATION_TOPICS } from './tables.js';

const updateParentRoute = defineWriteRoute({
  operationId: 'updateParent',
  summary: "Change one's own profile and notification settings",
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
  async apply(write, { params, body }) {
    const parent = await getRecord(write, parentType, params.id);
    if (parent.id !== write.reader.id)
      throw new ApiError(403, 'not_own_profile', `id ${params.id} is another parent`);
    const coParent = write.parents.find(({ id }) => id !== parent.id && write.family.parentIds.includes(id));
    if (body.color && body.color === coParent?.color)
      throw new ApiError(409, 'color_taken', "color is the other parent's", { field: 'color' });
    const nameForChildren =
      body.nameForChildren === '' ? (body.displayName ?? parent.displayName) : body.nameForChildren;
    await editRecord(write, parentType, parent, { ...body, nameForChildren });
  },
});

export const parentsFeature: Feature = {
  recordTypes: [parentType],
  routes: [
    updateParentRoute,
    ...defineReadRoutes(parentType, { path: '/parents', singularName: 'Parent', access: 'parent' }),
  ],
};
