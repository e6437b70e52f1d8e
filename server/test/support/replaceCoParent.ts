import { eq } from 'drizzle-orm';
import { addCoParent, type TestFamily } from '../../dev/factories.js';
import type { DevServer } from '../../dev/startDevServer.js';
import { parents } from '../../src/features/parents/tables.js';

/** Sam leaves and a different account joins Alex. Returns the new parent. */
export async function replaceCoParent(server: DevServer, { alex, sam }: TestFamily) {
  await server.context.db.update(parents).set({ status: 'left' }).where(eq(parents.id, sam.id));
  return addCoParent(alex);
}
