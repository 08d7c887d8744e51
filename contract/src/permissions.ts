import { z } from 'zod';

export const sectionSchema = z.enum([
  'chats',
  'projects',
  'calendar',
  'files',
  'decisions',
  'people',
  'integrations',
]);
export type Section = z.infer<typeof sectionSchema>;

/** The permissions that an agent can be granted. */
export const scopeSchema = z.enum([
  'projects.read',
  'projects.write',
  'tasks.read',
  'tasks.write',
  'calendar.read',
  'calendar.write',
  'decisions.read',
  'decisions.write',
  'files.read',
  'files.write',
  'chats.read',
  'chats.write',
  'people.read',
  'integrations.read',
  'integrations.write',
]);
export type Scope = z.infer<typeof scopeSchema>;

export const permissionSchema = z.enum([...scopeSchema.options, 'agents.use', 'admin']);
export type Permission = z.infer<typeof permissionSchema>;

type ResourceOf<Name> = Name extends `${infer Resource}.${string}` ? Resource : Name;
export type ScopeResource = ResourceOf<Scope>;

export const DEFAULT_PERMISSIONS: Permission[] = [...scopeSchema.options, 'agents.use'];

const REQUIRED_SECTIONS: Record<ResourceOf<Permission>, Section[]> = {
  chats: ['chats'],
  agents: ['chats'],
  projects: ['projects'],
  tasks: ['projects'],
  decisions: ['decisions', 'projects'],
  calendar: ['calendar'],
  files: ['files'],
  people: ['people'],
  integrations: ['integrations'],
  admin: [],
};

export function getResource<Name extends Permission>(permission: Name) {
  return permission.split('.')[0] as ResourceOf<Name>;
}

export function getReadScope(scope: Scope): Scope {
  return `${getResource(scope)}.read`;
}

/** Whether `granted` holds `permission` itself or the write permission that implies it. */
export function isGranted(granted: readonly string[], permission: Permission): boolean {
  return granted.includes(permission) || granted.includes(permission.replace('.read', '.write'));
}

export function isSectionEnabledFor(enabledSections: Section[], permission: Permission): boolean {
  return REQUIRED_SECTIONS[getResource(permission)].every((section) =>
    enabledSections.includes(section),
  );
}

export function computeEffectivePermissions(membership: {
  role: 'member' | 'admin';
  permissions: Permission[];
  enabledSections: Section[];
}): Permission[] {
  return permissionSchema.options.filter((permission) =>
    permission === 'admin'
      ? membership.role === 'admin'
      : isGranted(membership.permissions, permission) &&
        isSectionEnabledFor(membership.enabledSections, permission),
  );
}
