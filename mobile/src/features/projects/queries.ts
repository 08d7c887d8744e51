import { type PendingRules, usePendingList, usePendingRecord } from '@/hooks/use-pending-records';
import { useHasPermission } from '@/hooks/use-portal';
import { useRouteList, useRouteQuery } from '@/hooks/use-route-query';
import { updateVersionedRecord } from '@/lib/conflicts';
import type { Project, ProjectUpdate, RouteRequest } from '@deskfolk/contract';

const PENDING_RULES: PendingRules<Project> = {
  listRoute: 'listProjects',
  createRoute: 'createProject',
  updateRoute: 'updateProject',
  buildDefaults: ({ scope }) => ({
    id: '',
    portalId: scope.portalId ?? '',
    name: '',
    description: '',
    contextNotes: '',
    memberIds: [scope.userId],
    status: 'active',
    createdBy: scope.userId,
    version: 1,
    isMember: true,
    canEdit: true,
    canManage: true,
  }),
};

export function useProjects(query: RouteRequest<'listProjects'>['query']) {
  const list = useRouteList(
    'listProjects',
    { query },
    { enabled: useHasPermission('projects.read') },
  );
  return usePendingList(
    list,
    PENDING_RULES,
    (project) => !query.status || project.status === query.status,
  );
}

export function useActiveProjects() {
  return useProjects({ status: 'active' });
}

export function useProject(id: string) {
  const query = useRouteQuery(
    'getProject',
    { params: { id } },
    { enabled: useHasPermission('projects.read') && id !== '' },
  );
  return usePendingRecord(query, PENDING_RULES, id);
}

export function updateProject(project: Project, changes: ProjectUpdate): Promise<void> {
  return updateVersionedRecord('updateProject', project, changes);
}
