import { z } from 'zod';
import { createTextSchema, nameSchema, searchSchema, titleSchema } from '../fields';
import { idSchema } from '../ids';
import { LIMITS } from '../limits';
import { permissionSchema } from '../permissions';
import { createPageSchema, pageQuerySchema } from '../query';
import type { RouteGroup } from '../route';
import { userSchema } from './people';

export const roleSchema = z.enum(['member', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const membershipStatusSchema = z.enum(['active', 'suspended']);

/** A membership with its employee card. `id` is the membership's id. */
const membershipSchema = userSchema.extend({
  portalId: z.string(),
  userId: z.string(),
  role: roleSchema,
  permissions: z.array(permissionSchema),
  status: membershipStatusSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const memberFieldsSchema = z.object({
  role: roleSchema,
  permissions: z.array(permissionSchema).max(permissionSchema.options.length),
  title: createTextSchema(LIMITS.nameLength),
  departmentId: idSchema.nullable(),
  managerId: idSchema.nullable(),
  contactFields: z
    .record(nameSchema, titleSchema)
    .refine((fields) => Object.keys(fields).length <= LIMITS.contactFieldsPerPerson, {
      message: `Expected at most ${LIMITS.contactFieldsPerPerson} entries`,
    }),
});

const memberUpdateSchema = memberFieldsSchema.extend({ status: membershipStatusSchema }).partial();
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

const memberParamsSchema = z.object({ userId: idSchema });

export const memberRoutes = {
  listMembers: {
    method: 'get',
    path: '/members',
    summary: 'List memberships, suspended ones included',
    access: 'admin',
    query: pageQuerySchema.extend({ search: searchSchema.optional() }),
    response: createPageSchema(membershipSchema),
  },
  getMember: {
    method: 'get',
    path: '/members/:userId',
    summary: 'Get a membership',
    access: 'admin',
    params: memberParamsSchema,
    response: membershipSchema,
  },
  updateMember: {
    method: 'patch',
    path: '/members/:userId',
    summary: 'Change the role, permissions, status or employee card',
    access: 'admin',
    params: memberParamsSchema,
    body: memberUpdateSchema,
    response: membershipSchema,
  },
} satisfies RouteGroup;
