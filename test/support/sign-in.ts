import { callRoute, OAUTH_CLIENT_ID } from '@deskfolk/contract';
import { createHash, randomBytes } from 'node:crypto';
import { generateEmail } from './test-portal';
import { waitUntil } from './wait';

// In this file `server` is anything with `getUrl()` and `mails`.

export function callServer(server, routeName, request, accessToken) {
  return callRoute(routeName, request, { serverUrl: server.getUrl(), accessToken });
}

export const generateVerifier = () => randomBytes(32).toString('base64url');

const computeChallenge = (verifier) => createHash('sha256').update(verifier).digest('base64url');

/** Requests a code, reads it from the mail, and returns the form that exchanges it. */
export async function requestLoginForm(
  server,
  email = generateEmail(),
  verifier = generateVerifier(),
) {
  const mailCount = server.mails.length;
  await callServer(server, 'requestLoginCode', {
    body: { email, codeChallenge: computeChallenge(verifier) },
  });
  const mail = await waitUntil(() =>
    server.mails.slice(mailCount).find(({ to }) => to === email.trim().toLowerCase()),
  );
  return {
    grant_type: 'authorization_code',
    client_id: OAUTH_CLIENT_ID,
    email,
    code: mail.subject.split(' ')[0],
    code_verifier: verifier,
  };
}

export const submitLoginForm = (server, form) => callServer(server, 'logIn', { body: form });

export async function signInByMail(server, email, deviceFields) {
  return submitLoginForm(server, { ...(await requestLoginForm(server, email)), ...deviceFields });
}

export const getAccount = (server, tokens) =>
  callServer(server, 'getAccount', {}, tokens.access_token);

export function refreshTokens(server, { refresh_token }) {
  return callServer(server, 'refreshTokens', {
    body: { grant_type: 'refresh_token', refresh_token },
  });
}
