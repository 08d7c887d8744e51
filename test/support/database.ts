import {
  createDatabaseIfMissing,
  dropDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from '@deskfolk/dev/server/local-database';
import { randomBytes } from 'node:crypto';

export async function createTestDatabase() {
  const url = replaceDatabaseName(
    getLocalDatabaseUrl(),
    `deskfolk_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
