import { hash, verify } from '@node-rs/argon2';
import { addMinutes } from 'date-fns';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { AccountSession } from '../../http/access.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { consumeEmailToken, sendEmailLinkJob } from './emailLinks.js';
import type { SignInResponse } from './schemas.js';
import { endSessions, getIdentity, startSession } from './sessions.js';
import { accounts, sessions, type AccountRow } from './tables.js';

const PASSWORD_RESET_MINUTES = 15;

interface Credentials {
  email: string;
  password: string;
  deviceName: string;
}

// Keyboards differ in how they compose accented letters. The library's default algorithm is argon2id.
const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

async function isPasswordCorrect(account: AccountRow | undefined, password: string): Promise<boolean> {
  if (account?.passwordHash) return verify(account.passwordHash, password.normalize('NFKC'));
  // Hashing anyway makes an unknown address take as long as a wrong password.
  await hashPassword(password);
  return false;
}

async function findAccountByEmail({ db }: AppContext, email: string): Promise<AccountRow | undefined> {
  return (await db.select().from(accounts).where(eq(accounts.email, email)))[0];
}

export async function signUp(
  context: AppContext,
  { email, password, deviceName }: Credentials,
): Promise<SignInResponse> {
  const [account] = await context.db
    .insert(accounts)
    .values({
      email,
      passwordHash: await hashPassword(password),
      createdAt: context.clock.now().toISOString(),
    })
    .onConflictDoNothing()
    .returning();
  if (!account) throw new ApiError(409, 'email_taken', 'email already has an account', { field: 'email' });
  await enqueueJob(context, sendEmailLinkJob, { accountId: account.id, purpose: 'confirm' });
  return startSession(context, { accountId: account.id, deviceName });
}

export async function authenticateAccount(
  context: AppContext,
  email: string,
  password: string,
): Promise<AccountRow> {
  const account = await findAccountByEmail(context, email);
  if (!(await isPasswordCorrect(account, password)) || !account) {
    throw new ApiError(401, 'wrong_credentials', 'email and password match no account');
  }
  return account;
}

export async function signIn(
  context: AppContext,
  { email, password, deviceName }: Credentials,
): Promise<SignInResponse> {
  const account = await authenticateAccount(context, email, password);
  return startSession(context, { accountId: account.id, deviceName });
}

export async function requestSignInLink(context: AppContext, email: string): Promise<void> {
  const account = await findAccountByEmail(context, email);
  if (account) await enqueueJob(context, sendEmailLinkJob, { accountId: account.id, purpose: 'sign_in' });
}

export async function signInWithLink(
  context: AppContext,
  token: string,
  deviceName: string,
): Promise<SignInResponse> {
  const accountId = await consumeEmailToken(context, token, 'sign_in');
  if (!accountId)
    throw new ApiError(410, 'link_not_valid', 'token is unknown, used or expired', { field: 'token' });

  // Whoever registered an unconfirmed address may not own it, so their password and sessions end.
  const now = context.clock.now();
  const { rowCount } = await context.db
    .update(accounts)
    .set({ emailConfirmedAt: now.toISOString(), passwordHash: null })
    .where(and(eq(accounts.id, accountId), isNull(accounts.emailConfirmedAt)));
  if (rowCount) await endSessions(context, eq(sessions.accountId, accountId));

  const passwordResetExpiresAt = addMinutes(now, PASSWORD_RESET_MINUTES).toISOString();
  return startSession(context, { accountId, deviceName, passwordResetExpiresAt });
}

/** Returns whether the token was valid. */
export async function confirmEmail(context: AppContext, token: string): Promise<boolean> {
  const accountId = await consumeEmailToken(context, token, 'confirm');
  if (!accountId) return false;
  await context.db
    .update(accounts)
    .set({ emailConfirmedAt: context.clock.now().toISOString() })
    .where(eq(accounts.id, accountId));
  return true;
}

/** Re-authenticates a signed-in account. The status is 422, because 401 would end the app's session. */
export async function assertPassword(
  { db }: AppContext,
  accountId: string,
  password: string,
  field: string,
): Promise<void> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId));
  if (!(await isPasswordCorrect(account, password)))
    throw createFieldError(field, 'wrong_password', 'does not match the account');
}

/** Sets the password and signs the account's other devices out. */
export async function setPassword(
  context: AppContext,
  { id, accountId }: AccountSession,
  { currentPassword = '', newPassword }: { currentPassword?: string; newPassword: string },
): Promise<void> {
  const { canResetPassword } = await getIdentity(context, id);
  if (!canResetPassword) await assertPassword(context, accountId, currentPassword, 'currentPassword');
  await context.db
    .update(accounts)
    .set({ passwordHash: await hashPassword(newPassword) })
    .where(eq(accounts.id, accountId));
  await context.db.update(sessions).set({ passwordResetExpiresAt: null }).where(eq(sessions.id, id));
  await endSessions(context, and(eq(sessions.accountId, accountId), ne(sessions.id, id)));
}
