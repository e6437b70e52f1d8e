import { addMinutes } from 'date-fns';
import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { getOnlyRow } from '../../db/client.js';
import { ApiError } from '../../http/errors.js';
import type { Reader } from '../../sync/audience.js';
import { runFamilyWrite } from '../../sync/familyWrite.js';
import type { SignInResponse } from '../accounts/schemas.js';
import { startSession } from '../accounts/sessions.js';
import { sessions } from '../accounts/tables.js';
import { createTypedCode, hashToken, normalizeTypedCode } from '../accounts/tokens.js';
import { assertChildIds } from '../children/service.js';
import { children } from '../children/tables.js';
import { childDevices, pairingCodes } from './tables.js';

// Longer than an invite code, because redeeming it needs no account.
const CODE_LENGTH = 8;
const LIFETIME_MINUTES = 10;

function createPairingError(status: 404 | 410): ApiError {
  const reason = status === 404 ? 'is unknown or used' : 'is no longer valid';
  return new ApiError(status, 'pairing_code_not_valid', `code ${reason}`, { field: 'code' });
}

/** Replaces the code that this parent last created for the child. */
export function createPairingCode(
  context: AppContext,
  reader: Reader,
  childId: string,
): Promise<{ code: string; expiresAt: string }> {
  const { familyId, id: createdBy } = reader;
  return runFamilyWrite(context, { familyId, actorId: createdBy }, async (write) => {
    await assertChildIds({ ...write, reader }, 'childId', [childId]);
    await write.db
      .delete(pairingCodes)
      .where(and(eq(pairingCodes.childId, childId), eq(pairingCodes.createdBy, createdBy)));

    const code = createTypedCode(CODE_LENGTH);
    const expiresAt = addMinutes(write.now, LIFETIME_MINUTES).toISOString();
    await write.db
      .insert(pairingCodes)
      .values({ codeHash: hashToken(code), familyId, childId, createdBy, expiresAt });
    return { code, expiresAt };
  });
}

/** Consumes the code under the family lock, so it works once and never after its parent has left. */
export async function pairDevice(
  context: AppContext,
  { code, deviceName }: { code: string; deviceName: string },
): Promise<SignInResponse> {
  const hasCode = eq(pairingCodes.codeHash, hashToken(normalizeTypedCode(code)));
  const [candidate] = await context.db.select().from(pairingCodes).where(hasCode);
  if (!candidate) throw createPairingError(404);

  const { familyId, childId, createdBy, expiresAt } = candidate;
  return runFamilyWrite(context, { familyId, actorId: childId }, async (write) => {
    const { db } = write;
    if ((await db.delete(pairingCodes).where(hasCode)).rowCount === 0) throw createPairingError(404);
    const isParentActive = write.parents.some(({ id, status }) => id === createdBy && status === 'active');
    const isChildActive =
      (await db.$count(children, and(eq(children.id, childId), isNull(children.archivedAt)))) > 0;
    if (expiresAt <= write.now || !isParentActive || !isChildActive) throw createPairingError(410);

    const response = await startSession(write, { childId, deviceName });
    const session = getOnlyRow(
      await db
        .select()
        .from(sessions)
        .where(eq(sessions.tokenHash, hashToken(response.token))),
    );
    await db.insert(childDevices).values({ sessionId: session.id, familyId, childId, pairedBy: createdBy });
    return response;
  });
}
