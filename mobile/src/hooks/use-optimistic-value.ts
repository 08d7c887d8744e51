import { showErrorToast } from '@/lib/toast';
import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';

/**
 * Returns the latest value that was set until it has been saved, so that a second change builds on
 * the first. Saves run in order, and a failure restores `savedValue`.
 */
export function useOptimisticValue<Value>(
  savedValue: Value,
  saveValue: (value: Value) => Promise<unknown>,
) {
  const save = useMutation({
    mutationFn: saveValue,
    onError: showErrorToast,
    scope: { id: useId() },
  });
  return [
    save.isPending ? save.variables : savedValue,
    (value: Value) => save.mutate(value),
  ] as const;
}
