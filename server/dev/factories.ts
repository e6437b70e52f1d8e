import { randomUUID } from 'node:crypto';
import { ApiClient, createPinHash } from './apiClient.js';

export const TEST_PASSWORD = 'porch-light-on';
export const TEST_CHILD_PIN = '1234';

export interface TestAccount {
  api: ApiClient;
  email: string;
}

export interface TestParent extends TestAccount {
  id: string;
  familyId: string;
  /** The placeholder's id until a second parent joins, and then that parent's. */
  coParentId: string;
}

export interface TestFamily {
  id: string;
  alex: TestParent;
  sam: TestParent;
  miaId: string;
  leoId: string;
}

export async function createAccount(
  url: string,
  email = `${randomUUID()}@example.com`,
): Promise<TestAccount> {
  const { token } = await new ApiClient(url).call('POST', '/auth/signup', { email, password: TEST_PASSWORD });
  return { api: new ApiClient(url, token), email };
}

async function loadParent(account: TestAccount): Promise<TestParent> {
  const { parentId, familyId } = await account.api.call('GET', '/auth/identity');
  const { parentIds } = await account.api.call('GET', `/families/${familyId}`);
  return { ...account, id: parentId, familyId, coParentId: parentIds.find((id: string) => id !== parentId) };
}

/** Alex, alone in a new family. */
export async function createSoleParent(
  url: string,
  email?: string,
  familyFields: object = {},
): Promise<TestParent> {
  const account = await createAccount(url, email);
  await account.api.create('/families', {
    name: 'Oak Family',
    currency: 'GBP',
    timezone: 'Europe/London',
    displayName: 'Alex',
    nameForChildren: 'Mum',
    color: '#1D64D8',
    ...familyFields,
  });
  return loadParent(account);
}

/** Sam, who joins the inviter's family. */
export async function addCoParent(inviter: TestParent, email?: string): Promise<TestParent> {
  const account = await createAccount(inviter.api.url, email);
  const { code } = await inviter.api.call('POST', '/invites');
  await account.api.call('POST', '/invites/redeem', { code, displayName: 'Sam', nameForChildren: 'Dad' });
  return loadParent(account);
}

export function addChild(parent: TestParent, fields: object = {}): Promise<string> {
  return parent.api.create('/children', {
    name: 'Mia',
    birthYear: 2020,
    avatar: '🦊',
    pinHash: createPinHash(TEST_CHILD_PIN),
    ...fields,
  });
}

/** Two parents and two children, with no schedule. */
export async function createFamily(
  url: string,
  emails: { alex?: string; sam?: string } = {},
): Promise<TestFamily> {
  const alex = await createSoleParent(url, emails.alex);
  const miaId = await addChild(alex);
  const leoId = await addChild(alex, { name: 'Leo', birthYear: 2015, avatar: '🐻' });
  return { id: alex.familyId, alex, sam: await addCoParent(alex, emails.sam), miaId, leoId };
}

/** A pattern body in which A is `parent` and B is the co-parent. */
export function buildPattern(
  parent: TestParent,
  childIds: string[],
  startDate: string,
  letters = 'AAAAAAABBBBBBB',
): object {
  const sequence = [...letters].map((letter) => (letter === 'A' ? parent.id : parent.coParentId));
  return { type: 'custom', childIds, startDate, sequence, handoverTime: '18:00' };
}

/** Alex proposes a pattern for both children and Sam accepts it. */
export async function agreePattern(
  family: TestFamily,
  startDate: string,
  letters?: string,
  fields: object = {},
): Promise<string> {
  const { alex, sam, miaId, leoId } = family;
  const id = await alex.api.create('/patterns', {
    ...buildPattern(alex, [miaId, leoId], startDate, letters),
    ...fields,
  });
  await sam.api.call('POST', `/patterns/${id}/accept`);
  return id;
}
