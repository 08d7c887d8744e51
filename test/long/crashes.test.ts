import fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createDeployment } from '../support/deployment';
import { signInByMail } from '../support/sign-in';
import { waitUntil } from '../support/wait';
import { findFreePort, startPostgresCluster } from './postgres-cluster';
import {
  expectConsistentRecords,
  expectRecoveredClients,
  replyToWorkload,
  startWorkload,
  WORKLOAD_SETTINGS,
} from './workload';

const KILLS_PER_SERVER = 50;
const MAX_UPTIME_MS = 3000;
const DATABASE_OUTAGES = [
  { mode: 'immediate', durationMs: 0 },
  { mode: 'fast', durationMs: 2000 },
  { mode: 'immediate', durationMs: 20_000 },
];

async function startServersUnderLoad() {
  const cluster = await startPostgresCluster();
  const deployment = await createDeployment(cluster.databaseUrl, {
    defaultReply: replyToWorkload,
    entryPath: 'server/dist/index.js',
  });
  const startServer = (port) => deployment.startProcess({ ...WORKLOAD_SETTINGS, PORT: port });
  const servers = [
    await startServer(await findFreePort()),
    await startServer(await findFreePort()),
  ];
  const workload = await startWorkload(
    deployment,
    servers.map((server) => server.url),
  );
  return { cluster, deployment, servers, startServer, workload };
}

/** The last output of each process that exited without being killed. */
function listCrashOutputs(deployment) {
  return deployment.processes
    .filter(({ child }) => child.exitCode !== null)
    .map(({ output }) => output.slice(-20).join('\n'));
}

test('killing two servers 100 times under load loses and repeats no write', async () => {
  const { deployment, servers, startServer, workload } = await startServersUnderLoad();

  async function killRepeatedly(server, seed) {
    const uptimes = fc.sample(fc.noBias(fc.nat(MAX_UPTIME_MS)), {
      seed,
      numRuns: KILLS_PER_SERVER,
    });
    for (const uptimeMs of uptimes) {
      await sleep(uptimeMs);
      await server.stop('SIGKILL');
      server = await startServer(new URL(server.url).port);
    }
  }
  await Promise.all(servers.map((server, index) => killRepeatedly(server, index + 1)));
  await workload.stop();

  expect(listCrashOutputs(deployment)).toEqual([]);
  console.log(await expectConsistentRecords(deployment, workload));
  await expectRecoveredClients(workload);
});

test('restarting PostgreSQL under load ends no server, and loses and repeats no write', async () => {
  const { cluster, deployment, workload } = await startServersUnderLoad();
  const { approvedTitles } = workload.acknowledged;

  for (const { mode, durationMs } of DATABASE_OUTAGES) {
    const expectedCount = approvedTitles.length + workload.clients.length;
    await waitUntil(() => approvedTitles.length >= expectedCount, 120_000);
    await cluster.stop(mode);
    await sleep(durationMs);
    await cluster.start();
    expect(listCrashOutputs(deployment)).toEqual([]);
  }
  await workload.stop();

  console.log(await expectConsistentRecords(deployment, workload));
  expect(await signInByMail(deployment)).toHaveProperty('access_token');
  await expectRecoveredClients(workload);
});
