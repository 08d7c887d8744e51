import { resolve } from 'node:path';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';
import { parseOperatorInput } from './lib/errors';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const countSchema = z.coerce.number().int().positive();

const hostSchema = z.string().default('127.0.0.1');
const portSchema = z.coerce.number().int().min(0).max(65_535);

const listSchema = z
  .string()
  .default('')
  .transform((value) => value.split(/[\s,]+/).filter(Boolean));

function isProxyList(addresses: string[]): boolean {
  try {
    proxyAddress.compile(addresses);
    return true;
  } catch {
    return false;
  }
}

function isSecureOrigin(value: string): boolean {
  const url = new URL(value);
  return url.protocol === 'https:' || LOOPBACK_HOSTNAME.test(url.hostname);
}

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    HOST: hostSchema,
    PORT: portSchema.default(3000),
    METRICS_HOST: hostSchema,
    METRICS_PORT: portSchema.optional(),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, abort: true })
      .refine(isSecureOrigin, 'must be an https:// URL, or an http:// URL on loopback')
      .refine((value) => new URL(value).pathname === '/', 'must not have a path')
      .transform((value) => new URL(value).origin),
    SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./ }),
    MAIL_FROM: z.string().includes('@', 'must contain a mail address'),
    FILES_DIR: z
      .string()
      .default('files')
      .transform((path) => resolve(path)),
    AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    AI_CONTEXT_TOKENS: countSchema.min(4096).default(16_384),
    AI_CONCURRENT_RUNS: countSchema.default(8),
    AI_RUNS_PER_HOUR: countSchema.default(120),
    MESSAGES_PER_MINUTE: countSchema.default(120),
    TRUSTED_PROXIES: listSchema.refine(isProxyList, 'must list IP addresses or CIDR ranges'),
    INTEGRATION_PRIVATE_HOSTS: listSchema,
  })
  .refine((settings) => !settings.AI_BASE_URL || settings.AI_MODEL, {
    path: ['AI_MODEL'],
    message: 'is required when AI_BASE_URL is set',
  })
  .refine((settings) => !settings.AI_MODEL || settings.AI_BASE_URL, {
    path: ['AI_BASE_URL'],
    message: 'is required when AI_MODEL is set',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws a `StartupError` with one line per invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  return parseOperatorInput(settingsSchema, Object.fromEntries(entries));
}
