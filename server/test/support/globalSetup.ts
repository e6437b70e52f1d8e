import { pino } from 'pino';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database.js';
import { connectDatabase } from '../../src/db/client.js';
import { migrateDatabase } from '../../src/db/migrate.js';

export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  const logger = pino({ level: 'silent' });
  const { pool } = await connectDatabase(templateUrl, logger);
  await migrateDatabase({ pool, logger });
  await pool.end();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
