import { z } from 'zod';
import { createTextSchema, idParamsSchema, idSchema } from '../../http/fields.js';
import { defineReadRoutes } from '../../sync/readRoutes.js';
import { defineWriteRoute } from '../../sync/writeRoute.js';
import type { Feature } from '../feature.js';
import { messageType } from './recordType.js';
import { getSearchCondition } from './search.js';
import { editMessage, markMessagesRead, purgeMessages, sendMessage } from './service.js';
import { ATTACHMENT_TYPES } from './tables.js';

const bodySchema = createTextSchema(1, 2000);

export const messagesFeature: Feature = {
  recordTypes: [messageType],
  purgeParent: purgeMessages,
  routes: [
    ...defineReadRoutes(messageType, {
      path: '/messages',
      singularName: 'Message',
      access: 'parent',
      sortField: 'sentAt',
      filter: {
        query: z.object({
          search: createTextSchema(1, 200)
            .optional()
            .describe('Words that body must all contain, in any order and case.'),
        }),
        getCondition: ({ search }) => (search ? getSearchCondition(search) : undefined),
      },
    }),
    defineWriteRoute({
      operationId: 'sendMessage',
      summary: 'Send a message to the other parent',
      method: 'post',
      path: '/messages',
      access: 'parent',
      socketCommandType: 'message.send',
      body: z.object({
        id: idSchema,
        body: bodySchema,
        attachment: z
          .object({ type: z.enum(ATTACHMENT_TYPES), refId: idSchema })
          .nullable()
          .default(null),
      }),
      apply: (write, { body }) => sendMessage(write, body),
    }),
    defineWriteRoute({
      operationId: 'markMessagesRead',
      summary: 'Mark the thread as read up to a message',
      method: 'post',
      path: '/messages/read',
      access: 'parent',
      socketCommandType: 'message.read',
      body: z.object({ lastMessageId: idSchema }),
      apply: (write, { body }) => markMessagesRead(write, body.lastMessageId),
    }),
    defineWriteRoute({
      operationId: 'editMessage',
      summary: 'Edit a message within 5 minutes of sending it',
      method: 'patch',
      path: '/messages/:id',
      access: 'parent',
      params: idParamsSchema,
      body: z.object({ body: bodySchema }),
      apply: (write, { params, body }) => editMessage(write, params.id, body.body),
    }),
  ],
};
