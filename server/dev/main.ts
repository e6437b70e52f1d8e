import { fileURLToPath } from 'node:url';
import { eq, inArray } from 'drizzle-orm';
import { accounts } from '../src/features/accounts/tables.js';
import { createDatabaseIfMissing, developmentDatabaseUrl } from './database.js';
import { TEST_CHILD_PIN, TEST_PASSWORD } from './factories.js';
import { backdateJoin } from './seed/backdateJoin.js';
import { DEMO_EMAILS, seedDemoFamily } from './seed/seedDemoFamily.js';
import { startDevServer } from './startDevServer.js';

const environment = {
  DATABASE_URL: developmentDatabaseUrl,
  PORT: '3000',
  PUBLIC_URL: 'http://localhost:3000',
  APP_LINK_URL: 'http://localhost:8081/',
  FILE_DIRECTORY: fileURLToPath(new URL('../.data/files', import.meta.url)),
  ...process.env,
};

try {
  await createDatabaseIfMissing(developmentDatabaseUrl);
  const server = await startDevServer({
    environment,
    onMail: ({ to, subject, text }) =>
      console.log(`Mail to ${to}: ${subject}\n  ${text.match(/http\S+/)?.[0] ?? text}`),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

  const isSeeded = (await server.context.db.$count(accounts, eq(accounts.email, DEMO_EMAILS.alex))) > 0;
  if (!isSeeded) {
    const family = await seedDemoFamily(server.url, new Date(), DEMO_EMAILS);
    await backdateJoin(server.context.db, family.id);
    // A sign-in link would clear the printed password of an unconfirmed address.
    await server.context.db
      .update(accounts)
      .set({ emailConfirmedAt: new Date().toISOString() })
      .where(inArray(accounts.email, Object.values(DEMO_EMAILS)));
  }

  console.log(`App:    ${environment.APP_LINK_URL}
API:    ${environment.PUBLIC_URL}
Logins: ${DEMO_EMAILS.alex} and ${DEMO_EMAILS.sam}, password ${TEST_PASSWORD}
Children's PIN: ${TEST_CHILD_PIN}`);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
