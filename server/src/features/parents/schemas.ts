import { z } from 'zod';
import { createTextSchema } from '../../http/fields.js';
import { recordFields } from '../../sync/recordType.js';
import { PARENT_COLORS } from './colors.js';
import { NOTIFICATION_TOPICS, PARENT_STATUSES } from './tables.js';

export const UNDO_JOIN_HOURS = 24;

export const colorSchema = z.enum(PARENT_COLORS).meta({ id: 'ParentColor' });
export const notificationTopicSchema = z.enum(NOTIFICATION_TOPICS).meta({ id: 'NotificationTopic' });

export const profileFields = {
  displayName: createTextSchema(1, 40),
  nameForChildren: createTextSchema(0, 40).optional(),
};

/** What the rest of the family sees of a parent. */
export const sharedParentSchema = z.object({
  ...recordFields,
  status: z.enum(PARENT_STATUSES),
  displayName: z.string(),
  nameForChildren: z.string(),
  color: colorSchema,
  joinedAt: z.string().nullable(),
  invitedBy: z.string().nullable(),
  purgeAt: z.string().nullable(),
});

/** The optional fields reach only the parent that they describe. */
export const parentSchema = sharedParentSchema
  .extend({
    timezone: z.string().optional(),
    pushEnabled: z.boolean().optional(),
    emailEnabled: z.boolean().optional(),
    mutedTopics: z.array(notificationTopicSchema).optional(),
  })
  .meta({ id: 'Parent', 'x-periods': { undoJoinHours: UNDO_JOIN_HOURS } });
