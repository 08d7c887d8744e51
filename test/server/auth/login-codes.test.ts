import { DAY_MS, LIMITS } from '@deskfolk/contract';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import { countOutcomes, getOutcome } from '../../support/requests';
import {
  callServer,
  generateVerifier,
  getAccount,
  requestLoginForm,
  signInByMail,
  submitLoginForm,
} from '../../support/sign-in';
import { generateEmail } from '../../support/test-portal';

const submitWrongCodes = (server, form, count) =>
  countOutcomes(() => submitLoginForm(server, { ...form, code: 'WRONG' }), count);

async function reachFailureLimit(server, email) {
  for (let count = 0; count < LIMITS.loginFailuresPerDay; count += LIMITS.loginCodeAttempts) {
    await submitWrongCodes(server, await requestLoginForm(server, email), LIMITS.loginCodeAttempts);
  }
}

test('the first sign-in creates an account without a name', async ({ server }) => {
  const email = generateEmail();
  expect(await getAccount(server, await signInByMail(server, email))).toMatchObject({
    email,
    hasName: false,
  });
});

test('an address in another case and with spaces is the same account', async ({ server, mira }) => {
  const tokens = await signInByMail(server, ` ${mira.email.toUpperCase()} `);
  expect((await getAccount(server, tokens)).id).toBe(mira.id);
});

test('the response does not reveal whether an account exists', async ({ server, mira }) => {
  const requestCode = (email) =>
    callServer(server, 'requestLoginCode', { body: { email, codeChallenge: generateVerifier() } });
  expect(await requestCode(mira.email)).toEqual(await requestCode(generateEmail()));
});

test('one of twenty concurrent exchanges succeeds', async ({ server }) => {
  const form = await requestLoginForm(server);
  expect(await countOutcomes(() => submitLoginForm(server, form))).toEqual({
    ok: 1,
    invalid_grant: 19,
  });
});

test('a code is refused with another verifier', async ({ server }) => {
  const form = { ...(await requestLoginForm(server)), code_verifier: generateVerifier() };
  expect(await getOutcome(submitLoginForm(server, form))).toBe('invalid_grant');
});

test('a code expires', async ({ server }) => {
  const form = await requestLoginForm(server);
  server.advanceClock(LIMITS.loginCodeTtlMs);
  expect(await getOutcome(submitLoginForm(server, form))).toBe('invalid_grant');
});

test('a resend replaces the earlier code', async ({ server }) => {
  const first = await requestLoginForm(server);
  const second = await requestLoginForm(server, first.email, first.code_verifier);
  expect(await getOutcome(submitLoginForm(server, first))).toBe('invalid_grant');
  expect(await getOutcome(submitLoginForm(server, second))).toBe('ok');
});

test.for([
  [4, 'ok'],
  [5, 'invalid_grant'],
])('after %i wrong guesses the right code gives %s', async ([guessCount, expected], { server }) => {
  const form = await requestLoginForm(server);
  await submitWrongCodes(server, form, guessCount);
  expect(await getOutcome(submitLoginForm(server, form))).toBe(expected);
});

test('only five of twenty concurrent guesses are compared', async ({ server }) => {
  const form = await requestLoginForm(server);
  await submitWrongCodes(server, form, 20);
  expect(
    await server.queryRows('select from login_failures where email = $1', [form.email]),
  ).toHaveLength(5);
});

test('the failure limit voids open short codes', async ({ server }) => {
  const form = await requestLoginForm(server);
  await reachFailureLimit(server, form.email);
  expect(await getOutcome(submitLoginForm(server, form))).toBe('invalid_grant');
});

test('after the failure limit the owner gets a long code that more guesses cannot void', async ({
  server,
}) => {
  const email = generateEmail();
  await reachFailureLimit(server, email);
  const form = await requestLoginForm(server, email);
  await reachFailureLimit(server, email);
  expect(form.code).toMatch(/^[0-9A-Z]{12}$/);
  expect(await getOutcome(submitLoginForm(server, form))).toBe('ok');
});

test('codes are short again a day after the failures', async ({ server }) => {
  const email = generateEmail();
  await reachFailureLimit(server, email);
  server.advanceClock(DAY_MS);
  expect((await requestLoginForm(server, email)).code).toMatch(/^\d{6}$/);
});

test('200 people sign in from one IP address', async ({ server }) => {
  for (let batchIndex = 0; batchIndex < 10; batchIndex++) {
    expect(await countOutcomes(() => signInByMail(server))).toEqual({ ok: 20 });
  }
});
