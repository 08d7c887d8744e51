import { usePermissions } from '@/hooks/use-portal';
import { type ListState, useRouteQuery } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import type { Agent } from '@deskfolk/contract';
import { sortBy } from 'es-toolkit';

export function useAgents(): ListState<Agent> {
  const permissions = usePermissions();
  const query = useRouteQuery(
    'listAgents',
    {},
    { enabled: permissions.includes('chats.read') || permissions.includes('admin') },
  );
  return { ...query, data: query.data?.items };
}

export function useAgent(id: string | null): Agent | undefined {
  return useAgents().data?.find((agent) => agent.id === id);
}

/** The agents that the user can ask, the most capable first. */
export function useUsableAgents(): Agent[] {
  const permissions = usePermissions();
  const agents = useAgents().data ?? [];
  if (!permissions.includes('agents.use') || !permissions.includes('chats.write')) return [];
  return sortBy(
    agents.filter((agent) => agent.enabled),
    [(agent) => -agent.effectiveScopes.length],
  );
}

export async function openAgentChat(agentId: string, projectId: string | null): Promise<string> {
  return (await sendMutation('openAgentChat', { params: { id: agentId }, body: { projectId } })).id;
}
