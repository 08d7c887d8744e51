import { z } from 'zod';
import {
  createTextSchema,
  emailSchema,
  idParamsSchema,
  nameSchema,
  noContentSchema,
  timestampSchema,
} from '../fields';
import { createPageSchema } from '../query';
import type { RouteGroup } from '../route';

export const OAUTH_CLIENT_ID = 'deskfolk';

/** The web path of a QR code's URL. The code is in the fragment, which reaches no server log. */
export const SIGN_IN_LINK_PATH = '/link';

export const tokenResponseSchema = z.object({
  access_token: z.string(),
  token_type: z.literal('Bearer'),
  expires_in: z.int(),
  /** Absent when the token is delivered in a cookie. */
  refresh_token: z.string().optional(),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

const deviceSchema = z.object({
  device_name: nameSchema.optional(),
  token_delivery: z.enum(['body', 'cookie']).default('body'),
});
export type Device = z.infer<typeof deviceSchema>;

export const localeSchema = z.enum(['en', 'es']);
export type Locale = z.infer<typeof localeSchema>;

/** Removes the spaces and hyphens that people type or paste into a code. */
export function normalizeLoginCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

const secretSchema = createTextSchema(2000).min(1);

const codeRequestSchema = z.object({
  email: emailSchema,
  codeChallenge: z.string().regex(/^[\w-]{43}$/, 'Expected an S256 code challenge'),
  locale: localeSchema.default('en'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

const loginRequestSchema = deviceSchema.extend({
  grant_type: z.literal('authorization_code'),
  client_id: z.literal(OAUTH_CLIENT_ID),
  email: emailSchema,
  code: secretSchema.overwrite(normalizeLoginCode),
  code_verifier: secretSchema,
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const authRoutes = {
  requestLoginCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a sign-in code',
    access: 'public',
    body: codeRequestSchema,
    response: z.object({ codeLength: z.int() }),
    status: 202,
  },
  logIn: {
    method: 'post',
    path: '/auth/login',
    summary: 'Exchange a mailed code for tokens',
    access: 'public',
    body: loginRequestSchema,
    bodyFormat: 'form',
    response: tokenResponseSchema,
  },
  refreshTokens: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token from the form or the cookie',
    access: 'public',
    body: z.object({
      grant_type: z.literal('refresh_token'),
      refresh_token: secretSchema.optional(),
    }),
    bodyFormat: 'form',
    response: tokenResponseSchema,
  },
  revokeToken: {
    method: 'post',
    path: '/auth/revoke',
    summary: 'End the session of the token in the form or the cookie',
    access: 'public',
    body: z.object({ token: secretSchema.optional() }),
    bodyFormat: 'form',
    response: z.object({}),
  },
  createQrCode: {
    method: 'post',
    path: '/auth/qr',
    summary: 'Create a single-use code that signs another device in',
    access: 'account',
    response: z.object({ code: z.string(), url: z.string(), expiresAt: timestampSchema }),
    status: 201,
  },
  redeemQrCode: {
    method: 'post',
    path: '/auth/qr/redeem',
    summary: 'Exchange a QR code for tokens',
    access: 'public',
    body: deviceSchema.extend({ code: secretSchema }),
    response: tokenResponseSchema,
  },
} satisfies RouteGroup;

export const sessionSchema = z.object({
  id: z.string(),
  deviceName: z.string(),
  isBrowser: z.boolean(),
  isCurrent: z.boolean(),
  createdAt: timestampSchema,
  refreshedAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionRoutes = {
  listSessions: {
    method: 'get',
    path: '/sessions',
    summary: 'List the signed-in devices',
    access: 'account',
    response: createPageSchema(sessionSchema),
  },
  deleteSession: {
    method: 'delete',
    path: '/sessions/:id',
    summary: 'Sign a device out',
    access: 'account',
    params: idParamsSchema,
    response: noContentSchema,
    status: 204,
  },
} satisfies RouteGroup;
