import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { batchQueries } from '../../db/batchQueries.js';
import { getOnlyRow, type Database } from '../../db/client.js';
import { prepareOnce } from '../../db/transaction.js';
import type { Session } from '../../http/access.js';
import { publishNotice } from '../../realtime/notices.js';
import { children } from '../children/tables.js';
import { families } from '../families/tables.js';
import { parents } from '../parents/tables.js';
import type { Identity, SignInResponse } from './schemas.js';
import { accounts, sessions } from './tables.js';
import { createToken, hashToken } from './tokens.js';

function selectSessions(db: Database, condition: SQL | undefined) {
  return db
    .select({
      id: sessions.id,
      tokenHash: sessions.tokenHash,
      accountId: sessions.accountId,
      revokedAt: sessions.revokedAt,
      parentId: parents.id,
      childId: children.id,
      family: {
        id: families.id,
        revision: families.revision,
        syncEpoch: families.syncEpoch,
        timezone: families.timezone,
      },
    })
    .from(sessions)
    .leftJoin(parents, and(eq(parents.accountId, sessions.accountId), sql`${parents.status} = 'active'`))
    .leftJoin(children, and(eq(children.id, sessions.childId), isNull(children.archivedAt)))
    .leftJoin(families, eq(families.id, sql`coalesce(${parents.familyId}, ${children.familyId})`))
    .where(condition);
}

function toSession({
  id,
  accountId,
  revokedAt,
  parentId,
  childId,
  family,
}: Awaited<ReturnType<typeof selectSessions>>[number]): Session {
  const isRevoked = revokedAt !== null || (!accountId && !childId);
  const memberId = parentId ?? childId;
  if (isRevoked || !memberId || !family) return { id, accountId, isRevoked, reader: null, family: null };
  return {
    id,
    accountId,
    isRevoked,
    family,
    reader: { role: parentId ? 'parent' : 'child', id: memberId, familyId: family.id },
  };
}

const getByTokensStatement = prepareOnce((db) =>
  selectSessions(db, sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`).prepare(
    'find_sessions_by_tokens',
  ),
);

const findByTokenHash = batchQueries(async (db, tokenHashes: readonly string[]) => {
  const rows = await getByTokensStatement(db).execute({ tokenHashes });
  const sessionsByTokenHash = new Map(rows.map((row) => [row.tokenHash, toSession(row)]));
  return tokenHashes.map((tokenHash) => sessionsByTokenHash.get(tokenHash));
});

export function findSession(db: Database, token: string): Promise<Session | undefined> {
  return findByTokenHash(db, hashToken(token));
}

const getByIdsStatement = prepareOnce((db) =>
  selectSessions(db, sql`${sessions.id} = any(${sql.placeholder('ids')})`).prepare('find_sessions_by_ids'),
);

export async function findSessionsByIds(db: Database, ids: string[]): Promise<Session[]> {
  return (await getByIdsStatement(db).execute({ ids })).map(toSession);
}

export async function getIdentity({ db, clock }: AppContext, sessionId: string): Promise<Identity> {
  const { accountId, reader } = getOnlyRow(await findSessionsByIds(db, [sessionId]));
  const { account, resetExpiresAt } = getOnlyRow(
    await db
      .select({ account: accounts, resetExpiresAt: sessions.passwordResetExpiresAt })
      .from(sessions)
      .leftJoin(accounts, eq(accounts.id, sessions.accountId))
      .where(eq(sessions.id, sessionId)),
  );
  const needsPassword = account?.passwordHash === null;
  return {
    accountId,
    email: account?.email ?? null,
    isEmailConfirmed: Boolean(account?.emailConfirmedAt),
    needsPassword,
    canResetPassword:
      needsPassword || (resetExpiresAt !== null && resetExpiresAt > clock.now().toISOString()),
    familyId: reader?.familyId ?? null,
    parentId: reader?.role === 'parent' ? reader.id : null,
    childId: reader?.role === 'child' ? reader.id : null,
  };
}

export async function startSession(
  context: AppContext,
  fields: Pick<
    typeof sessions.$inferInsert,
    'accountId' | 'childId' | 'deviceName' | 'passwordResetExpiresAt'
  >,
): Promise<SignInResponse> {
  const token = createToken();
  const now = context.clock.now().toISOString();
  const rows = await context.db
    .insert(sessions)
    .values({ ...fields, tokenHash: hashToken(token), createdAt: now, lastSeenAt: now })
    .returning();
  return { token, identity: await getIdentity(context, getOnlyRow(rows).id) };
}

/** Deletes the sessions that match `condition` and closes their sockets. */
export async function endSessions(context: AppContext, condition: SQL | undefined): Promise<void> {
  const rows = await selectSessions(context.db, condition);
  await context.db.delete(sessions).where(condition);
  for (const familyId of new Set(rows.flatMap(({ family }) => family?.id ?? []))) {
    await publishNotice(context, { kind: 'access_changed', familyId });
  }
}
