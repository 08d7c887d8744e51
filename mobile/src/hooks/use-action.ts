import { showErrorToast } from '@/lib/toast';
import { useRef, useState } from 'react';

/** Runs an event handler that may be async: ignores repeats while it runs, and shows its failure. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  function setRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(...args: Args): void {
    if (isRunningRef.current) return;
    const result = action(...args);
    if (!(result instanceof Promise)) return;
    setRunning(true);
    void result.catch(showErrorToast).finally(() => setRunning(false));
  }

  return [runAction, isRunning] as const;
}
