import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { createTextSchema, idParamsSchema, idSchema } from '../../http/fields.js';
import { limitAttempts } from '../../http/limitAttempts.js';
import { defineRoute } from '../../http/route.js';
import { deviceNameSchema, signInResponseSchema } from '../accounts/schemas.js';
import type { Feature } from '../feature.js';
import { createPairingCode, pairDevice } from './pairing.js';
import {
  childDeviceSchema,
  listDevices,
  revokeDevice,
  revokeDevices,
  revokeDevicesPairedBy,
} from './service.js';
import { childDevices, pairingCodes } from './tables.js';

export const childDevicesFeature: Feature = {
  routes: [
    defineRoute({
      operationId: 'createPairingCode',
      summary: "Create a single-use, 10-minute code for a child's own device",
      method: 'post',
      path: '/pairing-codes',
      access: 'parent',
      body: z.object({ childId: idSchema }),
      response: z.object({ code: z.string(), expiresAt: z.string() }),
      async handle({ context, request, session, body }) {
        await limitAttempts(context, request, 'create_pairing_code', session.accountId);
        return createPairingCode(context, session.reader, body.childId);
      },
    }),
    defineRoute({
      operationId: 'pairDevice',
      summary: 'Exchange a pairing code for a child session',
      method: 'post',
      path: '/auth/pair',
      access: 'public',
      body: z.object({ code: createTextSchema(1, 20), deviceName: deviceNameSchema }),
      response: signInResponseSchema,
      async handle({ context, request, body }) {
        await limitAttempts(context, request, 'pair_device');
        return pairDevice(context, body);
      },
    }),
    defineRoute({
      operationId: 'listChildDevices',
      summary: "List the children's paired devices",
      method: 'get',
      path: '/child-devices',
      access: 'parent',
      response: z.object({ records: z.array(childDeviceSchema) }),
      handle: async ({ context, session }) => ({
        records: await listDevices(context, session.reader.familyId),
      }),
    }),
    defineRoute({
      operationId: 'revokeChildDevice',
      summary: "End a paired device's access",
      method: 'delete',
      path: '/child-devices/:id',
      access: 'parent',
      params: idParamsSchema,
      handle: ({ context, session, params }) => revokeDevice(context, session.reader, params.id),
    }),
  ],
  purgeParent: revokeDevicesPairedBy,
  async purgeChild(write, childId) {
    await write.db.delete(pairingCodes).where(eq(pairingCodes.childId, childId));
    await revokeDevices(write, eq(childDevices.childId, childId));
  },
};
