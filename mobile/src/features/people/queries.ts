import { useHasPermission } from '@/hooks/use-portal';
import { type ListState, useRouteQuery } from '@/hooks/use-route-query';
import type { Department } from '@deskfolk/contract';

export function useDepartments(): ListState<Department> {
  const query = useRouteQuery('listDepartments', {}, { enabled: useHasPermission('people.read') });
  return { ...query, data: query.data?.items };
}
