import { getReadScope, isGranted, type Permission, scopeSchema } from '@deskfolk/contract';
import { type Actor, hasPermission } from './actor';

/** Limits `actor` to the records and areas that every one of `viewers` may read. */
export function restrictToAudience<Base extends Actor>(
  actor: Base,
  viewers: { id: string; permissions: Permission[] }[],
): Base {
  const others = viewers.filter((viewer) => viewer.id !== actor.userId);
  return {
    ...actor,
    audienceIds: others.map((viewer) => viewer.id),
    permissions: scopeSchema.options.filter(
      (scope) =>
        hasPermission(actor, scope) &&
        others.every((viewer) => isGranted(viewer.permissions, getReadScope(scope))),
    ),
  };
}
