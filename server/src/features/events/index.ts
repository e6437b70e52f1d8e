import { z } from 'zod';
import { idParamsSchema, instantSchema } from '../../http/fields.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import type { Feature } from '../feature.js';
import { dismissConflict } from './conflicts.js';
import { purgeChildEvents, purgeParentEvents } from './purge.js';
import { eventConflictType, eventType, isEndingFrom } from './recordTypes.js';
import { eventReminderJob } from './reminderJob.js';
import { createEventSchema, deleteEventSchema, updateEventSchema } from './schemas.js';
import { createEvent, deleteEvent, updateEvent } from './service.js';

export const eventsFeature: Feature = {
  recordTypes: [eventType, eventConflictType],
  jobs: [eventReminderJob],
  purgeParent: purgeParentEvents,
  purgeChild: purgeChildEvents,
  routes: [
    ...defineReadRoutes(eventType, {
      path: '/events',
      singularName: 'Event',
      access: 'member',
      sortField: 'start',
      filter: {
        query: z.object({
          endsFrom: instantSchema
            .optional()
            .describe('Inclusive lower bound of end, or of start without one.'),
        }),
        getCondition: ({ endsFrom }) => (endsFrom ? isEndingFrom(endsFrom) : undefined),
      },
    }),
    defineWriteRoute({
      operationId: 'createEvent',
      summary: 'Add an event, with its repeats',
      method: 'post',
      path: '/events',
      access: 'parent',
      body: createEventSchema,
      apply: (write, { body }) => createEvent(write, body),
    }),
    defineWriteRoute({
      operationId: 'updateEvent',
      summary: 'Change an event, and optionally those that follow it',
      method: 'patch',
      path: '/events/:id',
      access: 'parent',
      params: idParamsSchema,
      body: updateEventSchema,
      apply: (write, { params, body }) => updateEvent(write, params.id, body),
    }),
    defineWriteRoute({
      operationId: 'deleteEvent',
      summary: 'Delete an event, and optionally those that follow it',
      method: 'delete',
      path: '/events/:id',
      access: 'parent',
      params: idParamsSchema,
      body: deleteEventSchema,
      apply: (write, { params, body }) => deleteEvent(write, params.id, body.followingIds),
    }),
    defineWriteRoute({
      operationId: 'dismissEventConflict',
      summary: 'Dismiss the notice of a replaced edit',
      method: 'delete',
      path: '/event-conflicts/:id',
      access: 'parent',
      params: idParamsSchema,
      apply: (write, { params }) => dismissConflict(write, params.id),
    }),
  ],
};
