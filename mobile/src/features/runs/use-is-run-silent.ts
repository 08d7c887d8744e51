import { type AgentRun, isRunActive, LIMITS } from '@deskfolk/contract';
import { useEffect, useState } from 'react';

/** An active run sends heartbeats, so a whole timeout without a new revision means it has failed. */
export function useIsRunSilent(run: AgentRun): boolean {
  const revisionKey = `${run.id}:${run.revision}`;
  const [silentRevisionKey, setSilentRevisionKey] = useState<string | null>(null);
  const isActive = isRunActive(run.status);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setSilentRevisionKey(revisionKey), LIMITS.runTimeoutMs);
    return () => clearTimeout(timer);
  }, [isActive, revisionKey]);
  return silentRevisionKey === revisionKey;
}
