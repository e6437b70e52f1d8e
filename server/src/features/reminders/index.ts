import { z } from 'zod';
import { createTextSchema, idParamsSchema, idSchema, instantSchema } from '../../http/fields.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import type { Feature } from '../feature.js';
import { reminderType } from './recordType.js';
import {
  createReminder,
  deleteReminder,
  purgePersonalReminders,
  reminderJob,
  updateReminder,
} from './service.js';

const detailsSchema = z.object({ text: createTextSchema(1, 200), dueAt: instantSchema, shared: z.boolean() });

export const remindersFeature: Feature = {
  recordTypes: [reminderType],
  jobs: [reminderJob],
  purgeParent: purgePersonalReminders,
  routes: [
    ...defineReadRoutes(reminderType, {
      path: '/reminders',
      singularName: 'Reminder',
      access: 'parent',
      sortField: 'dueAt',
    }),
    defineWriteRoute({
      operationId: 'createReminder',
      summary: 'Add a personal or shared reminder',
      method: 'post',
      path: '/reminders',
      access: 'parent',
      body: detailsSchema.extend({ id: idSchema }),
      apply: (write, { body }) => createReminder(write, body),
    }),
    defineWriteRoute({
      operationId: 'updateReminder',
      summary: 'Change a reminder or set whether it is done',
      method: 'patch',
      path: '/reminders/:id',
      access: 'parent',
      params: idParamsSchema,
      body: detailsSchema.extend({ done: z.boolean() }).partial(),
      apply: (write, { params, body }) => updateReminder(write, params.id, body),
    }),
    defineWriteRoute({
      operationId: 'deleteReminder',
      summary: 'Delete a reminder',
      method: 'delete',
      path: '/reminders/:id',
      access: 'parent',
      params: idParamsSchema,
      apply: (write, { params }) => deleteReminder(write, params.id),
    }),
  ],
};
