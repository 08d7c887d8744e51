import { test as baseTest, expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { callOnRecord } from '../../support/requests';
import { createTestPortal, createTestUser } from '../../support/test-portal';
import { createAppDriver } from './app-driver';
import { createBrowserMonitor } from './browser-monitor';
import { createFakeCamera } from './fake-camera';
import { startProductionServer } from './production-server';

export { expect };

/** One server and database per worker, and a new portal per test. */
export const test = baseTest.extend({
  workerDirectory: [
    async ({}, provide) => {
      const directory = await mkdtemp(join(tmpdir(), 'deskfolk-e2e-'));
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ workerDirectory }, provide) => {
      const server = await startProductionServer(join(workerDirectory, 'files'));
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  camera: [
    async ({ workerDirectory }, provide) =>
      provide(await createFakeCamera(join(workerDirectory, 'camera.y4m'))),
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ launchOptions, camera }, provide) =>
      provide({ ...launchOptions, args: [...launchOptions.args, ...camera.launchArguments] }),
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.getUrl()),
  monitor: ({ baseURL }, provide) => provide(createBrowserMonitor(baseURL)),
  context: async ({ context, monitor }, provide) => {
    monitor.watchContext(context);
    await provide(context);
    expect(monitor.problems).toEqual([]);
  },
  app: ({ page, baseURL }, provide) => provide(createAppDriver(page, baseURL)),
  /** The app in a second browser, with its own cookies and storage. */
  secondApp: async ({ browser, baseURL, monitor }, provide) => {
    const context = await browser.newContext();
    monitor.watchContext(context);
    await provide(createAppDriver(await context.newPage(), baseURL));
    await context.close();
  },

  model: async ({ server }, provide) => {
    server.model.setReplies();
    await provide(server.model);
  },
  portal: async ({ server }, provide) => provide(await createTestPortal(server)),
  admin: ({ portal }, provide) => provide(portal.admin),
  mira: ({ portal }, provide) => portal.addMember('Mira Okafor').then(provide),
  jonas: ({ portal }, provide) => portal.addMember('Jonas Weber').then(provide),
  /** Has an account, but no portal. */
  outsider: ({ server }, provide) =>
    createTestUser(server, { displayName: 'Olga Petrova' }).then(provide),
  /** Created by Mira, with Jonas as a member. */
  project: ({ mira, jonas }, provide) =>
    mira
      .callRoute('createProject', { body: { name: 'Launch', memberIds: [jonas.id] } })
      .then(provide),
  /** Created by Mira, with Jonas as a member. */
  teamChat: ({ mira, jonas }, provide) =>
    mira
      .callRoute('createChat', { body: { title: 'Design', memberIds: [jonas.id] } })
      .then(provide),
  /** Mira's chat with Planner about the project. */
  agentChat: ({ mira, portal, project }, provide) =>
    callOnRecord(mira, 'openAgentChat', portal.planner, { projectId: project.id }).then(provide),
});
