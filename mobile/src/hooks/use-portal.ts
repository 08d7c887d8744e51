import { useSession } from '@/lib/session';
import type { Permission, Portal } from '@deskfolk/contract';
import { type QueryState, useRouteQuery } from './use-route-query';

export function usePortals(): QueryState<Portal[]> {
  const query = useRouteQuery('listPortals', {});
  return { ...query, data: query.data?.items };
}

export function usePortal(): Portal | undefined {
  const portalId = useSession((session) => session.portalId);
  return usePortals().data?.find((portal) => portal.id === portalId);
}

export function usePermissions(): Permission[] {
  return usePortal()?.permissions ?? [];
}

export function useHasPermission(permission: Permission): boolean {
  return usePermissions().includes(permission);
}
