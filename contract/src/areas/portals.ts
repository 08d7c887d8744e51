import { z } from 'zod';
import { idParamsSchema, nameSchema, timestampSchema } from '../fields';
import { permissionSchema, sectionSchema } from '../permissions';
import { createPageSchema } from '../query';
import type { RouteGroup } from '../route';
import { membershipStatusSchema, roleSchema } from './members';

export const portalCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9-]{2,32}$/, 'Expected 2 to 32 letters, digits or hyphens');

const portalSchema = z.object({
  id: z.string(),
  name: z.string(),
  code: z.string(),
  enabledSections: z.array(sectionSchema),
  createdAt: timestampSchema,
  role: roleSchema,
  membershipStatus: membershipStatusSchema,
  /** The caller's effective permissions, after disabled sections are applied. */
  permissions: z.array(permissionSchema),
  unreadCount: z.int(),
});
export type Portal = z.infer<typeof portalSchema>;

export const portalFieldsSchema = z.object({ name: nameSchema, code: portalCodeSchema });

const portalUpdateSchema = portalFieldsSchema
  .extend({ enabledSections: z.array(sectionSchema).max(sectionSchema.options.length) })
  .partial();
export type PortalUpdate = z.infer<typeof portalUpdateSchema>;

export const portalRoutes = {
  listPortals: {
    method: 'get',
    path: '/portals',
    summary: 'List the portals that the user belongs to',
    access: 'account',
    response: createPageSchema(portalSchema),
  },
  updatePortal: {
    method: 'patch',
    path: '/portals/:id',
    summary: 'Change the name, code or enabled sections',
    access: 'admin',
    params: idParamsSchema,
    body: portalUpdateSchema,
    response: portalSchema,
  },
} satisfies RouteGroup;
