import { z } from 'zod';
import { createTextSchema, nameSchema, noContentSchema } from '../fields';
import type { RouteGroup } from '../route';
import { localeSchema } from './auth';
import { notificationKindSchema } from './notifications';
import { userSchema } from './people';

const accountSchema = userSchema.extend({
  /** False until the user replaces the name derived from their address. */
  hasName: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

/** The `language` value that tells an agent to answer in the language of the request. */
export const AUTO_LANGUAGE = 'auto';

export const aiSettingsSchema = z.object({
  length: z.enum(['short', 'normal', 'detailed']),
  tone: z.enum(['neutral', 'formal', 'friendly']),
  language: createTextSchema(40).min(1),
  confirmActions: z.boolean(),
});
export type AiSettings = z.infer<typeof aiSettingsSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const editableSettingsSchema = aiSettingsSchema.extend({
  /** The language of the app and of mail. `language` is that of agents' answers. */
  locale: localeSchema,
  timeZone: z.string(),
  mutedNotificationKinds: z
    .array(notificationKindSchema)
    .max(notificationKindSchema.options.length),
  mailWhenAway: z.boolean(),
});

const settingsSchema = editableSettingsSchema.extend({ userId: z.string() });
export type UserSettings = z.infer<typeof settingsSchema>;

const settingsUpdateSchema = editableSettingsSchema
  .extend({ timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone') })
  .partial();
export type UserSettingsUpdate = z.infer<typeof settingsUpdateSchema>;

export const accountUpdateSchema = z.object({ displayName: nameSchema });

export const accountRoutes = {
  getAccount: {
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user, with their employee card when X-Portal-Id is sent',
    access: 'account',
    response: accountSchema,
  },
  updateAccount: {
    method: 'patch',
    path: '/me',
    summary: 'Change the display name',
    access: 'account',
    body: accountUpdateSchema,
    response: accountSchema,
  },
  deleteAccount: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and its personal details',
    access: 'account',
    response: noContentSchema,
    status: 204,
  },
  getSettings: {
    method: 'get',
    path: '/settings',
    summary: 'Get the AI, notification and language settings',
    access: 'account',
    response: settingsSchema,
  },
  updateSettings: {
    method: 'patch',
    path: '/settings',
    summary: 'Change settings',
    access: 'account',
    body: settingsUpdateSchema,
    response: settingsSchema,
  },
} satisfies RouteGroup;
