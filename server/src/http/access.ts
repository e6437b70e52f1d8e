import type { Reader } from '../sync/audience.js';
import { ApiError } from './errors.js';

/** The family's state when the request was authenticated. */
export interface FamilyState {
  revision: number;
  syncEpoch: string;
  timezone: string;
}

export interface Session {
  id: string;
  /** Null on a child's device. */
  accountId: string | null;
  isRevoked: boolean;
  /** Null, like `family`, until the account is in a family. */
  reader: Reader | null;
  family: FamilyState | null;
}

export type AccountSession = Session & { accountId: string };
export type MemberSession = Session & { reader: Reader; family: FamilyState };

/** What each access level guarantees to a handler. `member` admits parents and paired children. */
export interface SessionFor {
  public: null;
  session: Session;
  account: AccountSession;
  member: MemberSession;
  parent: AccountSession & MemberSession;
}

export type Access = keyof SessionFor;

export function createAccessRevokedError(): ApiError {
  return new ApiError(403, 'access_revoked', 'The session has no access to this family');
}

/** `expectedFamilyId` stops a queue filled in one family from being replayed into the account's next one. */
export function assertAccess(
  session: Session | undefined,
  access: Access,
  expectedFamilyId?: string,
): asserts session is Session {
  if (!session) throw new ApiError(401, 'unauthenticated', 'Authorization must hold a valid session token');
  if (session.isRevoked) throw createAccessRevokedError();
  if ((access === 'account' || access === 'parent') && !session.accountId) {
    throw new ApiError(403, 'parent_required', 'A child session cannot use this route');
  }
  if (access === 'member' || access === 'parent') {
    const familyId = session.reader?.familyId;
    if (!familyId || (expectedFamilyId && expectedFamilyId !== familyId)) throw createAccessRevokedError();
  }
}
