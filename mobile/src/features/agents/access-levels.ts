import {
  getReadScope,
  getResource,
  type Permission,
  type Scope,
  type ScopeResource,
  scopeSchema,
} from '@deskfolk/contract';
import { union, uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';

export type AccessLevel = 'none' | 'read' | 'write';

export const SCOPE_RESOURCES = uniq(scopeSchema.options.map((scope) => getResource(scope)));

function findScope(resource: ScopeResource, level: AccessLevel): Scope | undefined {
  return scopeSchema.options.find((scope) => scope === `${resource}.${level}`);
}

export function listAccessLevels(resource: ScopeResource): AccessLevel[] {
  return findScope(resource, 'write') ? ['none', 'read', 'write'] : ['none', 'read'];
}

export function getAccessLevel(
  permissions: readonly string[],
  resource: ScopeResource,
): AccessLevel {
  if (permissions.includes(`${resource}.write`)) return 'write';
  return permissions.includes(`${resource}.read`) ? 'read' : 'none';
}

export function setAccessLevel(
  permissions: Permission[],
  resource: ScopeResource,
  level: AccessLevel,
): Permission[] {
  const others = permissions.filter((permission) => getResource(permission) !== resource);
  const scope = findScope(resource, level);
  return scope ? union(others, [getReadScope(scope), scope]) : others;
}

/** A scope as a verb phrase, such as "change decisions". */
export function describeScope(t: TFunction, scope: Scope): string {
  return t(`scopes.${scope}`);
}
