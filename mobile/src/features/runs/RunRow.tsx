import { MemberAvatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { useDateFormat } from '@/hooks/use-date-format';
import { useName } from '@/hooks/use-names';
import { joinDetails } from '@/lib/text';
import type { AgentRun } from '@deskfolk/contract';
import { router } from 'expo-router';
import { RunStatusBadge } from './RunStatusBadge';

export function RunRow({ run }: { run: AgentRun }) {
  const { formatRecent } = useDateFormat();
  const agentName = useName(run.agentId);
  return (
    <Row
      leading={<MemberAvatar id={run.agentId} size="medium" />}
      title={run.request}
      subtitle={joinDetails(agentName, formatRecent(run.startedAt))}
      trailing={<RunStatusBadge run={run} />}
      onPress={() => router.push(`/runs/${run.id}`)}
    />
  );
}
