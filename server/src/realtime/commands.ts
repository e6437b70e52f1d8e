import { z } from 'zod';
import type { AppContext } from '../context.js';
import { findSessionsByIds } from '../features/accounts/sessions.js';
import { assertAccess, type MemberSession } from '../http/access.js';
import { toApiError } from '../http/errorHandler.js';
import { ApiError, createFieldError } from '../http/errors.js';
import { idSchema } from '../http/fields.js';
import { parseInput } from '../http/parseInput.js';
import type { Route } from '../http/route.js';
import { sendFrame, type Connection } from './connections.js';

/** `id` is the idempotency key, and is echoed in the `ack` frame. */
const frameSchema = z.object({ type: z.string(), id: idSchema, body: z.unknown() });

function parseFrame(text: string): z.infer<typeof frameSchema> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ApiError(400, 'malformed_request', 'frame is not valid JSON');
  }
  return parseInput(frameSchema, json, 'frame');
}

/** Runs a client frame through the write route that declares its type, and acknowledges it with that route's response. */
export async function handleCommandFrame(
  context: AppContext,
  routes: Route[],
  connection: Connection,
  text: string,
): Promise<void> {
  let id: string | null = null;
  try {
    const frame = parseFrame(text);
    id = frame.id;
    const route = routes.find(({ socketCommand }) => socketCommand?.type === frame.type);
    if (!route?.socketCommand) throw createFieldError('type', 'invalid_value', 'is not a known command');

    const [session] = await findSessionsByIds(context.db, [connection.sessionId]);
    assertAccess(session, route.access, connection.reader.familyId);
    const body = await route.socketCommand.execute(context, session as MemberSession, frame.body, id);
    sendFrame(connection.socket, { type: 'ack', id, status: 200, body });
  } catch (error) {
    const { status, body } = toApiError(context, error);
    sendFrame(connection.socket, { type: 'ack', id, status, body });
  }
}
