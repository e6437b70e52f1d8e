import { z } from 'zod';
import { createTextSchema, idParamsSchema, idSchema } from '../../http/fields.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import type { Feature } from '../feature.js';
import { childType, RESTORE_PERIOD_DAYS } from './recordType.js';
import { archiveChild, createChild, restoreChild, updateChild } from './service.js';

const profileSchema = z.object({
  name: createTextSchema(1, 40),
  birthYear: z.int().min(1990).max(2199),
  avatar: createTextSchema(1, 12),
  pinHash: z
    .string()
    .regex(/^[0-9a-f]{32}:[0-9a-f]{64}$/)
    .describe('The salt and the SHA-256 of salt + PIN, in hexadecimal, joined by ":".'),
});

export const childrenFeature: Feature = {
  recordTypes: [childType],
  routes: [
    ...defineReadRoutes(childType, { path: '/children', singularName: 'Child', access: 'parent' }),
    defineWriteRoute({
      operationId: 'createChild',
      summary: 'Add a child',
      method: 'post',
      path: '/children',
      access: 'parent',
      body: profileSchema.extend({ id: idSchema }),
      apply: (write, { body }) => createChild(write, body),
    }),
    defineWriteRoute({
      operationId: 'updateChild',
      summary: "Change a child's profile",
      method: 'patch',
      path: '/children/:id',
      access: 'parent',
      params: idParamsSchema,
      body: profileSchema.partial(),
      apply: (write, { params, body }) => updateChild(write, params.id, body),
    }),
    defineWriteRoute({
      operationId: 'archiveChild',
      summary: `Delete a child, restorably for ${RESTORE_PERIOD_DAYS} days`,
      method: 'delete',
      path: '/children/:id',
      access: 'parent',
      params: idParamsSchema,
      apply: (write, { params }) => archiveChild(write, params.id),
    }),
    defineWriteRoute({
      operationId: 'restoreChild',
      summary: 'Restore a deleted child',
      method: 'post',
      path: '/children/:id/restore',
      access: 'parent',
      params: idParamsSchema,
      apply: (write, { params }) => restoreChild(write, params.id),
    }),
  ],
};
