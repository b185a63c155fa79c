import { prepareDatabase } from '../../dev/local-database.js';
import { queryDatabase, testDatabaseUrl } from './database.js';

export default async function setUpDatabase() {
  await prepareDatabase(testDatabaseUrl);
  const tables = await queryDatabase(
    `select format('%I', tablename) as name from pg_tables where schemaname = 'public'`,
  );
  await queryDatabase(`truncate ${tables.map((table) => table.name).join(', ')}`);
}
