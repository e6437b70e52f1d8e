import { z } from 'zod';
import { createTextSchema, currencySchema, idParamsSchema, timezoneSchema } from '../../http/fields.js';
import { editRecord, getRecord } from '../../sync/records.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import { familyType } from './recordType.js';
import { decideTimezone, proposeTimezone } from './timezone.js';

export const familyFields = { name: createTextSchema(1, 60), currency: currencySchema };

const timezoneCommand = {
  method: 'post',
  access: 'parent',
  body: z.object({ timezone: timezoneSchema }),
} as const;

export const familySettingsRoutes = [
  defineWriteRoute({
    operationId: 'updateFamily',
    summary: "Change the family's name or default currency",
    method: 'patch',
    path: '/families/:id',
    access: 'parent',
    params: idParamsSchema,
    body: z.object(familyFields).partial(),
    apply: async (write, { params, body }) =>
      editRecord(write, familyType, await getRecord(write, familyType, params.id), body),
  }),
  defineWriteRoute({
    ...timezoneCommand,
    operationId: 'proposeTimezone',
    summary: "Propose the family's time zone",
    path: '/family/timezone',
    apply: (write, { body }) => proposeTimezone(write, body.timezone),
  }),
  defineWriteRoute({
    ...timezoneCommand,
    operationId: 'acceptTimezone',
    summary: 'Accept the proposed time zone',
    path: '/family/timezone/accept',
    apply: (write, { body }) => decideTimezone(write, body.timezone, true),
  }),
  defineWriteRoute({
    ...timezoneCommand,
    operationId: 'declineTimezone',
    summary: "Decline the proposed time zone, or withdraw one's own",
    path: '/family/timezone/decline',
    apply: (write, { body }) => decideTimezone(write, body.timezone, false),
  }),
];
