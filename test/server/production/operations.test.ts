import { DAY_MS, LIMITS } from '@deskfolk/contract';
import { startServer } from '@deskfolk/server/app';
import { rename } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { uploadBinaryFile } from '../../support/files';
import { test } from '../../support/fixtures';
import { getOutcome, runConcurrently } from '../../support/requests';
import { generateVerifier, requestLoginForm, submitLoginForm } from '../../support/sign-in';
import { generateEmail } from '../../support/test-portal';
import { connectSocket } from '../../support/user-client';

/** Starts another server on the same database, with other settings. */
async function startSecondServer({ dependencies }, settingOverrides) {
  const settings = { ...dependencies.settings, ...settingOverrides };
  const running = await startServer({ ...dependencies, settings });
  onTestFinished(running.stop);
  return { ...running, url: `http://127.0.0.1:${running.port}` };
}

const fetchStatus = async (server, path) => (await fetch(`${server.getUrl()}${path}`)).status;

describe('readiness', () => {
  test('answers 200 on a working server', async ({ server }) => {
    expect(await fetchStatus(server, '/api/ready')).toBe(200);
  });

  test('answers 503 while queries fail, and health still answers 200', async ({ server }) => {
    const spy = vi.spyOn(server.getApp().database.pool, 'query').mockRejectedValue(new Error());
    onTestFinished(() => spy.mockRestore());
    expect(await fetchStatus(server, '/api/ready')).toBe(503);
    expect(await fetchStatus(server, '/api/health')).toBe(200);
  });

  test('answers 503 while FILES_DIR is missing', async ({ server }) => {
    const { FILES_DIR } = server.environment;
    await rename(FILES_DIR, `${FILES_DIR}-moved`);
    onTestFinished(() => rename(`${FILES_DIR}-moved`, FILES_DIR));
    expect(await fetchStatus(server, '/api/ready')).toBe(503);
  });

  test('an unusable FILES_DIR stops the start', async ({ server }) => {
    const FILES_DIR = `${fileURLToPath(import.meta.url)}/files`;
    await expect(startSecondServer(server, { FILES_DIR })).rejects.toThrow(/^FILES_DIR: /);
  });
});

describe('metrics', () => {
  test('are off by default, and default to loopback', ({ server }) => {
    expect(server.dependencies.settings.METRICS_PORT).toBeUndefined();
    expect(server.dependencies.settings.METRICS_HOST).toBe('127.0.0.1');
  });

  test('are served on METRICS_PORT only', async ({ server, mira }) => {
    const { url, metricsPort } = await startSecondServer(server, { METRICS_PORT: 0 });
    await connectSocket(url, { token: await mira.getAccessToken() });
    await fetch(`${url}/api/tasks/tsk_1`);
    const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();

    expect(metrics).toContain('_count{method="GET",route="/api/tasks/:id",status="401"} 1');
    expect(metrics).toContain('deskfolk_connected_sockets 1');
    expect(metrics).toContain('deskfolk_queued_jobs 0');
    expect(metrics).toContain('deskfolk_failing_jobs 0');
    expect(metrics).toContain('process_resident_memory_bytes');
    for (const path of ['/metrics', '/api/metrics']) {
      expect(await (await fetch(`${url}${path}`)).text()).not.toContain('deskfolk_');
    }
  });

  test('a METRICS_PORT in use stops the start', async ({ server }) => {
    const METRICS_PORT = Number(new URL(server.getUrl()).port);
    await expect(startSecondServer(server, { METRICS_PORT })).rejects.toThrow(/METRICS_PORT: /);
  });
});

describe('request ids', () => {
  const listLogEntries = (server, response) =>
    server.logLines
      .map((line) => JSON.parse(line))
      .filter(({ requestId }) => requestId === response.headers.get('x-request-id'));

  test('a download returns the id of its log entry', async ({ server, mira }) => {
    const { id } = await uploadBinaryFile(mira);
    const response = await mira.fetchRoute('getFileContent', { params: { id } });
    expect(listLogEntries(server, response)).toMatchObject([
      { method: 'GET', route: '/api/files/:id/content', status: 200 },
    ]);
  });

  test("a proxy's id is kept", async ({ server }) => {
    const headers = { 'X-Request-Id': 'proxy-1' };
    const response = await fetch(`${server.getUrl()}/api/health`, { headers });
    expect(listLogEntries(server, response)).toMatchObject([{ requestId: 'proxy-1' }]);
  });

  test('a failure is logged under the id of its request', async ({ server, mira }) => {
    const { id } = await uploadBinaryFile(mira);
    await server.queryRows(`update files set storage_ref = 'missing' where id = $1`, [id]);
    const response = await mira.fetchRoute('getFileContent', { params: { id } });
    expect(listLogEntries(server, response)).toMatchObject([
      { err: { code: 'ENOENT' } },
      { status: 500 },
    ]);
  });
});

test.for([
  ['an IPv6 /64', (index) => `2001:db8:0:1:${index}::1`, '2001:db8:0:2::1'],
  ['an IPv4 address', (index) => `${index % 2 ? '::ffff:' : ''}192.0.2.1`, '::ffff:192.0.2.2'],
])('sign-in limits count %s as one client', async ([, getAddress, otherAddress], { server }) => {
  const { url } = await startSecondServer(server, { TRUSTED_PROXIES: ['127.0.0.1'] });
  const body = JSON.stringify({ email: generateEmail(), codeChallenge: generateVerifier() });
  async function requestCode(address) {
    const headers = { 'X-Forwarded-For': address };
    return (await fetch(`${url}/api/auth/code`, { method: 'POST', headers, body })).status;
  }
  const limit = LIMITS.codeRequestsPerEmailAndIp;
  await runConcurrently((index) => requestCode(getAddress(index)), limit);

  expect(await requestCode(getAddress(limit))).toBe(429);
  expect(await requestCode(otherAddress)).toBe(202);
});

test('pruning keeps live rows and deletes expired ones', async ({ server, mira, jonas }) => {
  const chat = await mira.callRoute(
    'createChat',
    { body: { memberIds: [jonas.id] } },
    { idempotencyKey: 'key' },
  );
  await mira.sendMessage(chat.id, '@Jonas Weber');
  await uploadBinaryFile(mira, { chatId: chat.id });
  await mira.callRoute('createQrCode');
  await getOutcome(submitLoginForm(server, { ...(await requestLoginForm(server)), code: 'WRONG' }));
  await server.queryRows(`select graphile_worker.permanently_fail_jobs(
    array[(graphile_worker.add_job('exhausted')).id])`);
  const rowSources = [
    'login_codes',
    'login_failures',
    'qr_codes',
    'sessions',
    'idempotency_keys',
    'notifications',
    'files where chat_id is not null',
    'graphile_worker.jobs where attempts = max_attempts',
  ];
  async function pruneAndListNonEmpty() {
    await server.executePeriodicTasks();
    const rows = await Promise.all(
      rowSources.map((source) => server.queryRows(`select from ${source}`)),
    );
    return rowSources.filter((_source, index) => rows[index].length > 0);
  }

  expect(await pruneAndListNonEmpty()).toEqual(rowSources);
  server.advanceClock(LIMITS.sessionTtlMs + DAY_MS);
  expect(await pruneAndListNonEmpty()).toEqual([]);
});
