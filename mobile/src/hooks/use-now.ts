import { MINUTE_MS, SECOND_MS } from '@deskfolk/contract';
import { useEffect, useState } from 'react';

/** The current time in milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

/** The whole seconds that are left of `durationMs` since `startMs`. */
export function useCountdown(startMs: number, durationMs: number): number {
  const elapsedMs = Math.max(useNow(SECOND_MS) - startMs, 0);
  return Math.max(Math.ceil((durationMs - elapsedMs) / SECOND_MS), 0);
}
