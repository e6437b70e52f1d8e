import { z } from 'zod';
import { idSchema, timezoneSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import { identitySchema } from '../accounts/schemas.js';
import { getIdentity } from '../accounts/sessions.js';
import type { Feature } from '../feature.js';
import { colorSchema, profileFields } from '../parents/schemas.js';
import { familyType } from './recordType.js';
import { createFamily } from './service.js';
import { familyFields, familySettingsRoutes } from './settingsRoutes.js';

const createFamilyRoute = defineRoute({
  operationId: 'createFamily',
  summary: 'Create a family with a placeholder co-parent',
  method: 'post',
  path: '/families',
  access: 'account',
  body: z.object({
    id: idSchema,
    ...familyFields,
    timezone: timezoneSchema,
    color: colorSchema,
    ...profileFields,
    coParentNameForChildren: profileFields.nameForChildren,
  }),
  response: identitySchema,
  async handle({ context, session, body }) {
    await createFamily(context, session.accountId, body);
    return getIdentity(context, session.id);
  },
});

export const familiesFeature: Feature = {
  recordTypes: [familyType],
  routes: [
    createFamilyRoute,
    ...familySettingsRoutes,
    ...defineReadRoutes(familyType, { path: '/families', singularName: 'Family', access: 'parent' }),
  ],
};
