import { LIMITS } from '@deskfolk/contract';
import { expect, onTestFinished, test } from 'vitest';
import { runConcurrently } from '../../support/requests';
import { generateVerifier } from '../../support/sign-in';
import { startTestServer } from '../../support/test-server';

test.for([
  ['is ignored by default', '', 429],
  ['identifies the client behind a trusted proxy', '127.0.0.1', 202],
])('X-Forwarded-For %s', async ([, trustedProxies, expectedStatus]) => {
  const server = await startTestServer({ TRUSTED_PROXIES: trustedProxies });
  onTestFinished(server.stop);
  async function requestCode(forwardedFor) {
    const response = await fetch(`${server.getUrl()}/api/auth/code`, {
      method: 'POST',
      headers: { 'X-Forwarded-For': forwardedFor },
      body: JSON.stringify({ email: 'mira@acme.example', codeChallenge: generateVerifier() }),
    });
    return response.status;
  }
  await runConcurrently(() => requestCode('192.0.2.1'), LIMITS.codeRequestsPerEmailAndIp);

  expect(await requestCode('192.0.2.2, 192.0.2.1')).toBe(429);
  expect(await requestCode('192.0.2.2')).toBe(expectedStatus);
});
