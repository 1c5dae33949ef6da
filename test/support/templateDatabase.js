import { randomUUID } from 'node:crypto';
import { createEmptyDatabase, dropDatabase } from '../../dev/database.js';
import { migrateDatabase } from '../../server/src/database/migrate.js';

const generateDatabaseName = () => `rifqa_test_${randomUUID().slice(0, 8)}`;

/** Returns a migrated throwaway database, copied from the template of this test run. */
export async function createTestDatabase() {
  const databaseName = generateDatabaseName();
  const url = await createEmptyDatabase(databaseName, process.env.TEMPLATE_DATABASE);
  return { url, drop: () => dropDatabase(databaseName) };
}

/** The global setup of Vitest and Playwright. Returns the teardown function. */
export default async function createTemplateDatabase() {
  const templateName = generateDatabaseName();
  await migrateDatabase(await createEmptyDatabase(templateName));
  process.env.TEMPLATE_DATABASE = templateName;
  return () => dropDatabase(templateName);
}
