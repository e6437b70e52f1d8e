import { z } from 'zod';
import type { AppContext } from '../context.js';
import { createAccessRevokedError, type MemberSession } from '../http/access.js';
import { idSchema, instantSchema } from '../http/fields.js';
import { parseInput } from '../http/parseInput.js';
import { defineRoute, type Route, type RouteDeclaration } from '../http/route.js';
import type { Reader } from './audience.js';
import { runFamilyWrite, type FamilyWrite, type WriteResponse } from './familyWrite.js';

/** A write made by a signed-in parent or a paired child. */
export interface MemberWrite extends FamilyWrite {
  reader: Reader;
}

export const writeResponseSchema = z
  .object({
    revision: z.int().describe('A sync at or past this revision includes the write.'),
    serverTime: z.string(),
  })
  .meta({ id: 'WriteResponse' });

export const writeHeadersSchema = z.object({ 'idempotency-key': idSchema });

/** Runs `apply` at most once per `idempotencyKey`. A repeated key returns the stored response. */
export function runMemberWrite(
  context: AppContext,
  { reader, idempotencyKey, editedAt }: { reader: Reader; idempotencyKey: string; editedAt?: string },
  apply: (write: MemberWrite) => Promise<unknown>,
): Promise<WriteResponse> {
  const { familyId, id: actorId } = reader;
  return runFamilyWrite(context, { familyId, actorId, editedAt, idempotencyKey }, async (write) => {
    // The parent may have left between authentication and the family lock.
    const isActiveParent = write.parents.some(
      (parent) => parent.id === actorId && parent.status === 'active',
    );
    if (reader.role === 'parent' && !isActiveParent) throw createAccessRevokedError();

    if (!write.isRepeated) await apply({ ...write, reader });
    return write.response;
  });
}

interface WriteRoute<TParams, TBody> extends RouteDeclaration<'parent' | 'member', TParams, TBody> {
  /** Also accepts `body` as a WebSocket frame of this type. */
  socketCommandType?: string;
  apply(write: MemberWrite, input: { params: z.output<TParams>; body: z.output<TBody> }): Promise<unknown>;
}

const editTimeFields = {
  updatedAt: instantSchema
    .optional()
    .describe('When the user made the edit. The default and maximum is the server time.'),
};

/** Declares a route that the app's mutation queue can replay: idempotent, and ordered by `updatedAt`. */
export function defineWriteRoute<TParams extends z.ZodObject, TBody extends z.ZodObject>({
  apply,
  socketCommandType,
  ...declaration
}: WriteRoute<TParams, TBody>): Route {
  const bodySchema = z.object({ ...declaration.body?.shape, ...editTimeFields });

  function execute(
    context: AppContext,
    { reader }: MemberSession,
    params: unknown,
    { updatedAt, ...body }: { updatedAt?: string },
    idempotencyKey: string,
  ): Promise<WriteResponse> {
    return runMemberWrite(context, { reader, idempotencyKey, editedAt: updatedAt }, (write) =>
      apply(write, { params: params as z.output<TParams>, body: body as z.output<TBody> }),
    );
  }

  return defineRoute({
    ...declaration,
    headers: writeHeadersSchema,
    body: bodySchema,
    response: writeResponseSchema,
    socketCommand: socketCommandType
      ? {
          type: socketCommandType,
          execute: (context, session, body, key) =>
            execute(context, session, {}, parseInput(bodySchema, body, 'body'), key),
        }
      : undefined,
    handle: ({ context, session, params, body, request }) =>
      execute(
        context,
        session,
        params,
        body,
        parseInput(writeHeadersSchema, request.headers, 'headers')['idempotency-key'],
      ),
  });
}
