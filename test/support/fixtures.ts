import { test as baseTest } from 'vitest';
import { createTestPortal, createTestUser } from './test-portal';
import { startTestServer } from './test-server';

/** One server per file and a new portal per test. Only the fixtures that a test names are built. */
export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  portal: async ({ server }, provide) => provide(await createTestPortal(server)),
  admin: ({ portal }, provide) => provide(portal.admin),
  mira: async ({ portal }, provide) => provide(await portal.addMember('Mira Okafor')),
  jonas: async ({ portal }, provide) => provide(await portal.addMember('Jonas Weber')),
  /** Signed in, but not a member of the portal. */
  outsider: async ({ server, portal }, provide) =>
    provide(await createTestUser(server, { displayName: 'Olga Petrova', portalId: portal.id })),
  /** Created by Mira, with Jonas as a member. */
  project: async ({ mira, jonas }, provide) =>
    provide(
      await mira.callRoute('createProject', { body: { name: 'Launch', memberIds: [jonas.id] } }),
    ),
  /** Created by Mira, with Jonas as a member. */
  chat: async ({ mira, jonas }, provide) =>
    provide(
      await mira.callRoute('createChat', { body: { title: 'Design', memberIds: [jonas.id] } }),
    ),
});
