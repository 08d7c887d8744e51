import { runInPortal } from '@deskfolk/server/lib/database/transaction';
import { getErrorMessage } from '@deskfolk/server/lib/errors';
import { SERVER_DIRECTORY } from '@deskfolk/server/lib/paths';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import drizzleConfig from '../../../server/drizzle.config';
import { test } from '../../support/fixtures';
import { createTestPortal } from '../../support/test-portal';

const queryInPortal = (server, portal, statement) =>
  runInPortal(server.getApp(), portal.id, async (tx) => (await tx.db.execute(statement)).rows);

test('every table with portal_id or a grant to the portal role has an active policy', async ({
  server,
}) => {
  const tables = await server.queryRows(`
    select relname as name, relrowsecurity and exists (
      select from pg_policy where polrelid = pg_class.oid and polname = 'portal_isolation'
    ) as is_isolated
    from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace and (
      has_table_privilege('deskfolk_portal', oid, 'select, insert, update, delete')
      or exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'portal_id'))`);
  expect(tables).toContainEqual({ name: 'tasks', is_isolated: true });
  expect(tables.filter((table) => !table.is_isolated)).toEqual([]);
});

test('a query without a filter reads only the current portal', async ({ server, portal }) => {
  await createTestPortal(server);
  expect(await queryInPortal(server, portal, 'select distinct portal_id from agents')).toEqual([
    { portal_id: portal.id },
  ]);
  expect(await queryInPortal(server, portal, 'select id from users')).toEqual([
    { id: portal.admin.id },
  ]);
});

test('the message search view shows only the current portal', async ({ server, portal }) => {
  const otherPortal = await createTestPortal(server);
  for (const target of [portal, otherPortal]) {
    await queryInPortal(
      server,
      target,
      `insert into messages (id, chat_id, seq, change_seq, author_id, author_kind, text, created_at)
       select portal_id, id, 1, 1, 'usr_1', 'user', 'Hello', now() from chats`,
    );
  }
  expect(await queryInPortal(server, portal, 'select id from searchable_messages')).toEqual([
    { id: portal.id },
  ]);
});

test('a row cannot be inserted into another portal', async ({ server, portal }) => {
  const otherPortal = await createTestPortal(server);
  const statement = `insert into departments (portal_id, id, name) values ('${otherPortal.id}', 'dep_1', 'Sales')`;
  expect(await queryInPortal(server, portal, statement).catch(getErrorMessage)).toContain(
    'row-level security',
  );
});

test.for([
  'delete from activity_entries',
  `update activity_entries set kind = ''`,
  'delete from decision_history',
  'select from sessions',
])('the portal role may not %s', async (statement, { server, portal }) => {
  expect(await queryInPortal(server, portal, statement).catch(getErrorMessage)).toContain(
    'permission denied',
  );
});

test('the migrations match the Drizzle tables', async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'deskfolk-migrations-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  await cp(join(SERVER_DIRECTORY, drizzleConfig.out), outputDirectory, { recursive: true });
  // drizzle-kit accepts only a relative output directory.
  const options = { ...drizzleConfig, out: relative(SERVER_DIRECTORY, outputDirectory) };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);

  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', 'migration:generate', '--', ...flags],
    { cwd: SERVER_DIRECTORY },
  );
  expect(stdout).toContain('No schema changes');
});
